import { unzlibSync } from 'fflate';
import { consume } from '../raster/consume';
import { Failure } from '../failure';
import { jpegScanIsComplete } from '../metadata';
import { join } from '../metadata/bytes';
import { hasBlankStretch } from '../metadata/jpeg/blankStretch';
import { readJpeg } from '../metadata/jpeg/read';
import { readPng } from '../metadata/png/read';
import type { ImageFacts } from '../picture';
import type { Codec, Raster } from '../ports';

const onePixel = { width: 1, height: 1 };

/** The top byte of each colour sample of a one-pixel PNG. */
const colourOf = (png: Uint8Array): number[] => {
  const { header, colourType, palette, frames } = readPng(png);
  if (palette) return [...palette.data.subarray(0, 3)];
  // A first pixel has no neighbours, so every row filter leaves it as it is.
  const samples = unzlibSync(join(frames.map(({ data }) => data))).subarray(1);
  const stride = header.data[8] === 16 ? 2 : 1;
  const channels = colourType & 2 ? [0, 1, 2] : [0];
  return channels.map((channel) => samples[channel * stride] ?? 0);
};

const endsInGrey = async (
  codec: Codec,
  raster: Raster,
  { orientation }: ImageFacts,
): Promise<boolean> => {
  const lastStored = {
    x: [2, 3, 6, 7].includes(orientation) ? 0 : raster.width - 1,
    y: [3, 4, 7, 8].includes(orientation) ? 0 : raster.height - 1,
    ...onePixel,
  };
  const png = await consume(
    await codec.resize(raster, onePixel, lastStored),
    (pixel) => codec.encode(pixel, 'png', 100),
  );
  return colourOf(png).every((sample) => Math.abs(sample - 128) <= 1);
};

/**
 * Decoders paint a JPEG's missing blocks mid-grey and report nothing. Counting the
 * blocks is slow, so it is done only where the last one came out that grey or
 * the data has a blank stretch.
 */
export const assertComplete = async (
  codec: Codec,
  raster: Raster,
  facts: ImageFacts,
  source: Uint8Array,
): Promise<void> => {
  const suspect =
    (await endsInGrey(codec, raster, facts)) ||
    readJpeg(source).segments.some(
      ({ scan }) => scan && hasBlankStretch(scan.coded),
    );
  if (suspect && !jpegScanIsComplete(source)) {
    throw new Failure(
      'truncated',
      'Part of this picture is missing from the file.',
    );
  }
};
