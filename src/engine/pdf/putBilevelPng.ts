import type { PDFContext, PDFRef } from 'pdf-lib';
import { Failure } from '../failure';
import { join, u8 } from '../metadata/bytes';
import { readPng } from '../metadata/png/read';
import type { ObjectWriter } from './objectWriter';

const pngPredictor = 15;

/** PDF reads a PNG's rows as they are stored, so every pixel stays its own. */
export const putBilevelPng = (
  output: ObjectWriter,
  context: PDFContext,
  bytes: Uint8Array,
): PDFRef => {
  const { width, height, header, colourType, chunks } = readPng(bytes);
  const [depth, interlaced] = [u8(header.data, 8), u8(header.data, 12)];
  if (depth !== 1 || colourType !== 0 || interlaced)
    throw new Failure('badOutput', 'A page is not plain black and white.');
  const rows = chunks.filter(({ type }) => type === 'IDAT');
  return output.put(
    context.stream(join(rows.map(({ data }) => data)), {
      Subtype: 'Image',
      Filter: 'FlateDecode',
      DecodeParms: {
        Predictor: pngPredictor,
        BitsPerComponent: 1,
        Columns: width,
      },
      Width: width,
      Height: height,
      BitsPerComponent: 1,
      ColorSpace: 'DeviceGray',
    }),
  );
};
