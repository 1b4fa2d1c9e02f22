import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { nodeVision, rasterFromSharp } from '../../support/nodeVision';
import { person, photographed, print } from '../../support/paperScenes';

const vision = nodeVision();
const looks = ['white', 'bw'];

const drawn = (drawing, ground = '#fff') =>
  sharp(
    Buffer.from(
      `<svg width="600" height="800"><rect width="600" height="800" fill="${ground}"/>${drawing}</svg>`,
    ),
  );

const levelsIn = ({ data, width }, [left, top, across, down], plane = 1) =>
  Array.from(
    { length: across * down },
    (_, at) =>
      data[
        4 * ((top + Math.floor(at / across)) * width + left + (at % across)) +
          plane
      ],
  );
const meanIn = (...where) => {
  const levels = levelsIn(...where);
  return levels.reduce((sum, level) => sum + level) / levels.length;
};
const darkShare = (...where) =>
  levelsIn(...where).filter((level) => level < 128).length /
  levelsIn(...where).length;

const cleaned = async (image, look) =>
  vision.cleanPaper(await rasterFromSharp(image), look);

describe.each(looks)('under %s', (look) => {
  const firstLines = [60, 40, 480, 80];
  const nextLines = [60, 300, 480, 80];

  test('pale print turns as dark as black print, alone or beside it', async () => {
    const black = darkShare(
      await rasterFromSharp(drawn(print('#000', 60, 3))),
      firstLines,
    );
    const alone = await cleaned(photographed(print('#d4d4d4', 60, 20)), look);
    const beside = await cleaned(
      photographed(print('#bbb', 60, 3) + print('#111', 320, 12)),
      look,
    );
    expect(darkShare(alone, firstLines)).toBeGreaterThan(0.7 * black);
    expect(darkShare(beside, firstLines)).toBeGreaterThan(0.5 * black);
    expect(meanIn(alone, [60, 620, 200, 100])).toBeGreaterThan(254);
  });

  test('a sheet with only marker on it is paper', async () => {
    const strokes =
      '<path d="M80 100v500l200-500v500M360 100h160v500h-160z" fill="none" stroke="#222" stroke-width="24"/>';
    const page = await cleaned(drawn(strokes, '#cbb'), look);
    expect(meanIn(page, [100, 680, 400, 80])).toBe(255);
    expect(darkShare(page, [70, 200, 20, 300])).toBe(1);
  });

  test('covers stay solid black, and do not set the level of the ink', async () => {
    const covers = [
      [60, 124, 400, 6],
      [0, 200, 8, 200],
      [100, 450, 400, 300],
    ];
    const page = await photographed(print('#d4d4d4', 60, 26))
      .png()
      .toBuffer();
    const boxes = covers.map(
      ([x, y, width, height]) =>
        `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="#020202"/>`,
    );
    const input = Buffer.from(
      `<svg width="600" height="800">${boxes.join('')}</svg>`,
    );
    const covered = await cleaned(sharp(page).composite([{ input }]), look);
    for (const box of covers)
      expect(
        new Set(levelsIn(covered, box).map((level) => level <= 5)),
      ).toEqual(new Set([true]));
    expect(darkShare(covered, nextLines)).toBeCloseTo(
      darkShare(await cleaned(sharp(page), look), nextLines),
      2,
    );
  });

  test('a picture that is all cover stays black', async () =>
    expect(
      meanIn(await cleaned(drawn('', '#020202'), look), [0, 0, 600, 800]),
    ).toBeLessThan(3));

  test('the face on a tinted card keeps its tone', async () => {
    const card = () =>
      drawn(
        `${print('#222', 400, 14)}<g transform="translate(60 60)">${person}</g>`,
        '#b8d8e0',
      );
    const cheek = [120, 180, 24, 24];
    const [source, result] = [
      await rasterFromSharp(card()),
      await cleaned(card(), look),
    ];
    for (const plane of look === 'white' ? [0, 1, 2] : [1]) {
      const change =
        meanIn(result, cheek, plane) - meanIn(source, cheek, plane);
      expect(Math.abs(change)).toBeLessThan(look === 'white' ? 6 : 25);
    }
    expect(meanIn(result, [400, 100, 100, 100])).toBe(255);
  });
});

describe('a portrait on a plain backdrop', () => {
  const portrait = () =>
    drawn(
      `<g transform="translate(40 124) scale(2.6)">${person}</g>`,
      '#d8d4cc',
    );

  test('is left alone by White paper', async () => {
    const { data } = await cleaned(portrait(), 'white');
    expect(Buffer.from(data).equals(await portrait().raw().toBuffer())).toBe(
      true,
    );
  });

  test('keeps its tones as dots in Black and white', async () => {
    const dots = await cleaned(portrait(), 'bw');
    const [lit, shaded] = [
      [230, 440, 24, 24],
      [390, 470, 24, 24],
    ].map((box) => meanIn(dots, box));
    expect(lit).toBeLessThan(245);
    expect(shaded).toBeLessThan(lit - 30);
    expect(shaded).toBeGreaterThan(120);
  });
});

describe('black and white', () => {
  test.each([
    ['#f90', '#fff', 0],
    ['#8b3', '#fff', 0],
    ['#0bc', '#fff', 0],
    ['#e66', '#000', 255],
  ])('makes a %s panel with %s print solid', async (fill, ink, level) => {
    const panel = `<rect x="40" y="60" width="520" height="120" fill="${fill}"/>${print(ink, 110, 1)}`;
    const page = await cleaned(
      photographed(panel + print('#111', 320, 8)),
      'bw',
    );
    expect(new Set(levelsIn(page, [60, 130, 480, 35]))).toEqual(
      new Set([level]),
    );
    expect(Math.abs(meanIn(page, [60, 96, 300, 16]) - level)).toBeGreaterThan(
      25,
    );
  });

  test.each([6, 10, 14, 22])(
    'at least outlines a pale figure whose strokes are %i wide',
    async (width) => {
      const figure = `<path d="M100 60v120M160 60h60v120h-60z" fill="none" stroke="#e77" stroke-width="${width}"/>`;
      const page = await cleaned(
        photographed(figure + print('#111', 320, 8)),
        'bw',
      );
      expect(
        darkShare(page, [100 - width / 2, 70, width, 100]),
      ).toBeGreaterThan(3 / width);
    },
  );

  test('leaves no specks on textured paper', async () => {
    const page = await cleaned(
      photographed(print('#222', 60, 10), { grain: 0.35 }),
      'bw',
    );
    expect(darkShare(page, [0, 320, 600, 480])).toBeLessThan(0.0003);
  });

  test('clears slivers of desk from the edges, but not print that touches one', async () => {
    const slivers = '<path d="M0 0h600v3L0 12zM600 100v700h-9z" fill="#543"/>';
    const page = await cleaned(
      drawn(slivers + print('#222', 60, 10) + print('#222', 800, 1), '#ddd'),
      'bw',
    );
    expect(darkShare(page, [0, 0, 600, 30])).toBe(0);
    expect(darkShare(page, [580, 200, 20, 600])).toBe(0);
    expect(darkShare(page, [60, 790, 300, 10])).toBeGreaterThan(0.2);
  });
});
