import type { Framing } from '../compress/frame';
import { cornersOf, depthWithin, sidesOnPage } from '../crop/perspective';
import type { HalfPlane } from '../crop/perspective';
import { partOf, placePicture, rotateRect, wholePicture } from '../crop/rects';
import type { PictureEdit } from '../model/edit';
import type { Point, Rect } from '../picture';

/** The part of a convex polygon that lies in the half-plane. */
const clipped = (polygon: Point[], half: HalfPlane): Point[] =>
  polygon.flatMap((to, at) => {
    const from = polygon.at(at - 1) ?? to;
    const [before, after] = [depthWithin(half, from), depthWithin(half, to)];
    const share = before / (before - after);
    const crossing = {
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
    };
    return [
      ...(before * after < 0 ? [crossing] : []),
      ...(after >= 0 ? [to] : []),
    ];
  });

/** What is left of a cover in the result: clockwise, in fractions, and empty if it was cut off. */
export const outlineInResult = (
  cover: Rect,
  { corners, crop, rotation }: PictureEdit,
  { region, shown }: Pick<Framing, 'region' | 'shown'>,
): Point[] => {
  const kept = rotateRect(crop ?? wholePicture, rotation);
  const drawn = rotateRect(partOf(kept, shown), (360 - rotation) % 360);
  const page = placePicture(partOf(kept, region), wholePicture);
  return sidesOnPage(cornersOf(cover), corners)
    .reduce<Point[]>(clipped, cornersOf(drawn))
    .map((point) =>
      partOf(page, rotateRect({ ...point, width: 0, height: 0 }, rotation)),
    );
};
