import { describe, expect, test } from 'vitest';
import { inspectImage, sniffFormat } from '@/engine/metadata';
import { imageFormats } from '@/engine/picture';
import { paintedPicture, taggedImage } from '../../support/taggedImages';
import * as f from './fixtures';

const refusalOf = (bytes) => f.failureOf(() => inspectImage(bytes));

describe.each(imageFormats)('%s', (format) => {
  test('gives the upright size', async () => {
    const bytes = await taggedImage(format, { orientation: 6 });
    expect(sniffFormat(bytes.subarray(0, 64))).toBe(format);
    expect(inspectImage(bytes)).toEqual({
      format,
      width: 64,
      height: 96,
      orientation: 6,
      hasAlpha: false,
      animated: false,
      lossless: format === 'png',
      colour: 'srgb',
    });
  });

  test('tells a wide profile from sRGB', async () => {
    expect(inspectImage(await f.profiled(format)).colour).toBe('profiled');
    expect(inspectImage(await f.profiled(format, 'srgb')).colour).toBe('srgb');
  });

  test('refuses every cut', async () => {
    const bytes = await f.plain(format, {}, { width: 24, height: 24 });
    // A WebP's last byte may be only padding.
    for (let length = 12; length < bytes.length - 1; length++) {
      expect(refusalOf(bytes.subarray(0, length))).toBe('truncated');
    }
  });

  test('accepts a trailer', async () => {
    expect(refusalOf(f.bytesOf(await f.plain(format), f.secret))).toBeNull();
  });
});

test('knows transparency, animation, lossless coding and CMYK', async () => {
  const alpha = { alpha: true };
  const cmyk = paintedPicture().toColourspace('cmyk').jpeg();
  const cases = [
    [f.plain('png', {}, alpha), { hasAlpha: true }],
    [f.plain('png', { palette: true }, alpha), { hasAlpha: true }],
    [f.plain('webp', {}, alpha), { hasAlpha: true, lossless: false }],
    [
      f.plain('webp', { lossless: true }, alpha),
      { hasAlpha: true, lossless: true },
    ],
    [f.animatedWebp(), { animated: true, width: 96, height: 64 }],
    [f.animatedPng(), { animated: true }],
    [cmyk.toBuffer(), { colour: 'cmyk' }],
  ];
  for (const [bytes, facts] of cases) {
    expect(inspectImage(await bytes)).toMatchObject(facts);
  }
});

test('names what it does not support', async () => {
  expect(refusalOf(new Uint8Array())).toBe('empty');
  expect(refusalOf(f.bytesOf('Dear reader'))).toBe('unsupported');
  for (const format of ['gif', 'avif', 'tiff']) {
    const bytes = await f.plain(format);
    expect(sniffFormat(bytes)).toBeNull();
    expect(() => inspectImage(bytes)).toThrow(format.toUpperCase());
  }
});

test('refuses a PNG whose pixel data has changed', async () => {
  const png = await f.plain('png');
  png[f.indexOf(png, 'IDAT') + 100] ^= 1;
  expect(refusalOf(png)).toBe('corrupt');
});

test('reads a HEIC by its own rotation and mirroring, and refuses a cut one', () => {
  expect(inspectImage(f.heic('', ['irot', 3]))).toMatchObject({
    format: 'heic',
    width: 30,
    height: 40,
    orientation: 6,
  });
  expect(inspectImage(f.heic('', ['imir', 1])).orientation).toBe(2);
  expect(refusalOf(f.heic('').subarray(0, -1))).toBe('truncated');
});

describe('a cut-off JPEG', () => {
  const end = [0xff, 0xd9];

  test("does not pass on a thumbnail's or a trailer's end marker", async () => {
    const jpeg = await f.plain('jpeg');
    const cut = jpeg.subarray(0, -200);
    const thumbnail = f.segment(0xe1, 'Exif\0\0', jpeg);
    expect(refusalOf(f.spliced(cut, 2, thumbnail))).toBe('truncated');
    expect(refusalOf(f.bytesOf(cut, jpeg))).toBe('truncated');
    expect(refusalOf(f.bytesOf(cut, f.samsungTrailer(f.secret)))).toBe(
      'truncated',
    );
  });

  test('is known by its missing restart markers', async () => {
    const jpeg = await f.restartJpeg();
    const cut = jpeg.subarray(0, f.indexOf(jpeg, '\xff\xd2'));
    expect(refusalOf(jpeg)).toBeNull();
    expect(refusalOf(f.bytesOf(cut, end))).toBe('truncated');
  });
});
