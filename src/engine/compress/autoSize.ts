import type { ImageFormat } from '../picture';
import type { ByteWindow } from './window';

/** What the photo's thumbnail weighs as a JPEG at Auto's quality. */
export interface Probe {
  side: number;
  bytes: number;
}

/** Twice the side takes about 2^1.7 times the bytes, not four times. */
export const bytesPerSideSlope = 1.7;

const weightAgainstJpeg = { jpeg: 1, webp: 0.75, png: 8 };

/** The longest side that would fill the window at Auto's quality, if the photo had it. */
export const affordableSide = (
  probe: Probe,
  format: ImageFormat,
  { min, max }: ByteWindow,
): number => {
  const growth = (min + max) / 2 / (probe.bytes * weightAgainstJpeg[format]);
  return probe.side * growth ** (1 / bytesPerSideSlope);
};
