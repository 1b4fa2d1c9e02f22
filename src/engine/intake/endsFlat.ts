import { unzlibSync } from 'fflate';
import { join } from '../metadata/bytes';
import { readPng } from '../metadata/png/read';
import type { Orientation, Rect } from '../picture';
import type { Codec, Raster } from '../ports';
import { consume } from '../raster/consume';

/** The last quarter of the row that was stored last, in the upright picture. */
const lastStored = (
  { width, height }: Raster,
  orientation: Orientation,
): Rect => {
  const strip =
    orientation < 5
      ? { width: Math.ceil(width / 4), height: 1 }
      : { width: 1, height: Math.ceil(height / 4) };
  return {
    x: [2, 3, 6, 7].includes(orientation) ? 0 : width - strip.width,
    y: [3, 4, 7, 8].includes(orientation) ? 0 : height - strip.height,
    ...strip,
  };
};

/** Whether a PNG of a single row or column is all one colour. */
const isOneColour = (bytes: Uint8Array): boolean => {
  const { width, height, palette, frames } = readPng(bytes);
  if (palette) return palette.data.length === 3;
  const rows = unzlibSync(join(frames.map(({ data }) => data)));
  const rowLength = rows.length / height;
  const pixelLength = (rowLength - 1) / width;
  // With one neighbour, the filters None, Sub, Up, Average and Paeth subtract so much of it.
  const shares = height === 1 ? [0, 1, 0, 0.5, 1] : [0, 0, 1, 0.5, 1];
  return rows.every((byte, at) => {
    const column = at % rowLength;
    if (column === 0 || at <= pixelLength) return true;
    const first = rows[1 + ((column - 1) % pixelLength)] ?? 0;
    const share = shares[rows[at - column] ?? 0] ?? 0;
    return byte === first - Math.floor(first * share);
  });
};

/**
 * Decoders paint a JPEG's missing blocks in one flat colour and report nothing.
 * Which colour depends on the profile. A whole photo seldom ends that flat.
 */
export const endsFlat = async (
  codec: Codec,
  raster: Raster,
  orientation: Orientation,
): Promise<boolean> => {
  const strip = lastStored(raster, orientation);
  const { width, height } = strip;
  return isOneColour(
    await consume(
      await codec.resize(raster, { width, height }, strip),
      (pixels) => codec.encode(pixels, 'png', 100),
    ),
  );
};
