import sharp from 'sharp';
import { expect, test } from 'vitest';
import { cornersAreSound } from '@/engine/scan';
import { nodeVision, rasterFromSharp } from '../../support/nodeVision';
import { cornerError, deskScene } from '../../support/pageScenes';

const vision = nodeVision();

const detect = async (image) => vision.detectPage(await rasterFromSharp(image));

const drawn = (shapes) =>
  sharp(Buffer.from(`<svg width="600" height="800">${shapes}</svg>`));

const ground = (fill) => `<rect width="600" height="800" fill="${fill}"/>`;

const seeds = (from, length) => Array.from({ length }, (_, at) => from + at);

const errorIn = async (seed, options) => {
  const { jpeg, corners } = await deskScene(seed, options);
  const found = await detect(sharp(jpeg));
  if (found) expect(cornersAreSound(found)).toBe(true);
  return cornerError(found, corners, { width: 600, height: 800 });
};

test.each([
  ['cluttered desks', {}, 19],
  ['desks as pale as the paper', { pale: true }, 14],
])('finds the sheet on 20 %s', async (_, options, atLeast) => {
  const errors = await Promise.all(
    seeds(1000, 20).map((seed) => errorIn(seed, options)),
  );
  expect(errors.filter((error) => error < 0.03).length).toBeGreaterThanOrEqual(
    atLeast,
  );
});

test.each(seeds(2000, 10))('finds nothing on empty desk %i', async (seed) => {
  const { jpeg } = await deskScene(seed, { empty: true });
  expect(await detect(sharp(jpeg))).toBeNull();
});

test.each([
  [600, 800],
  [1, 1],
  [4000, 2],
])('finds nothing in a blank %i × %i picture', async (width, height) => {
  const create = { width, height, channels: 3, background: 'white' };
  expect(await detect(sharp({ create }))).toBeNull();
});

test.each([
  ['lies whole on a dark desk', 720],
  ['runs out of the picture', 800],
])('starts at the top left of a sheet that %s', async (_, bottom) => {
  const found = await detect(
    drawn(
      `${ground('#432')}<polygon points="120,80 480,120 540,${bottom} 60,${bottom}" fill="#eee"/>`,
    ),
  );
  const near = (x, y) => ({
    x: expect.closeTo(x / 600, 2),
    y: expect.closeTo(y / 800, 2),
  });
  expect(found).toEqual([
    near(120, 80),
    near(480, 120),
    near(540, bottom),
    near(60, bottom),
  ]);
});

test('does not crop a page that fills the picture to a box printed on it', async () => {
  const print = seeds(1, 45).map(
    (row) => `<rect x="30" y="${17 * row}" width="540" height="3"/>`,
  );
  const box = '<rect x="150" y="250" width="300" height="300" fill="#e8c060"/>';
  expect(await detect(drawn(ground('#eee') + box))).not.toBeNull();
  expect(await detect(drawn(ground('#eee') + print.join('') + box))).toBeNull();
});
