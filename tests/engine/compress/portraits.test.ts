import sharp from 'sharp';
import { expect, test } from 'vitest';
import { runOne } from '../../support/jobs';
import { photoJpeg } from '../../support/photos';

/** Half-length, with a head of 200 by 270 whose middle is at x and y. */
const person = (x, y, skin = '#c96') =>
  `<rect x="${x - 260}" y="${y + 170}" width="520" height="2000" rx="60" fill="#248"/><rect x="${x - 45}" y="${y}" width="90" height="180" fill="${skin}"/><ellipse cx="${x}" cy="${y}" rx="100" ry="135" fill="${skin}"/>`;
const onWall = (width, height, shapes) =>
  sharp(
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect width="100%" height="100%" fill="#dde"/>${shapes}</svg>`,
    ),
  )
    .jpeg()
    .toBuffer();
const regionOf = async (source, width, height, subject = 'any') =>
  (await runOne(source, { resize: 'exact', width, height, subject })).image
    .region;

test.each(['#f2d2bd', '#c96', '#432'])(
  'a portrait closes in on a head of colour %s',
  async (skin) => {
    const source = await onWall(900, 1200, person(380, 400, skin));
    const { x, y, width, height } = await regionOf(
      source,
      300,
      300,
      'portrait',
    );

    // Visas ask for a head of a half to two thirds of the height.
    expect(270 / (1200 * height)).toBeGreaterThan(0.5);
    expect(270 / (1200 * height)).toBeLessThan(0.69);
    expect((265 / 1200 - y) / height).toBeCloseTo(0.12, 1);
    expect(900 * (x + width / 2)).toBeCloseTo(380, -1.5);
  },
);

test('it never closes in past the pixels that the size needs', async () => {
  const source = await onWall(900, 1200, person(380, 400));

  expect((await regionOf(source, 600, 600, 'portrait')).height).toBeCloseTo(
    0.5,
  );
});

test('a typed size starts from the framing of the presets', async () => {
  const source = await onWall(1200, 900, person(280, 300));

  expect(await regionOf(source, 200, 230)).toEqual(
    await regionOf(source, 200, 230, 'portrait'),
  );
});

test('a wide size keeps the head, and all the width', async () => {
  const { y, width } = await regionOf(
    await onWall(700, 1400, person(350, 200)),
    640,
    360,
  );

  expect(width).toBe(1);
  expect(1400 * y).toBeLessThan(65);
});

test.each([
  ['two people', person(350, 300) + person(1650, 340)],
  ['a blue thing', person(1000, 300, '#36c')],
  [
    'a brown box',
    '<rect x="900" y="200" width="200" height="900" fill="#c96"/>',
  ],
])('nothing closes in on %s', async (_, shapes) => {
  expect(
    (await regionOf(await onWall(2000, 1200, shapes), 200, 230)).height,
  ).toBe(1);
});

test('an ordinary photo stays centred', async () => {
  const { x, width } = await regionOf(
    await photoJpeg({ width: 800, height: 600 }),
    200,
    230,
  );

  expect(x + width / 2).toBeCloseTo(0.5);
});
