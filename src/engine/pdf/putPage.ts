import type { PDFPage, PDFRef } from 'pdf-lib';
import type { Size } from '../picture';
import { drawingCopier } from './drawingCopier';
import { loadPdfLib } from './loadPdfLib';
import type { ObjectWriter } from './objectWriter';
import { putJpeg } from './putJpeg';

const rounded = (points: number): number => Math.round(points * 100) / 100;

/** A page of exactly this size, cut from the top left of the renderer's sheet. */
export const putPage = (
  output: ObjectWriter,
  parent: PDFRef,
  { sheet, size, jpeg }: { sheet: PDFPage; size: Size; jpeg: Uint8Array },
): PDFRef => {
  const { PDFArray, PDFName } = loadPdfLib();
  const { node } = sheet;
  const { context } = node;
  const picture = putJpeg(output, context, jpeg);

  const box = sheet.getMediaBox();
  const lift = rounded(size.height - box.y - box.height);
  const shift = context.stream(`1 0 0 1 ${rounded(-box.x)} ${lift} cm\n`);
  const contents = node.Contents();
  const streams =
    contents instanceof PDFArray
      ? contents.asArray()
      : [node.get(PDFName.Contents)];

  const copy = drawingCopier(output, context, picture);
  return output.put(
    context.obj({
      Type: 'Page',
      Parent: parent,
      MediaBox: [0, 0, rounded(size.width), rounded(size.height)],
      Resources: copy(node.Resources()),
      Contents: [output.put(shift), ...streams.map(copy)],
    }),
  );
};
