'worklet';

import type { Point } from '../../picture';
import type { Tones } from './edgeEvidence';

export interface Spot extends Point {
  /** With the print wiped away. */
  lightness: number;
  isInk: boolean;
}

const gridStep = 5;
/** Of the paper's lightness. */
const inkLevel = 0.8;

/** A grid over the picture, which tells print from what it is printed on. */
export const printSpots = (
  { width, height, samples }: Tones,
  original: Uint8Array,
): Spot[] => {
  const planes = original.length / (width * height);
  const spots = [];
  for (let y = 0; y < height; y += gridStep) {
    for (let x = 0; x < width; x += gridStep) {
      const at = y * width + x;
      const [first = 0, green = first, last = first] = original.subarray(
        planes * at,
        planes * (at + 1),
      );
      const lightness = samples[3 * at] ?? 0;
      const isInk = (first + 2 * green + last) / 4 < inkLevel * lightness;
      spots.push({ x, y, lightness, isInk });
    }
  }
  return spots;
};
