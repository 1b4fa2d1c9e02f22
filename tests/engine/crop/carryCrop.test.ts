import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { carryCrop } from '@/engine/crop/carryCrop';
import { startingEdit, withCorners } from '@/engine/crop/editRules';
import { cornersOf, inSource } from '@/engine/crop/perspective';
import { wholePicture } from '@/engine/crop/rects';
import { noEdit } from '@/engine/model/edit';
import { frameCorners } from '@/engine/scan';

const near = (rect) =>
  Object.fromEntries(
    Object.entries(rect).map(([key, value]) => [key, expect.closeTo(value, 6)]),
  );
const share = (min, max) => fc.integer({ min, max }).map((at) => at / 100);
const around = (x, y) =>
  fc.record({ x: share(x, x + 20), y: share(y, y + 20) });
const pages = fc.tuple(
  around(0, 0),
  around(80, 0),
  around(80, 80),
  around(0, 80),
);

const page = cornersOf({ x: 0.2, y: 0.1, width: 0.6, height: 0.8 });
const topHalf = { ...noEdit, crop: { ...wholePicture, height: 0.5 } };

test('the whole of a straightened page lies at its corners', () =>
  fc.assert(
    fc.property(pages, (corners) => {
      expect(inSource(wholePicture, corners)).toEqual(corners.map(near));
    }),
  ));

test('the foot of a letter stays off when it is straightened, and when that is taken back', () => {
  const straightened = withCorners(topHalf, page);

  expect(straightened).toEqual({
    ...noEdit,
    corners: page,
    crop: near(topHalf.crop),
  });
  expect(withCorners(straightened, frameCorners)).toEqual({
    ...noEdit,
    crop: near(topHalf.crop),
  });
});

test('a crop that took off only the desk takes nothing off a tilted page', () => {
  const tilted = [
    { x: 0.3, y: 0.1 },
    { x: 0.9, y: 0.2 },
    { x: 0.7, y: 0.9 },
    { x: 0.1, y: 0.8 },
  ];
  const crop = { x: 0.1, y: 0.1, width: 0.8, height: 0.8 };

  expect(withCorners({ ...noEdit, crop }, tilted).crop).toBeNull();
});

test('a page that lies in the part cropped off gives no edit', () => {
  const below = cornersOf({ x: 0.2, y: 0.6, width: 0.6, height: 0.3 });

  expect(withCorners(topHalf, below)).toBeNull();
});

test('nothing that was cropped off comes back under any corners', () =>
  fc.assert(
    fc.property(
      fc.record({
        x: share(1, 30),
        y: share(1, 30),
        width: share(40, 69),
        height: share(40, 69),
      }),
      fc.option(pages),
      fc.option(pages),
      (crop, from, to) => {
        const before = inSource(crop, from);
        for (const { x, y } of inSource(carryCrop(crop, from, to), to)) {
          before.forEach((a, at) => {
            const b = before[(at + 1) % 4];
            expect(
              (b.x - a.x) * (y - a.y) - (b.y - a.y) * (x - a.x),
            ).toBeGreaterThan(-1e-6);
          });
        }
      },
    ),
  ));

test('Reset returns a scan to the page as it was kept, and a photo to no edit', () => {
  const asKept = { ...noEdit, corners: page, rotation: 90 };
  const edit = { ...topHalf, corners: frameCorners.with(0, { x: 0.1, y: 0 }) };

  expect(startingEdit({ kind: 'scan', edit, asKept })).toEqual(asKept);
  expect(startingEdit({ kind: 'photo', edit, asKept: null })).toEqual(noEdit);
  // A page from an earlier release has only its present corners.
  expect(startingEdit({ kind: 'scan', edit, asKept: null })).toEqual({
    ...noEdit,
    corners: edit.corners,
  });
});
