import {
  pixelCount,
  scaleSize,
  type Corners,
  type Point,
  type Rotation,
  type Size,
} from '../picture';
import { mapCorners, turnCorners } from './corners';

/** In picture diagonals. The usual one is a phone's main camera, 26 mm on full frame. */
const focalLengths = { least: 0.4, usual: 0.6, most: 2 };

/** With less slant than this in both directions, a quad says little of the lens. */
const tellingSlant = 0.0075;

/** Corners placed freely may fit no rectangle, so the correction is capped. */
const maxCorrection = 2;

type Side = Point & { z: number };

const clamp = (value: number, least: number, most: number) =>
  Math.min(Math.max(value, least), most);

const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

const doubleArea = (a: Point, b: Point, c: Point) =>
  (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);

/**
 * The top and left sides in space, with depth in focal lengths. In a
 * parallelogram seen in perspective, each corner's depth is in proportion to
 * the triangle of the other three.
 */
const sidesOf = ([a, b, c, d]: Corners): [Side, Side] => {
  const sideTo = ({ x, y }: Point, area: number): Side => {
    const depth = area / doubleArea(b, c, d);
    return { x: x * depth - a.x, y: y * depth - a.y, z: depth - 1 };
  };
  return [sideTo(b, doubleArea(c, d, a)), sideTo(d, doubleArea(a, b, c))];
};

/** The one that squares the corner, as far as the quad can tell it. */
const focalLengthFor = (top: Side, left: Side): number => {
  const { least, usual, most } = focalLengths;
  const slant = top.z * left.z;
  const skew = top.x * left.x + top.y * left.y;
  const squared =
    ((usual * tellingSlant) ** 2 - skew * slant) /
    (tellingSlant ** 2 + slant ** 2);
  return Math.sqrt(clamp(squared, least ** 2, most ** 2));
};

/** Width over height of the rectangle that looks like this quad. */
const trueRatio = (quad: Corners, diagonal: number): number => {
  const [top, left] = sidesOf(
    mapCorners(quad, ({ x, y }) => ({ x: x / diagonal, y: y / diagonal })),
  );
  const focal = focalLengthFor(top, left);
  const lengthOf = ({ x, y, z }: Side) => Math.hypot(x, y, focal * z);
  return lengthOf(top) / lengthOf(left);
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
  const seen =
    (distance(a, b) + distance(d, c)) / (distance(a, d) + distance(b, c));
  const ratio = clamp(
    trueRatio([a, b, c, d], Math.hypot(picture.width, picture.height)),
    seen / maxCorrection,
    seen * maxCorrection,
  );
  const area = Math.min(width * height, pixelCount(picture));
  return scaleSize({ width: ratio, height: 1 }, Math.sqrt(area / ratio));
};
