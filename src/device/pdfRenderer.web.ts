import { loadPdfLib } from '@/engine/pdf/loadPdfLib';
import type { PdfRenderer } from '@/engine/ports';
import { files } from './files.web';

export const pdfRenderer: PdfRenderer = {
  // pdf-lib copies a picture byte by byte, so a longer batch would hold up the page.
  pagesPerBatch: 1,

  async render(batch) {
    const pdf = await loadPdfLib().PDFDocument.create();
    for (const { path, page, image } of batch) {
      const jpeg = await pdf.embedJpg(await files.read(path));
      pdf.addPage([page.width, page.height]).drawImage(jpeg, {
        ...image,
        y: page.height - image.y - image.height,
      });
    }
    return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
  },
};
