'worklet';

import type { Rect, Size } from '../picture';
import type { RoutineResult } from '../ports/pixelRoutines';

type Pixels = Size & { data: ArrayLike<number> };

// A wall's shading changes less than this from one row to the next but one.
const edgeStep = 30;
// In widths of a head with its hair.
const headHeight = 1.35;
const widestAt = 0.6;
const mostWidening = 1.3;
const flattestCrown = 0.8;
// In pixels.
const narrowestHead = 10;
// The share of the columns beside a head that must be bare backdrop.
const leastBare = 0.8;

const levelAt = (
  { data, width }: Pixels,
  x: number,
  y: number,
  channel: number,
): number => data[4 * (y * width + x) + channel] ?? 0;

/** How far down each column the backdrop reaches. */
const skylineOf = (pixels: Pixels): number[] =>
  Array.from({ length: pixels.width }, (_, x) => {
    const stepAt = (y: number): number =>
      [0, 1, 2, 3].reduce(
        (total, channel) =>
          total +
          Math.abs(
            levelAt(pixels, x, y, channel) - levelAt(pixels, x, y - 2, channel),
          ),
        0,
      );
    let y = 2;
    while (y < pixels.height && stepAt(y) < edgeStep) y++;
    return y;
  });

/** The columns around `x` that are no longer backdrop at this row. */
const runAt = (
  skyline: number[],
  x: number,
  y: number,
): { x: number; width: number } => {
  let [left, right] = [x, x + 1];
  while ((skyline[left - 1] ?? Infinity) <= y) left--;
  while ((skyline[right] ?? Infinity) <= y) right++;
  return { x: left, width: right - left };
};

/** The rounded shape under a peak of the skyline: down to where it stops widening. */
const shapeUnder = (
  skyline: number[],
  peak: number,
  height: number,
): Rect | null => {
  const crown = skyline[peak] ?? 0;
  for (let y = crown; y < height; y++) {
    const { x, width } = runAt(skyline, peak, y);
    const levelsOff =
      y - crown >= widestAt * width &&
      runAt(skyline, peak, crown + width).width <= mostWidening * width;
    if (width >= narrowestHead && levelsOff) {
      return { x, y: crown, width, height: headHeight * width };
    }
  }
  return null;
};

/** Skin of every tone has more red than green or blue. */
const showsSkin = (pixels: Pixels, head: Rect): boolean => {
  const spots = [0.35, 0.5, 0.65].flatMap((across) =>
    [0.45, 0.6, 0.75].map((down) => {
      const x = Math.floor(head.x + across * head.width);
      const y = Math.floor(head.y + down * head.height);
      const level = (channel: number): number => levelAt(pixels, x, y, channel);
      return level(0) > 1.08 * Math.max(level(1), level(2));
    }),
  );
  return spots.filter(Boolean).length > spots.length / 2;
};

const standsFree = (skyline: number[], { x, y, width }: Rect): boolean => {
  const beside = skyline.filter((_, at) => at < x || at >= x + width);
  const bare = beside.filter((depth) => depth > y + width / 2);
  return (
    x > 0 &&
    x + width < skyline.length &&
    bare.length >= leastBare * beside.length
  );
};

const isRound = (skyline: number[], { x, y, width }: Rect): boolean =>
  skyline.slice(x, x + width).filter((depth) => depth <= y).length <
  flattestCrown * width;

/**
 * The one shape that stands against a plain backdrop, in fractions of a small
 * copy of the picture. It is `sure` to be a head if it is round and shows skin.
 */
export const findHead = (pixels: Pixels): RoutineResult<'findHead'> => {
  const { width, height } = pixels;
  const skyline = skylineOf(pixels);
  const shapes = skyline
    .map((y, x) => ({ x, y }))
    .filter(
      ({ x, y }) => y < (skyline[x - 1] ?? 0) && y <= (skyline[x + 1] ?? 0),
    )
    .sort((a, b) => a.y - b.y)
    .flatMap(({ x }) => shapeUnder(skyline, x, height) ?? [])
    .filter((shape) => standsFree(skyline, shape));
  const heads = shapes.filter(
    (shape) => isRound(skyline, shape) && showsSkin(pixels, shape),
  );
  const [found, ...others] = heads.length > 0 ? heads : shapes;
  if (!found) return null;
  const isApart = (other: Rect): boolean =>
    other.x >= found.x + found.width || other.x + other.width <= found.x;
  if (others.some(isApart)) return null;
  return {
    x: found.x / width,
    y: found.y / height,
    width: found.width / width,
    height: found.height / height,
    sure: heads.length > 0,
  };
};
