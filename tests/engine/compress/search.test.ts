import {
  assert,
  asyncProperty,
  constantFrom,
  double,
  integer,
} from 'fast-check';
import { expect, test } from 'vitest';
import { fitByAuto } from '@/engine/compress/fitByAuto';
import { fitBySteps } from '@/engine/compress/fitBySteps';
import { isWithin, limitOf } from '@/engine/compress/window';
import { boundSize, scaleSize } from '@/engine/picture';

// Relative size by quality, in the shapes of different encoders.
const curves = {
  libjpeg: (q) => (q < 50 ? 50 / q : (100 - q) / 50) ** -0.6,
  ios: (q) => 0.45 + 4.5 / (1 + Math.exp((62 - q) / 13)),
  webp: (q) => 0.35 + q / 110 + Math.exp((q - 88) / 8),
  linear: (q) => q / 50,
};
const picture = { width: 4000, height: 3000 };

const encoder = (curve, weight, power = 0.85) => {
  const passes = [];
  const bytesAt = (size, quality) =>
    Math.round(
      300 + weight * (size.width * size.height) ** power * curve(quality),
    );
  const encode = async (size, quality) => {
    passes.push({ size, quality });
    return { bytes: { length: bytesAt(size, quality) }, size, quality };
  };
  return { passes, bytesAt, encode, hasQuality: true };
};

const anyCurve = constantFrom(...Object.values(curves));
const between = (min, max) => double({ min, max, noNaN: true });

test('the window passes however a portal counts a KB', () => {
  expect(limitOf({ mode: 'target', targetKB: 100, minKB: 20 })).toEqual({
    atLeast: 20_480,
    min: 92_160,
    max: 100_000,
  });
});

test('at one size, lands in the window within 8 passes whenever a quality does', () =>
  assert(
    asyncProperty(
      anyCurve,
      between(0.1, 3),
      integer({ min: 10, max: 10_000 }),
      async (curve, weight, targetKB) => {
        const target = {
          ...encoder(curve, weight),
          window: limitOf({ mode: 'target', targetKB }),
        };
        const { bytes } = await fitBySteps(target, picture, 0);
        const sizes = Array.from({ length: 86 }, (_, step) =>
          target.bytesAt(picture, 10 + step),
        );
        const fitting = sizes.filter((size) => size <= target.window.max);
        expect(target.passes.length).toBeLessThanOrEqual(8);
        if (sizes.some((size) => isWithin(size, target.window))) {
          expect(isWithin(bytes.length, target.window)).toBe(true);
        } else {
          expect(bytes.length).toBe(fitting.at(-1) ?? sizes[0]);
        }
      },
    ),
    { numRuns: 2000 },
  ));

test('stops at the first step of 0.85 where quality 10 fits, or keeps the fifth, whatever the guess', () =>
  assert(
    asyncProperty(
      anyCurve,
      between(0.1, 3),
      between(0.8, 1),
      integer({ min: 10, max: 2000 }),
      integer({ min: 50, max: 5000 }),
      async (curve, weight, power, targetKB, affordable) => {
        const window = limitOf({ mode: 'target', targetKB });
        const target = { ...encoder(curve, weight, power), window };
        const steps = [0, 1, 2, 3, 4, 5].map((step) =>
          scaleSize(picture, 0.85 ** step),
        );
        const fitting = steps.find(
          (size) => target.bytesAt(size, 10) <= window.max,
        );
        expect(await fitBySteps(target, picture, 5, affordable)).toMatchObject(
          fitting ? { size: fitting } : { size: steps[5], quality: 10 },
        );
      },
    ),
    { numRuns: 1000 },
  ));

test('a limit far below the picture is met without a pass at full size', async () => {
  const window = limitOf({ mode: 'target', targetKB: 150 });
  const target = { ...encoder(curves.libjpeg, 1), window };
  const { size } = await fitBySteps(target, picture, 5, 1200);
  expect(size).toEqual(scaleSize(picture, 0.85 ** 4));
  expect(target.passes.map((pass) => pass.size)).not.toContainEqual(picture);
});

test('Auto lands in the window at quality 50 or more, from any first guess', () =>
  assert(
    asyncProperty(
      anyCurve,
      between(0.5, 3),
      between(0.8, 1),
      integer({ min: 10, max: 200 }),
      integer({ min: 100, max: 4000 }),
      async (curve, weight, power, targetKB, guessed) => {
        const window = limitOf({ mode: 'target', targetKB });
        const target = { ...encoder(curve, weight, power), window };
        const guess = boundSize(picture, guessed);
        const best = await fitByAuto(target, {
          guess,
          largest: picture,
          picture,
        });
        expect(isWithin(best.bytes.length, window)).toBe(true);
        expect(best.quality).toBeGreaterThanOrEqual(50);
        expect(target.passes.length).toBeLessThanOrEqual(6);
      },
    ),
    { numRuns: 1000 },
  ));

test('Auto finishes with the dimensions where a step of quality jumps over the window', () =>
  assert(
    asyncProperty(
      integer({ min: 51, max: 94 }),
      between(0.6, 0.91),
      async (jumpAt, fullness) => {
        const curve = (quality) => (quality < jumpAt ? 1 : 1.8) + quality / 1e4;
        const target = encoder(curve, 1);
        const below = target.bytesAt(picture, jumpAt - 1);
        const window = limitOf({
          mode: 'target',
          targetKB: below / fullness / 1000,
        });
        const best = await fitByAuto(
          { ...target, window },
          { guess: picture, largest: picture, picture },
        );
        expect(isWithin(best.bytes.length, window)).toBe(true);
      },
    ),
  ));
