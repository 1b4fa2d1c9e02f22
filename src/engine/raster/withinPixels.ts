import { pixelCount, scaleSize } from '../picture';
import type { Size } from '../picture';

/** The same shape in about this many pixels at most. Never enlarges. */
export const withinPixels = (size: Size, most: number): Size =>
  scaleSize(size, Math.min(1, Math.sqrt(most / pixelCount(size))));
