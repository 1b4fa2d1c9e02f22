import type { PDFContext, PDFRef } from 'pdf-lib';
import type { PdfPage } from '../ports';
import type { ObjectWriter } from './objectWriter';

const rounded = (points: number): number => Math.round(points * 100) / 100;

/** `pictures` are the objects that go in the page's places, in order. */
export const putPage = (
  output: ObjectWriter,
  context: PDFContext,
  parent: PDFRef,
  { page, images, pictures }: PdfPage & { pictures: PDFRef[] },
): PDFRef => {
  const drawing = images.map(({ x, y, width, height }, index) => {
    const matrix = [width, 0, 0, height, x, page.height - y - height];
    return `q ${matrix.map(rounded).join(' ')} cm /I${index} Do Q\n`;
  });
  const named = pictures.map((ref, index) => [`I${index}`, ref] as const);
  return output.put(
    context.obj({
      Type: 'Page',
      Parent: parent,
      MediaBox: [0, 0, rounded(page.width), rounded(page.height)],
      Resources: { XObject: Object.fromEntries(named) },
      Contents: output.put(context.stream(drawing.join(''))),
    }),
  );
};
