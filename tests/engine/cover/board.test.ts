import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { afterAction, placeOf } from '@/engine/cover/board';
import { wholePicture } from '@/engine/crop/rects';

const box = { x: 0, y: 0, width: 400, height: 400 };
const square = {
  picture: { width: 1000, height: 1000 },
  kept: wholePicture,
  box,
};
const long = { ...square, picture: { width: 1080, height: 9000 } };
const empty = { boxes: [], selected: null, placed: null, grab: null };

const after = (actions, scene = square) =>
  actions
    .flat()
    .reduce((board, action) => afterAction(board, action, scene), empty);
const drag = (x, y, toX, toY) => [
  { type: 'touch', at: { x, y } },
  { type: 'drag', to: { x: toX, y: toY } },
  { type: 'release' },
];
const inPoints = ({ boxes }) =>
  boxes.map(({ x, y, width, height }) =>
    [x, y, width, height].map((share) => Math.round(400 * share)),
  );
const line = drag(40, 100, 240, 116);

test.each([
  [
    'a drag in any direction draws a box',
    drag(240, 116, 40, 100),
    [[40, 100, 200, 16]],
  ],
  [
    'a drag inside it moves it',
    [...line, ...drag(140, 108, 150, 208)],
    [[50, 200, 200, 16]],
  ],
  [
    'its handle resizes it',
    [...line, ...drag(245, 120, 305, 140)],
    [[40, 100, 260, 36]],
  ],
  [
    'the next line gets a box of its own',
    [...line, ...drag(40, 118, 200, 134)],
    [
      [40, 100, 200, 16],
      [40, 118, 160, 16],
    ],
  ],
  [
    'a box stops at the picture’s edge',
    drag(300, -20, 500, 50),
    [[300, 0, 100, 50]],
  ],
  ['a tap draws nothing', [line[0], line[2]], []],
  [
    'a second finger undoes the first one’s box',
    [line[0], line[1], { type: 'zoom', factor: 2 }, line[1], line[2]],
    [],
  ],
])('%s', (_, actions, boxes) => {
  expect(inPoints(after(actions))).toEqual(boxes);
});

test('a long screenshot opens at its top and full width, and scrolls to its end', () => {
  const scrolled = after([{ type: 'scroll', by: { x: 50, y: -1e5 } }], long);
  const { y, height } = placeOf(scrolled, long);

  expect(placeOf(empty, long)).toMatchObject({ x: 0, y: 0, width: 400 });
  expect(y + height).toBeCloseTo(400);
});

test('whatever is done, every box has an area and lies in the picture', () => {
  const point = fc.record({
    x: fc.integer({ min: -99, max: 499 }),
    y: fc.integer({ min: -99, max: 499 }),
  });
  const action = fc.oneof(
    fc.tuple(point, point).map(([a, b]) => drag(a.x, a.y, b.x, b.y)),
    fc.constantFrom({ type: 'add' }, { type: 'remove', index: 0 }),
    fc.constantFrom(0.05, 3).map((factor) => ({ type: 'zoom', factor })),
    fc.record({
      type: fc.constant('step'),
      index: fc.nat(2),
      part: fc.constantFrom('start', 'body', 'end'),
      by: point,
    }),
  );
  fc.assert(
    fc.property(fc.array(action), (actions) => {
      for (const { x, y, width, height } of after(actions, long).boxes) {
        expect(Math.min(width, height)).toBeGreaterThan(0);
        expect(Math.min(x, y, 1 - x - width, 1 - y - height)).toBeGreaterThan(
          -1e-9,
        );
      }
    }),
  );
});
