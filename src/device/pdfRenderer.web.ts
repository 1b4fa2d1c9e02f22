import { loadPdfLib } from '@/engine/pdf/loadPdfLib';
import type { PdfRenderer } from '@/engine/ports';
import { files } from './files.web';

export const pdfRenderer: PdfRenderer = {
  // pdf-lib copies a picture byte by byte, so a longer run would hold up the page.
  pagesPerRun: 1,

  async render(run) {
    const pdf = await loadPdfLib().PDFDocument.create();
    for (const { path, page, image } of run) {
      const jpeg = await pdf.embedJpg(await files.read(path));
      pdf.addPage([page.width, page.height]).drawImage(jpeg, {
        ...image,
        y: page.height - image.y - image.height,
      });
    }
    return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
  },
};
