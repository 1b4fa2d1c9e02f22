import { loadPdfLib } from '@/engine/pdf/loadPdfLib';
import type { PdfRenderer } from '@/engine/ports';

export const pdfRenderer: PdfRenderer = {
  pagesPerBatch: 25,

  async render(batch) {
    const { PDFDocument, concatTransformationMatrix, drawObject } =
      loadPdfLib();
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
    for (const { page, image } of batch) {
      const { x, y, width, height } = image;
      const sheet = pdf.addPage([page.width, page.height]);
      const bottom = page.height - y - height;
      sheet.pushOperators(
        concatTransformationMatrix(width, 0, 0, height, x, bottom),
        drawObject(sheet.node.newXObject('Image', standIn)),
      );
    }
    return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
  },
};
