import type { Rect, Size } from '../picture';
import { clamp } from '../units';

/** From fractions to whole pixels inside the picture, and at least one. */
export const rectInPixels = (part: Rect, picture: Size): Rect => {
  const span = (start: number, length: number, side: number): number[] => {
    const pixels = clamp(Math.round(length * side), 1, side);
    return [clamp(Math.round(start * side), 0, side - pixels), pixels];
  };
  const [x = 0, width = 1] = span(part.x, part.width, picture.width);
  const [y = 0, height = 1] = span(part.y, part.height, picture.height);
  return { x, y, width, height };
};
