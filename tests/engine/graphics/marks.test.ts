import * as fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { indexedPng } from '@/engine/graphics/indexedPng';
import { indexColours } from '@/engine/graphics/palette/indexColours';
import { applyRoutine } from '@/engine/graphics/routines';
import { hueShift } from '../../support/hues';
import { runOne } from '../../support/jobs';
import { colourAt } from '../../support/photos';
import '../../support/seed';
import { photoPng, pixelsOf, textScreen } from './screens';

const drawnOn = (png, shapes: string) =>
  sharp(png)
    .composite([
      {
        input: Buffer.from(`<svg width="540" height="300">${shapes}</svg>`),
        gravity: 'northwest',
      },
    ])
    .removeAlpha()
    .png()
    .toBuffer();

const statuses = ['#d93025', '#f9ab00', '#1e8e3e', '#9334e6'];
const withDots = await drawnOn(
  await textScreen().png().toBuffer(),
  statuses
    .map(
      (fill, at) =>
        `<circle cx="10" cy="${100 + 50 * at}" r="7" fill="${fill}"/>`,
    )
    .join(''),
);

const amounts = ['#f28b82', '#81c995'];
const withAmounts = await drawnOn(
  await textScreen().greyscale().negate().png().toBuffer(),
  amounts
    .map(
      (stroke, at) =>
        `<path d="M400 ${120 + 77 * at}l12 -6l-4 12l16 -12l-2 12l20 -9" fill="none" stroke-width="3" stroke="${stroke}"/>`,
    )
    .join(''),
);

test.each([
  ['dots', 'auto', 'image/png', withDots, statuses],
  ['dots', 'jpeg', 'image/jpeg', withDots, statuses],
  ['thin strokes on dark', 'auto', 'image/png', withAmounts, amounts],
  ['thin strokes on dark', 'jpeg', 'image/jpeg', withAmounts, amounts],
])(
  '%s keep their hues under a tight limit: %s',
  async (_, format, mime, source, colours) => {
    const { image, output } = await runOne(source, { format, targetKB: 25 });
    expect(image).toMatchObject({ mime, targetMet: true });
    for (const colour of colours) {
      expect(await hueShift(source, output, colour)).toBeLessThanOrEqual(20);
    }
  },
);

test('a mark of any hue survives any palette', async () => {
  const screen = await textScreen({ height: 300 }).png().toBuffer();
  const level = fc.integer({ min: 0, max: 255 });
  const vivid = fc
    .tuple(level, level, level)
    .filter((rgb) => Math.max(...rgb) - Math.min(...rgb) >= 60)
    .map((rgb) => `#${Buffer.from(rgb).toString('hex')}`);
  await fc.assert(
    fc.asyncProperty(
      vivid,
      fc.constantFrom(4, 8, 16),
      async (fill, colours) => {
        const source = await drawnOn(
          screen,
          `<rect x="4" y="200" width="4" height="4" fill="${fill}"/>`,
        );
        const png = indexedPng(
          indexColours(await pixelsOf(sharp(source)), colours),
          [],
        );
        expect(await hueShift(source, png, fill)).toBeLessThanOrEqual(20);
      },
    ),
    { numRuns: 20 },
  );
});

test.each([4, 16, 256])(
  'a small cover stays black and opaque among %i colours',
  async (colours) => {
    const pale = await sharp(await photoPng())
      .linear(0.5, 120)
      .toBuffer();
    const covered = await drawnOn(
      pale,
      '<rect x="50" y="50" width="8" height="6"/>',
    );
    const picture = indexColours(await pixelsOf(sharp(covered)), colours);
    expect(picture.palette.length).toBeLessThanOrEqual(256);
    expect(await colourAt(indexedPng(picture, []), 54, 53)).toEqual([
      0, 0, 0, 255,
    ]);
  },
);

test.each([
  [255, false],
  [254, true],
])('a last pixel of alpha %i is transparency: %s', (alpha, expected) => {
  const data = Uint8Array.of(0, 0, 0, 255, 9, 9, 9, alpha);
  expect(
    applyRoutine({ data, width: 2, height: 1 }, 'usesAlpha', undefined),
  ).toBe(expected);
});
