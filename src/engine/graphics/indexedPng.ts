import { keepOnlyPicture } from '../metadata';
import { bigEndian, join } from '../metadata/bytes';
import { pngSignature, writeChunk } from '../metadata/png/chunks';
import type { Device, Raster } from '../ports';
import type { IndexedPicture } from '../ports/pixelRoutines';

const colourTypes = { grey: 0, indexed: 3 };

const pngOf = (
  { width, height, depth, data }: IndexedPicture,
  colourType: number,
  colourChunks: Uint8Array[],
): Uint8Array =>
  join([
    pngSignature,
    writeChunk('IHDR', bigEndian(width, 4), bigEndian(height, 4), [
      depth,
      colourType,
      0,
      0,
      0,
    ]),
    ...colourChunks,
    writeChunk('IDAT', data),
    writeChunk('IEND'),
  ]);

export const indexedPng = (
  picture: IndexedPicture,
  profileChunks: Uint8Array[],
): Uint8Array => {
  const alphas = picture.palette.map(([, , , alpha = 255]) => alpha);
  while (alphas[alphas.length - 1] === 255) alphas.pop();
  return keepOnlyPicture(
    pngOf(picture, colourTypes.indexed, [
      ...profileChunks,
      writeChunk('PLTE', ...picture.palette.map((rgba) => rgba.slice(0, 3))),
      ...(alphas.length > 0 ? [writeChunk('tRNS', alphas)] : []),
    ]),
  );
};

/** Grey at one bit a pixel, with 0 for black, as a PDF can embed it. */
export const encodeBilevelPng = async (
  { pixelWorker }: Pick<Device, 'pixelWorker'>,
  raster: Raster,
): Promise<Uint8Array> =>
  pngOf(
    await pixelWorker.apply(raster, 'indexColours', 'blackAndWhite'),
    colourTypes.grey,
    [],
  );
