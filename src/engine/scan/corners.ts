'worklet';

import type { Corners, Point, Rotation } from '../picture';

export const frameCorners: Corners = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** How near a corner may come to the line between its neighbours. */
const clearance = 0.02;

export const mapCorners = (
  [a, b, c, d]: Corners,
  change: (corner: Point, index: number) => Point,
): Corners => [change(a, 0), change(b, 1), change(c, 2), change(d, 3)];

/** Starts from the corner that the rotation brings to the top left. */
export const turnCorners = (
  [a, b, c, d]: Corners,
  rotation: Rotation,
): Corners => {
  const turns: Record<Rotation, Corners> = {
    0: [a, b, c, d],
    90: [d, a, b, c],
    180: [c, d, a, b],
    270: [b, c, d, a],
  };
  return turns[rotation];
};

/** The same corners in the picture once it is turned clockwise. */
export const rotateCorners = (corners: Corners, degrees: number): Corners => {
  let rotated = corners;
  for (let turned = 0; turned < degrees; turned += 90) {
    rotated = mapCorners(turnCorners(rotated, 90), ({ x, y }) => ({
      x: 1 - y,
      y: x,
    }));
  }
  return rotated;
};

const juts = (before: Point, corner: Point, after: Point) =>
  (corner.x - before.x) * (after.y - before.y) -
    (corner.y - before.y) * (after.x - before.x) >
  clearance * Math.hypot(after.x - before.x, after.y - before.y);

/** Clockwise and convex, so no two sides cross. */
export const cornersAreSound = ([a, b, c, d]: Corners): boolean =>
  juts(a, b, c) && juts(b, c, d) && juts(c, d, a) && juts(d, a, b);

export const intoFrame = ({ x, y }: Point): Point => ({
  x: Math.min(1, Math.max(0, x)),
  y: Math.min(1, Math.max(0, y)),
});

/** Stops at the frame, and short of where the corners would cross. */
export const moveCorner = (
  corners: Corners,
  index: number,
  target: Point,
): Corners => {
  const goal = intoFrame(target);
  const movedBy = (share: number) =>
    mapCorners(corners, (corner, at) =>
      at === index
        ? {
            x: corner.x * (1 - share) + goal.x * share,
            y: corner.y * (1 - share) + goal.y * share,
          }
        : corner,
    );
  if (cornersAreSound(movedBy(1))) return movedBy(1);
  let share = 0;
  for (let step = 0.5; step > 0.001; step /= 2) {
    if (cornersAreSound(movedBy(share + step))) share += step;
  }
  return movedBy(share);
};
