import { array, assert, double, integer, property, record } from 'fast-check';
import { expect, test } from 'vitest';
import {
  cornersAreSound,
  frameCorners,
  moveCorner,
  rotateCorners,
  straightenedSize,
} from '@/engine/scan';

const between = (min, max) => double({ min, max, noNaN: true });

const side = (a, b, c) =>
  Math.sign((b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x));
const cross = (a, b, c, d) =>
  side(a, b, c) !== side(a, b, d) && side(c, d, a) !== side(c, d, b);

test('a corner goes where it is dragged', () => {
  expect(moveCorner(frameCorners, 2, { x: 0.7, y: 0.8 })).toEqual(
    frameCorners.with(2, { x: 0.7, y: 0.8 }),
  );
});

test('a corner dragged across the page stops just short of folding it', () => {
  const [{ x, y }] = moveCorner(frameCorners, 0, { x: 1, y: 1 });
  expect(x).toBe(y);
  expect(x).toBeGreaterThan(0.47);
  expect(x).toBeLessThan(0.5);
});

test('mirrored corners are refused', () => {
  expect(cornersAreSound(frameCorners.toReversed())).toBe(false);
});

test('a quarter turn takes the top left corner to the top right', () => {
  const corners = frameCorners.with(0, { x: 0.25, y: 0.5 });
  const turned = rotateCorners(corners, 90);
  expect(turned).toEqual(frameCorners.with(1, { x: 0.5, y: 0.25 }));
  expect(rotateCorners(turned, 270)).toEqual(corners);
});

test('no run of drags crosses the sides or leaves the frame', () => {
  const drag = record({
    index: integer({ min: 0, max: 3 }),
    to: record({ x: between(-1, 2), y: between(-1, 2) }),
  });
  assert(
    property(array(drag, { maxLength: 30 }), (drags) => {
      const corners = drags.reduce(
        (now, { index, to }) => moveCorner(now, index, to),
        frameCorners,
      );
      const [a, b, c, d] = corners;
      // Only in a convex quad do the diagonals cross.
      expect(cross(a, c, b, d)).toBe(true);
      expect(side(a, b, c)).toBe(1);
      for (const value of corners.flatMap(Object.values)) {
        expect(Math.abs(value - 0.5)).toBeLessThanOrEqual(0.5 + 1e-9);
      }
      const size = straightenedSize({ width: 300, height: 400 }, corners, 0);
      expect(Math.min(size.width, size.height)).toBeGreaterThanOrEqual(1);
      expect(size.width * size.height).toBeLessThan(301 * 401);
    }),
  );
});

/** How far an A4 sheet's straightened shape is off, as a share. */
const shapeError = ({ tilt, turn, focal }) => {
  const picture = { width: 3000, height: 4000 };
  const corners = frameCorners.map((corner) => {
    const [u, v] = [(corner.x - 0.5) * 210, (corner.y - 0.5) * 297];
    const x = u * Math.cos(turn) - v * Math.sin(turn);
    const y = u * Math.sin(turn) + v * Math.cos(turn);
    const zoom = focal / (0.14 * focal + y * Math.sin(tilt));
    return {
      x: 0.5 + (x * zoom) / picture.width,
      y: 0.5 + (y * Math.cos(tilt) * zoom) / picture.height,
    };
  });
  const { width, height } = straightenedSize(picture, corners, 0);
  return Math.abs(height / width / Math.SQRT2 - 1);
};

test('an A4 sheet photographed at up to 55° keeps its proportions', () =>
  assert(
    property(between(-0.96, 0.96), between(-0.5, 0.5), (tilt, turn) => {
      expect(shapeError({ tilt, turn, focal: 3100 })).toBeLessThan(0.03);
    }),
  ));

test.each([2200, 6000])('a sheet aslant tells a focal length of %i', (focal) =>
  expect(shapeError({ tilt: 0.8, turn: 0.3, focal })).toBeLessThan(0.04),
);
