import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { nodeVision, rasterFromSharp } from '../../support/nodeVision';
import { shadedPage, signedSheet, spots } from '../../support/paperScenes';

const vision = nodeVision();

const cleaned = async (image, look) => {
  const { data, width } = await vision.cleanPaper(
    await rasterFromSharp(image),
    look,
  );
  const at = ([x, y]) => [...data.subarray(4 * (y * width + x)).slice(0, 3)];
  return { data, at };
};

describe('white paper', async () => {
  const { at } = await cleaned(shadedPage(), 'white');

  test.each([
    ['paper', [255, 255, 255], 0],
    ['shadow', [255, 255, 255], 0],
    ['blueInk', [32, 48, 176], 30],
    ['redInk', [192, 32, 32], 30],
    ['greenPhoto', [74, 154, 80], 20],
    ['darkPanel', [85, 85, 85], 20],
  ])('shows the %s as it was printed', (spot, colour, slack) => {
    at(spots[spot]).forEach((level, plane) =>
      expect(Math.abs(level - colour[plane])).toBeLessThanOrEqual(slack),
    );
  });

  test('darkens a pencil line beside bold ink', () =>
    expect(Math.max(...at(spots.pencil))).toBeLessThan(100));

  test('leaves a picture without paper as it is', async () => {
    const landscape = () =>
      sharp(
        Buffer.from(
          `<svg width="200" height="200"><rect width="200" height="200" fill="#274"/><rect width="200" height="70" fill="#59e"/><circle cx="90" cy="150" r="50" fill="#731"/></svg>`,
        ),
      );
    const { data } = await cleaned(landscape(), 'white');
    expect(Buffer.from(data).equals(await landscape().raw().toBuffer())).toBe(
      true,
    );
  });
});

describe('black and white', async () => {
  const { data, at } = await cleaned(shadedPage(), 'bw');

  test('has two levels', () =>
    expect(new Set(data)).toEqual(new Set([0, 255])));

  test.each([
    ['blueInk', 0],
    ['redInk', 0],
    ['pencil', 0],
    ['darkPanel', 0],
    ['whitePrint', 255],
  ])('gives the %s level %i', (spot, level) =>
    expect(at(spots[spot])[0]).toBe(level),
  );

  test("leaves no speck on bare paper, nor a shadow's edge", () => {
    const bare = data.subarray(4 * 600 * 410, 4 * 600 * 595);
    expect(bare.filter((level) => level === 0).length / 3).toBeLessThan(10);
  });
});

test.each([
  [1, 1],
  [3000, 2],
  [2, 3000],
])('every routine takes %i by %i pixels', async (width, height) => {
  const create = { width, height, channels: 3, background: '#ddd' };
  for (const look of ['white', 'bw'])
    expect(new Set((await cleaned(sharp({ create }), look)).data)).toEqual(
      new Set([255]),
    );
  expect(
    await vision.findInk(await rasterFromSharp(sharp({ create }))),
  ).toBeNull();
});

describe('finding ink', () => {
  const lines = Array.from({ length: 20 }, (_, n) => `M0 ${40 * n}h600`);
  const desk = (colour) =>
    `<path d="M0 0h600v800h-600zM70 150l480-20 20 500-500 30z" fill-rule="evenodd" fill="${colour}"/>`;
  const specks =
    '<circle cx="60" cy="700" r="2"/><circle cx="500" cy="90" r="3"/>';

  test.each([
    ['under a shadow', ''],
    ['among specks', specks],
    ['on ruled paper', `<path d="${lines.join('')}" stroke="#bcd"/>`],
    [
      'on a sheet on a dark desk',
      `${desk('#432')}<path d="M0 60h300M50 740h400" stroke="#000" stroke-width="4"/>`,
    ],
    [
      'on a sheet on a white desk',
      '<path d="M70 150l480-20 20 500-500 30z" fill="none" stroke="#666" stroke-width="2"/>',
    ],
    [
      "beside a sheet's edge",
      '<path d="M40 0l30 800" stroke="#333" stroke-width="3"/>',
    ],
    ['in pencil', '', '#999'],
  ])('boxes a signature %s', async (_, clutter, pen = undefined) => {
    const { x, y, width, height } = await vision.findInk(
      await rasterFromSharp(signedSheet(clutter, pen)),
    );
    const margins = [
      150 - 600 * x,
      270 - 800 * y,
      600 * (x + width) - 440,
      800 * (y + height) - 330,
    ];
    expect(Math.min(...margins)).toBeGreaterThan(-2);
    expect(Math.max(...margins)).toBeLessThan(10);
  });

  test('finds none on a blank sheet', async () => {
    const blank = await rasterFromSharp(signedSheet(specks, 'none'));
    expect(await vision.findInk(blank)).toBeNull();
  });
});
