import { loadPdfLib } from '@/engine/pdf/loadPdfLib';
import type { PdfRenderer } from '@/engine/ports';

export const pdfRenderer: PdfRenderer = {
  pagesPerBatch: 25,

  async render(batch) {
    const { PDFDocument, drawImage, degrees } = loadPdfLib();
    const pdf = await PDFDocument.create();
    const standIn = pdf.context.register(
      pdf.context.stream(new Uint8Array(1), {
        Subtype: 'Image',
        Width: 1,
        Height: 1,
        BitsPerComponent: 8,
        ColorSpace: 'DeviceGray',
      }),
    );
    const upright = {
      rotate: degrees(0),
      xSkew: degrees(0),
      ySkew: degrees(0),
    };
    for (const { page, images } of batch) {
      const sheet = pdf.addPage([page.width, page.height]);
      const name = sheet.node.newXObject('Image', standIn);
      for (const image of images) {
        const y = page.height - image.y - image.height;
        sheet.pushOperators(...drawImage(name, { ...image, y, ...upright }));
      }
    }
    return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
  },
};
