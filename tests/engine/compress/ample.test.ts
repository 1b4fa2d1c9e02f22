import { assert, asyncProperty, double } from 'fast-check';
import { expect, test } from 'vitest';
import { ampleSide } from '@/engine/compress/ampleSize';
import { fitPhoto } from '@/engine/compress/fitPhoto';
import { isWithin, limitOf } from '@/engine/compress/window';
import { boundSize } from '@/engine/picture';
import { runOne } from '../../support/jobs';
import { lookDifference, photoJpeg } from '../../support/photos';

const picture = { width: 4000, height: 3000 };

test.each([
  ['a screen or less goes to pixels alone', 1900, null],
  ['more than a screen is split', 4320, 2880],
  ['all the pixels at a good quality keeps them all', 5300, 4000],
])('a budget for %s', (_, affordable, side) => {
  expect(ampleSide(picture, affordable)).toBe(side);
});

test('lands in the window at quality 50 or more, though the thumbnail misleads', () =>
  assert(
    asyncProperty(
      double({ min: 2800, max: 5000, noNaN: true }),
      double({ min: 0.6, max: 1.25, noNaN: true }),
      async (affordable, error) => {
        const window = limitOf({ mode: 'target', targetKB: 500 });
        const encode = async (size, quality) => {
          const share =
            (size.width / affordable) ** 1.7 * (50 / (100 - quality)) ** 0.65;
          return { size, quality, bytes: { length: 480_000 * share * error } };
        };
        const side = ampleSide(picture, affordable);
        const target = { window, encode, hasQuality: true };
        const largest = boundSize(picture, side);
        const pass = await fitPhoto(target, { picture, largest }, affordable);
        expect(isWithin(pass.bytes.length, window)).toBe(true);
        expect(pass.quality).toBeGreaterThanOrEqual(50);
      },
    ),
  ));

test('a smooth photo fills an ample target from one decode, at one size', async () => {
  const photo = await photoJpeg({
    width: 3200,
    height: 2400,
    grain: 0.02,
    quality: 98,
  });
  const { device, output, image } = await runOne(photo, { targetKB: 300 });
  expect(
    isWithin(output.length, limitOf({ mode: 'target', targetKB: 300 })),
  ).toBe(true);
  expect(image.width).toBeGreaterThan(1700);
  expect(device.calls.decode).toHaveLength(1);
  expect(new Set(device.calls.encode.map(({ width }) => width)).size).toBe(1);
  expect(await lookDifference(output, photo)).toBeLessThan(2);
});
