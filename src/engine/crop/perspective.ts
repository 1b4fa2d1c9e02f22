import type { Corners, Point, Rect } from '../picture';
import { frameCorners, mapCorners } from '../scan';

/** The points where `x * point.x + y * point.y + offset` is not negative. */
export type HalfPlane = Point & { offset: number };

/** A point before it is divided by its depth. */
type Projected = Point & { depth: number };

export const depthWithin = (half: HalfPlane, { x, y }: Point): number =>
  half.x * x + half.y * y + half.offset;

export const cornersOf = (rect: Rect): Corners =>
  mapCorners(frameCorners, ({ x, y }) => ({
    x: rect.x + x * rect.width,
    y: rect.y + y * rect.height,
  }));

/** What a step across, a step down and the origin of a page are in its source. */
const axesOf = (
  page: Corners | null,
): Record<'across' | 'down' | 'origin', Projected> => {
  const [a, b, c, d] = page ?? frameCorners;
  const skew = { x: a.x - b.x + c.x - d.x, y: a.y - b.y + c.y - d.y };
  const right = { x: b.x - c.x, y: b.y - c.y };
  const bottom = { x: d.x - c.x, y: d.y - c.y };
  const cross = (p: Point, q: Point): number => p.x * q.y - p.y * q.x;
  const towards = (corner: Point, depth: number): Projected => ({
    x: corner.x * (1 + depth) - a.x,
    y: corner.y * (1 + depth) - a.y,
    depth,
  });
  return {
    across: towards(b, cross(skew, bottom) / cross(right, bottom)),
    down: towards(d, cross(right, skew) / cross(right, bottom)),
    origin: { ...a, depth: 1 },
  };
};

/** Where a part of the straightened page lies in the source. */
export const inSource = (part: Rect, page: Corners | null): Corners => {
  const { across, down, origin } = axesOf(page);
  return mapCorners(cornersOf(part), ({ x, y }) => {
    const along = (axis: keyof Projected): number =>
      across[axis] * x + down[axis] * y + origin[axis];
    return { x: along('x') / along('depth'), y: along('y') / along('depth') };
  });
};

/**
 * The top, right, bottom and left sides of a quad in the source, on the
 * straightened page. Its corners would not do: they can lie past the horizon.
 */
export const sidesOnPage = (
  quad: Corners,
  page: Corners | null,
): HalfPlane[] => {
  const { across, down, origin } = axesOf(page);
  return quad.map((from, at) => {
    const to = quad[at + 1] ?? quad[0];
    const inward = ({ x, y, depth }: Projected): number =>
      (to.x - from.x) * (y - from.y * depth) -
      (to.y - from.y) * (x - from.x * depth);
    return { x: inward(across), y: inward(down), offset: inward(origin) };
  });
};
