import sharp from 'sharp';
import { expect, test } from 'vitest';
import { measureText } from '@/engine/graphics/text/measureText';
import { runOn } from '../../support/jobs';
import { photoLike } from '../../support/photos';
import { handwriting, pixelsOf, textScreen } from './screens';

const measured = async (image) =>
  measureText(await pixelsOf(sharp(await image.png().toBuffer())));

// Its strokes start 0.4 to 0.6 of a line's height apart, and some lean closer.
test.each([
  [12, 0],
  [24, 0],
  [24, 90],
  [24, 20],
])('print %i px tall is measured, turned by %i°', async (lineHeight, angle) => {
  const screen = textScreen({ lineHeight, height: 600 });
  const text = await measured(screen.rotate(angle, { background: '#fafafa' }));
  expect(text.pitch / lineHeight).toBeCloseTo(0.37, 1);
  expect(text.share).toBeGreaterThan(0.8);
});

test('so is light print on dark', async () => {
  const { pitch } = await measured(textScreen({ height: 600 }).negate());
  expect(pitch / 24).toBeCloseTo(0.37, 1);
});

test('a photo has no text, nor has a fence', async () => {
  const fence = Buffer.from(`<svg width="600" height="400">
    <rect width="100%" height="100%" fill="#cde"/>
    <path d="M0 200h600" stroke="#321" stroke-width="400" stroke-dasharray="3 9"/>
  </svg>`);
  const photo = await photoLike({ width: 600, height: 450, grain: 0.6 });
  expect((await measured(photo)).share).toBeLessThan(0.1);
  expect((await measured(sharp(fence))).share).toBe(0);
});

test.each([
  ['in ink', 12, ['textTooSmall'], handwriting()],
  ['on its side', 12, ['textTooSmall'], handwriting().rotate(90)],
  ['in ink', 40, [], handwriting()],
])('handwriting %s at %i KB is noted %j', async (_, targetKB, notes, page) => {
  const source = await page.jpeg({ quality: 92 }).toBuffer();
  const { images } = await runOn([['page', source, { kind: 'scan' }]], {
    targetKB,
  });
  expect(images[0].notes).toEqual(notes);
  expect(images[0].width).toBeLessThan(560);
});
