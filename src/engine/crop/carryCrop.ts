import type { Corners, Rect } from '../picture';
import { centreOf, resizeCrop, smallestSide } from './adjustCrop';
import { depthWithin, inSource, sidesOnPage } from './perspective';
import type { HalfPlane } from './perspective';
import { wholePicture } from './rects';

const slack = 1e-6;

/** How far a rect's middle line, or with `reach` 1 its corners, stand outside. */
const overhang = (rect: Rect, half: HalfPlane, reach: number): number => {
  const across = (Math.abs(half.x) * rect.width) / 2;
  const down = (Math.abs(half.y) * rect.height) / 2;
  const spread =
    Math.abs(half.x) > Math.abs(half.y)
      ? across + reach * down
      : down + reach * across;
  return Math.max(0, spread - depthWithin(half, centreOf(rect)));
};

/** Moves in the side that faces the half-plane's edge. */
const pulledInto = (rect: Rect, half: HalfPlane, reach: number): Rect => {
  const axis = Math.abs(half.x) > Math.abs(half.y) ? 'x' : 'y';
  return resizeCrop(
    rect,
    { x: 0, y: 0, [axis]: -Math.sign(half[axis]) },
    { x: 0, y: 0, [axis]: overhang(rect, half, reach) / half[axis] },
  );
};

/**
 * The crop under new corners that keeps out all that the old one cut off.
 * Null if that leaves nothing of the new page.
 */
export const carryCrop = (
  crop: Rect,
  from: Corners | null,
  to: Corners | null,
): Rect | null => {
  const { x, y, width, height } = crop;
  const cutOff = [y, 1 - x - width, 1 - y - height, x];
  const cuts = sidesOnPage(inSource(crop, from), to).filter(
    (_, side) => (cutOff[side] ?? 0) > slack,
  );
  let carried = wholePicture;
  // A slanted cut costs less once the other sides are roughly in place.
  for (const reach of [0, 1]) {
    for (const cut of cuts) carried = pulledInto(carried, cut, reach);
  }
  const isLeft =
    cuts.every((cut) => overhang(carried, cut, 1) < slack) &&
    Math.min(carried.width, carried.height) >= smallestSide - slack;
  return isLeft ? carried : null;
};
