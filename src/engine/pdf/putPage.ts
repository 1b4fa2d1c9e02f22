import type { PDFContext, PDFRef } from 'pdf-lib';
import { sniffFormat } from '../metadata';
import type { PdfPage } from '../ports';
import type { ObjectWriter } from './objectWriter';
import { putBilevelPng } from './putBilevelPng';
import { putJpeg } from './putJpeg';

const rounded = (points: number): number => Math.round(points * 100) / 100;

export const putPage = (
  output: ObjectWriter,
  context: PDFContext,
  parent: PDFRef,
  { page, image, file }: PdfPage & { file: Uint8Array },
): PDFRef => {
  const putPicture = sniffFormat(file) === 'png' ? putBilevelPng : putJpeg;
  const picture = putPicture(output, context, file);
  const bottom = page.height - image.y - image.height;
  const matrix = [image.width, 0, 0, image.height, image.x, bottom];
  const drawing = `${matrix.map(rounded).join(' ')} cm /I Do`;
  return output.put(
    context.obj({
      Type: 'Page',
      Parent: parent,
      MediaBox: [0, 0, rounded(page.width), rounded(page.height)],
      Resources: { XObject: { I: picture } },
      Contents: output.put(context.stream(drawing)),
    }),
  );
};
