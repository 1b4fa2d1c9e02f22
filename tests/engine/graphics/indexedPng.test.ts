import { inflateSync } from 'node:zlib';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { huffmanCode } from '@/engine/graphics/deflate/codes';
import { deflateRows } from '@/engine/graphics/deflate/deflateRows';
import { indexedPng } from '@/engine/graphics/indexedPng';
import { indexColours } from '@/engine/graphics/palette/indexColours';
import { surveyPalettes } from '@/engine/graphics/palette/surveyPalettes';
import { assertNothingPrivate } from '@/engine/metadata';
import { colourAt, photoLike } from '../../support/photos';
import '../../support/seed';
import { pixelsOf, textScreen } from './screens';

const byte = fc.integer({ min: 0, max: 255 });
const runs = (value, longest) =>
  fc
    .array(fc.tuple(value, fc.integer({ min: 1, max: longest })), {
      minLength: 1,
      maxLength: 400,
      size: 'max',
    })
    .map((pairs) => pairs.flatMap(([each, count]) => Array(count).fill(each)));

test('zlib inflates any rows to what they were', () =>
  fc.assert(
    fc.property(
      fc.oneof(runs(byte, 600), runs(fc.nat(3), 3), runs(byte, 1)),
      fc.integer({ min: 1, max: 40_000 }),
      fc.integer({ min: 1, max: 3 }),
      (values, stride, copies) => {
        const rows = Buffer.concat(Array(copies).fill(Buffer.from(values)));
        expect(inflateSync(deflateRows(rows, stride)).equals(rows)).toBe(true);
      },
    ),
    { numRuns: 60 },
  ));

test('noise that fills several blocks inflates whole', async () => {
  const photo = await photoLike({ width: 200, height: 200, grain: 1 });
  const rows = await photo.raw().toBuffer();
  expect(inflateSync(deflateRows(rows, 600)).equals(rows)).toBe(true);
});

test('the most lopsided counts still give a complete code within its limit', () => {
  const counts = Array.from({ length: 30 }, (_, at) => 2 ** at);
  const { lengths } = huffmanCode(counts, 15);
  expect(Math.max(...lengths)).toBeLessThanOrEqual(15);
  expect(lengths.reduce((sum, length) => sum + 2 ** -length, 0)).toBe(1);
});

test('up to 256 colours come back exactly, at any width, depth and opacity', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(1, 2, 3, 4, 5, 16, 17, 256).chain((count) =>
        fc.array(fc.tuple(byte, byte, byte, fc.integer({ min: 1, max: 255 })), {
          minLength: count,
          maxLength: count,
        }),
      ),
      fc.oneof(runs(byte, 2), runs(byte, 90)),
      fc.integer({ min: 1, max: 300 }),
      async (colours, places, width) => {
        const height = Math.ceil(places.length / width);
        const data = Uint8Array.from(
          Array.from(
            { length: width * height },
            (_, at) => colours[(places[at] ?? 0) % colours.length],
          ).flat(),
        );
        const picture = indexColours({ data, width, height }, 256);
        const png = indexedPng(picture, []);

        assertNothingPrivate(png);
        expect(picture.lossless).toBe(true);
        const read = await pixelsOf(sharp(png));
        expect(Buffer.from(read.data).equals(data)).toBe(true);
      },
    ),
    { numRuns: 40 },
  ));

test('four colours keep the background and the bar exactly', async () => {
  const picture = indexColours(await pixelsOf(textScreen()), 4);
  const png = indexedPng(picture, []);
  expect(picture).toMatchObject({ depth: 2, lossless: false });
  expect(await colourAt(png, 5, 5)).toEqual([0x22, 0x66, 0xcc, 255]);
  expect(await colourAt(png, 5, 500)).toEqual([250, 250, 250, 255]);
});

test('a sample foretells each size to within a seventh', async () => {
  const pixels = await pixelsOf(textScreen({ height: 3000 }));
  const { forecasts } = surveyPalettes(pixels);
  expect(forecasts.length).toBeGreaterThan(4);
  for (const { colours, bytes } of forecasts) {
    const { length } = indexColours(pixels, colours).data;
    expect(Math.abs(bytes / length - 1)).toBeLessThan(1 / 7);
  }
});
