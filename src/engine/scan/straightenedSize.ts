import {
  pixelCount,
  scaleSize,
  type Corners,
  type Point,
  type Rotation,
  type Size,
} from '../picture';
import { mapCorners, turnCorners } from './corners';

/** A phone's main camera, 26 mm on full frame, in picture diagonals. */
const focalLength = 0.6;

/** Corners placed freely may fit no rectangle, so the correction is capped. */
const maxCorrection = 1.5;

const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

const doubleArea = (a: Point, b: Point, c: Point) =>
  (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);

/**
 * Width over height of the rectangle that looks like this quad, measured from
 * the picture's centre. In a parallelogram seen in perspective, each corner's
 * depth is in proportion to the triangle of the other three.
 */
const trueRatio = ([a, b, c, d]: Corners, focal: number) => {
  const origin = doubleArea(b, c, d);
  const lengthTo = (corner: Point, depth: number) =>
    Math.hypot(
      corner.x * depth - a.x * origin,
      corner.y * depth - a.y * origin,
      focal * (depth - origin),
    );
  return lengthTo(b, doubleArea(c, d, a)) / lengthTo(d, doubleArea(a, b, c));
};

/** The page in its real proportions, with no more pixels than the picture. */
export const straightenedSize = (
  picture: Size,
  corners: Corners,
  rotation: Rotation,
): Size => {
  const quad = mapCorners(corners, ({ x, y }) => ({
    x: (x - 0.5) * picture.width,
    y: (y - 0.5) * picture.height,
  }));
  const [a, b, c, d] = turnCorners(quad, rotation);
  const width = Math.max(distance(a, b), distance(d, c));
  const height = Math.max(distance(a, d), distance(b, c));
  const focal = focalLength * Math.hypot(picture.width, picture.height);
  const seen = width / height;
  const ratio = Math.min(
    Math.max(trueRatio([a, b, c, d], focal), seen / maxCorrection),
    seen * maxCorrection,
  );
  const area = Math.min(width * height, pixelCount(picture));
  return scaleSize({ width: ratio, height: 1 }, Math.sqrt(area / ratio));
};
