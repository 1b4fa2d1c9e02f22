import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  centreOf,
  moveCrop,
  reshapeCrop,
  resizeCrop,
  smallestSide,
  zoomCrop,
} from '@/engine/crop/adjustCrop';
import {
  partOf,
  placePicture,
  rotateRect,
  wholePicture,
} from '@/engine/crop/rects';
import { placementOf, viewOf } from '@/engine/crop/viewport';
import { rotateCorners } from '@/engine/scan';
import '../../support/seed';

const between = (min, max) =>
  fc
    .integer({ min: 0, max: 10_000 })
    .map((n) => min + ((max - min) * n) / 10_000);
const crops = fc
  .tuple(
    between(smallestSide, 1),
    between(smallestSide, 1),
    between(0, 1),
    between(0, 1),
  )
  .map(([width, height, x, y]) => ({
    x: x * (1 - width),
    y: y * (1 - height),
    width,
    height,
  }));
const shifts = fc.record({ x: between(-2, 2), y: between(-2, 2) });
const sides = fc.constantFrom(-1, 0, 1);
const sizes = fc.record({
  width: between(50, 5000),
  height: between(50, 5000),
});

const near = (rect) =>
  Object.fromEntries(
    Object.entries(rect).map(([key, value]) => [key, expect.closeTo(value, 6)]),
  );
const expectInside = (inner, outer = wholePicture) => {
  expect(inner.x).toBeGreaterThan(outer.x - 1e-6);
  expect(inner.y).toBeGreaterThan(outer.y - 1e-6);
  expect(inner.x + inner.width).toBeLessThan(outer.x + outer.width + 1e-6);
  expect(inner.y + inner.height).toBeLessThan(outer.y + outer.height + 1e-6);
};
const ratio = ({ width, height }) => width / height;
const holds = (...parts) => fc.assert(fc.property(...parts));

describe('a crop', () => {
  test('turns as its corners do', () =>
    holds(crops, fc.constantFrom(0, 90, 180, 270), (crop, degrees) => {
      const { x, y, width, height } = crop;
      const [first, , third] = rotateCorners(
        [
          { x, y },
          { x: x + width, y },
          { x: x + width, y: y + height },
          { x, y: y + height },
        ],
        degrees,
      );
      expect(rotateRect(crop, degrees)).toEqual(
        near({ ...first, width: third.x - first.x, height: third.y - first.y }),
      );
    }));

  test('keeps its size and stays in the picture when it is moved', () =>
    holds(crops, shifts, (crop, by) => {
      const moved = moveCrop(crop, by);
      expectInside(moved);
      expect([moved.width, moved.height]).toEqual([crop.width, crop.height]);
    }));

  test('of a fixed shape keeps it at any zoom', () =>
    holds(crops, between(0.01, 100), shifts, (crop, factor, focus) => {
      const zoomed = zoomCrop(crop, factor, focus, true);
      expectInside(zoomed);
      expect(ratio(zoomed)).toBeCloseTo(ratio(crop), 6);
    }));

  test('zooms around the point between the fingers', () => {
    expect(zoomCrop(wholePicture, 2, { x: 0.2, y: 1 }, true)).toEqual(
      near({ x: 0.1, y: 0.5, width: 0.5, height: 0.5 }),
    );
  });

  test('of a free shape zooms out to the whole picture', () =>
    holds(crops, (crop) => {
      expect(zoomCrop(crop, 0.001, centreOf(crop), false)).toEqual(
        near(wholePicture),
      );
    }));

  test('is resized at its gripped sides only, and never turns inside out', () =>
    holds(
      crops,
      fc.record({ x: sides, y: sides }),
      shifts,
      (crop, grip, by) => {
        const resized = resizeCrop(crop, grip, by);
        expectInside(resized);
        for (const [start, length] of [
          ['x', 'width'],
          ['y', 'height'],
        ]) {
          expect(resized[length]).toBeGreaterThan(smallestSide - 1e-6);
          if (grip[start] >= 0) expect(resized[start]).toBe(crop[start]);
          if (grip[start] <= 0) {
            expect(resized[start] + resized[length]).toBeCloseTo(
              crop[start] + crop[length],
              6,
            );
          }
        }
      },
    ));

  test('takes another shape without a change of zoom', () =>
    holds(crops, between(0.1, 10), (crop, wanted) => {
      const reshaped = reshapeCrop(crop, wanted);
      expectInside(reshaped);
      expect(ratio(reshaped)).toBeCloseTo(wanted, 6);
      expect(reshapeCrop(reshaped, ratio(crop)).width).toBeCloseTo(
        crop.width,
        6,
      );
    }));
});

describe('on screen', () => {
  const box = { x: 24, y: 24, width: 312, height: 340 };
  const scenes = fc.record({
    picture: sizes,
    ground: fc.option(sizes),
    box: fc.constant(box),
  });
  const atRest = (scene, crop) => viewOf(scene, crop, { view: crop, share: 0 });

  test('a part of a picture is placed to fill a box', () =>
    holds(crops, (part) => {
      expect(partOf(placePicture(part, box), part)).toEqual(near(box));
    }));

  test('the frame at rest fills the box in the shape of the result, undistorted', () =>
    holds(scenes, crops, (scene, crop) => {
      const placed = placementOf(scene, crop, atRest(scene, crop));
      expectInside(placed.crop, placed.frame);
      expectInside(placed.frame, box);
      expect(
        Math.max(
          placed.frame.width / box.width,
          placed.frame.height / box.height,
        ),
      ).toBeCloseTo(1, 6);
      expect(ratio(placed.picture)).toBeCloseTo(ratio(scene.picture), 6);
      expect(ratio(placed.frame)).toBeCloseTo(
        ratio(scene.ground ?? placed.crop),
        6,
      );
    }));

  test('a held handle leaves the picture still while the crop shrinks', () =>
    holds(scenes, crops, crops, (scene, crop, part) => {
      const view = atRest(scene, crop);
      expect(viewOf(scene, partOf(crop, part), { view, share: 1 })).toEqual(
        near(view),
      );
    }));

  test('a held handle never leaves the box', () =>
    holds(scenes, crops, crops, (scene, before, crop) => {
      const view = viewOf(scene, crop, {
        view: atRest(scene, before),
        share: 1,
      });
      expectInside(placementOf(scene, crop, view).crop, box);
    }));
});
