import type { Rect, Rotation, Size } from '../picture';
import { clamp } from '../units';

/** All of a picture, in fractions. */
export const wholeRect: Rect = { x: 0, y: 0, width: 1, height: 1 };

export const isWholeRect = ({ x, y, width, height }: Rect): boolean =>
  x === 0 && y === 0 && width === 1 && height === 1;

/** Whole pixels inside the picture, and at least one. */
export const rectInPixels = (part: Rect, picture: Size): Rect => {
  const span = (start: number, length: number, side: number): number[] => {
    const pixels = clamp(Math.round(length * side), 1, side);
    return [clamp(Math.round(start * side), 0, side - pixels), pixels];
  };
  const [x = 0, width = 1] = span(part.x, part.width, picture.width);
  const [y = 0, height = 1] = span(part.y, part.height, picture.height);
  return { x, y, width, height };
};

/** A part of a part, in fractions of the whole. */
export const rectWithin = (outer: Rect, inner: Rect): Rect => ({
  x: outer.x + inner.x * outer.width,
  y: outer.y + inner.y * outer.height,
  width: inner.width * outer.width,
  height: inner.height * outer.height,
});

/** Where a part of a rotated picture lay before the rotation. */
export const unrotatedRect = (part: Rect, rotation: Rotation): Rect => {
  let rect = part;
  for (let turned = 0; turned < rotation; turned += 90) {
    const { x, y, width, height } = rect;
    rect = { x: y, y: 1 - x - width, width: height, height: width };
  }
  return rect;
};
