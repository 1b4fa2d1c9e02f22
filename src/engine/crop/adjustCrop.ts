'worklet';

import type { Point, Rect } from '../picture';
import { centredOn, shrinkToRatio, wholePicture } from './rects';

/** The sides that a handle holds: -1 is left or top, 1 right or bottom, 0 neither. */
export type Grip = Record<keyof Point, -1 | 0 | 1>;

export const smallestSide = 0.02;

const clamp = (value: number, least: number, most: number): number =>
  Math.max(least, Math.min(most, value));

const intoPicture = (rect: Rect): Rect => {
  const width = Math.min(1, rect.width);
  const height = Math.min(1, rect.height);
  return {
    x: clamp(rect.x, 0, 1 - width),
    y: clamp(rect.y, 0, 1 - height),
    width,
    height,
  };
};

export const moveCrop = (crop: Rect, by: Point): Rect =>
  intoPicture({ ...crop, x: crop.x + by.x, y: crop.y + by.y });

/**
 * Magnifies the picture around `focus`. A free crop that meets one pair of
 * edges grows on towards the other, so zooming out ends at the whole picture.
 */
export const zoomCrop = (
  crop: Rect,
  factor: number,
  focus: Point,
  keepsShape: boolean,
): Rect => {
  const { width, height } = crop;
  const limiting = keepsShape
    ? Math.max(width, height)
    : Math.min(width, height);
  const scale = clamp(
    1 / factor,
    Math.min(1, smallestSide / limiting),
    1 / limiting,
  );
  return intoPicture({
    x: focus.x + (crop.x - focus.x) * scale,
    y: focus.y + (crop.y - focus.y) * scale,
    width: width * scale,
    height: height * scale,
  });
};

const resizeSpan = (
  start: number,
  length: number,
  side: number,
  by: number,
): [start: number, length: number] => {
  const least = Math.min(length, smallestSide);
  if (side > 0) return [start, clamp(length + by, least, 1 - start)];
  if (side === 0) return [start, length];
  const moved = clamp(start + by, 0, start + length - least);
  return [moved, start + length - moved];
};

/** Moves the gripped sides, and stops at the picture's edge and short of the opposite sides. */
export const resizeCrop = (crop: Rect, grip: Grip, by: Point): Rect => {
  const [x, width] = resizeSpan(crop.x, crop.width, grip.x, by.x);
  const [y, height] = resizeSpan(crop.y, crop.height, grip.y, by.y);
  return { x, y, width, height };
};

/** A crop of another ratio, zoomed as far and centred on the same spot if it can be. */
export const reshapeCrop = (crop: Rect, ratio: number): Rect => {
  const { width, height } = shrinkToRatio(wholePicture, ratio);
  const share = Math.max(crop.width, crop.height);
  return intoPicture(centredOn(crop, width * share, height * share));
};

export const centreOf = ({ x, y, width, height }: Rect): Point => ({
  x: x + width / 2,
  y: y + height / 2,
});
