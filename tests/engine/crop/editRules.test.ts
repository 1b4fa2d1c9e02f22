import { expect, test } from 'vitest';
import {
  cropRulesOf,
  startingCrop,
  withCrop,
  withEdit,
  withRotation,
} from '@/engine/crop/editRules';
import { wholePicture } from '@/engine/crop/rects';
import { noEdit } from '@/engine/model/edit';

const exact = {
  resize: 'exact',
  width: 200,
  height: 100,
  unit: 'px',
  fit: 'crop',
  subject: 'any',
};
const free = cropRulesOf({ ...exact, resize: 'auto' });
const photo = { facts: { width: 800, height: 400 }, edit: noEdit };
const topLeft = { x: 0, y: 0, width: 0.5, height: 0.25 };

test.each([
  [{}, { width: 200, height: 100 }, null],
  [{ fit: 'pad' }, null, { width: 200, height: 100 }],
  [{ fit: 'stretch' }, null, null],
  [{ lockRatio: true }, null, null],
  [{ resize: 'longest' }, null, null],
])('an exact size with %o sets the frame', (change, shape, ground) => {
  expect(cropRulesOf({ ...exact, ...change })).toMatchObject({ shape, ground });
});

test('a crop drawn on the turned picture is stored before the turn, and reopens in place', () => {
  const edit = withCrop({ ...noEdit, rotation: 90 }, topLeft, free);

  expect(edit.crop).toEqual({ x: 0, y: 0.5, width: 0.25, height: 0.5 });
  expect(startingCrop(edit, wholePicture)).toEqual(topLeft);
});

test('the whole picture is no crop, but for a signature, which would be cut to its ink', () => {
  const signature = cropRulesOf({ ...exact, fit: 'pad', subject: 'signature' });

  expect(withCrop(noEdit, wholePicture, free).crop).toBeNull();
  expect(withCrop(noEdit, wholePicture, signature).crop).toEqual(wholePicture);
});

test('a free crop turns with the picture, and a fixed frame keeps its shape', () => {
  const item = {
    ...photo,
    edit: { ...noEdit, crop: { x: 0.25, y: 0.25, width: 0.5, height: 0.5 } },
  };
  const turnedUnder = (rules) => withEdit(item, withRotation(item, 90, rules));

  expect(turnedUnder(free)).toMatchObject({ width: 200, height: 400 });
  expect(turnedUnder(cropRulesOf(exact))).toMatchObject({
    width: 200,
    height: 100,
  });
});
