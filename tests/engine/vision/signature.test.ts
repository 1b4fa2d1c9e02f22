import sharp from 'sharp';
import { expect, test } from 'vitest';
import { defaultPrefs } from '@/engine/model/prefs';
import { builtInPresets } from '@/engine/model/presets';
import { settingsFor } from '@/engine/model/settingsForm';
import { runOne } from '../../support/jobs';
import { photographed } from '../../support/paperScenes';

const changedFields = builtInPresets.find(
  ({ id }) => id === 'signature',
).fields;
const settings = settingsFor(
  { action: 'compress', items: [], changedFields },
  defaultPrefs,
);

const strokes = (pen, width = 1) =>
  `<path d="M50 330l40-150 30 150 30-100 30 100 30-80 30 80 40-80M320 330l30-150 30 150 40-90 40 90 40-90 50 80" fill="none" stroke="${pen}" stroke-width="${width}"/>`;
const drawn = (drawing) =>
  sharp(Buffer.from(`<svg width="600" height="400">${drawing}</svg>`));

const signed = async (image) => {
  const { output } = await runOne(await image.png().toBuffer(), settings);
  const data = await sharp(output).toColourspace('srgb').raw().toBuffer();
  const pixels = Array.from({ length: 140 * 60 }, (_, at) => [
    ...data.subarray(3 * at, 3 * at + 3),
  ]);
  return {
    dark: pixels.filter(([, green]) => green < 128),
    white: pixels.filter((pixel) => Math.min(...pixel) > 240),
  };
};

test.each([
  ['a fine pen', () => photographed(strokes('#222'))],
  ['pencil', () => photographed(strokes('#999', 1.5))],
  ['a marker', () => photographed(strokes('#222', 12))],
  ['white ink on nothing', () => drawn(strokes('#fff', 3))],
  [
    'white ink on a dark ground',
    () =>
      drawn(
        `<rect width="600" height="400" fill="#223"/>${strokes('#fff', 3)}`,
      ),
  ],
])('a signature in %s is dark on clean white', async (_, image) => {
  const { dark, white } = await signed(image());
  expect(dark.length / 8400).toBeGreaterThan(0.03);
  expect(white.length / 8400).toBeGreaterThan(0.65);
});

test('a fine blue pen stays blue', async () => {
  const { dark } = await signed(photographed(strokes('#2438b0')));
  const blue = dark.filter(([red, , blue]) => blue > red + 20);
  expect(blue.length).toBeGreaterThan(0.9 * Math.max(250, dark.length));
});
