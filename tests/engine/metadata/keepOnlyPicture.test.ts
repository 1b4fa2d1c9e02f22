import { deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import {
  assertNothingPrivate,
  describeKept,
  inspectImage,
  keepOnlyPicture,
} from '@/engine/metadata';
import { imageFormats } from '@/engine/picture';
import { privateTags, readTags } from '../../support/exiftool';
import {
  paintedPicture,
  taggedImage,
  withTags,
} from '../../support/taggedImages';
import * as f from './fixtures';

const { secret } = f;

const keptParts = async (bytes) => (await describeKept(bytes)).parts;

const cleaned = async (source, options?) => {
  const before = Buffer.from(source);
  const clean = Buffer.from(keepOnlyPicture(source, options));
  expect(before.equals(source)).toBe(true);
  expect(clean.includes(secret)).toBe(false);
  expect(privateTags([clean])).toEqual([[]]);
  assertNothingPrivate(clean);
  expect(clean.equals(keepOnlyPicture(clean, options))).toBe(true);
  return clean;
};

const expectSamePicture = async (source, reference = source) => {
  const clean = await cleaned(source);
  const [was, is] = await Promise.all([reference, clean].map(f.shownPixels));
  expect(is.equals(was)).toBe(true);
  return clean;
};

describe.each(imageFormats)('%s', (format) => {
  test('loses Exif, XMP and a trailer', async () => {
    const tagged = withTags(
      await taggedImage(format),
      `-XMP:Creator=${secret}`,
    );
    expect(privateTags([tagged])[0]).toEqual(
      expect.arrayContaining([
        'GPS:GPSLatitude',
        'IFD0:Make',
        'XMP-dc:Creator',
      ]),
    );
    const clean = await expectSamePicture(f.bytesOf(tagged, secret));
    expect(await keptParts(clean)).toEqual([]);
  });

  test('keeps only an orientation that is asked for', async () => {
    const source = await taggedImage(format, { orientation: 3 });
    const turned = await cleaned(source, { orientation: 6 });
    expect((await sharp(turned).metadata()).orientation).toBe(6);
    expect(await keptParts(turned)).toEqual(['orientation']);
    expect(
      (await sharp(await cleaned(source)).metadata()).exif,
    ).toBeUndefined();
  });

  test('keeps the colours of a wide profile, and not its labels', async () => {
    const source = await f.profiled(format);
    expect(privateTags([source])[0]).toContain(
      'ICC_Profile:ProfileDescription',
    );
    expect(await keptParts(await expectSamePicture(source))).toEqual([
      'profile',
    ]);
  });

  test('drops an sRGB profile', async () => {
    const clean = await cleaned(await f.profiled(format, 'srgb'));
    expect((await sharp(clean).metadata()).icc).toBeUndefined();
  });
});

describe('JPEG', () => {
  test('judges a profile by its numbers, not its name', async () => {
    const source = await f.profiled('jpeg', 'srgb');
    const icc = f.indexOf(source, 'acsp') - 36;
    const red = icc + source.readUInt32BE(f.indexOf(source, 'rXYZ') + 4);
    source[red + 10] += 16;
    expect(await keptParts(await expectSamePicture(source))).toEqual([
      'profile',
    ]);
  });

  test('keeps a CMYK profile that spans segments', async () => {
    const source = await f.profiled('jpeg', 'cmyk');
    const clean = await expectSamePicture(source);
    expect(clean.length).toBeGreaterThan(0x10000);
    expect(await keptParts(clean)).toEqual(['profile']);
  });

  test('keeps what tells the decoder its channels', async () => {
    const jpeg = await f.plain('jpeg', { chromaSubsampling: '4:4:4' });
    const jfif = f.segment(0xe0, 'JFIF\0', [1, 2, 1, 0, 72, 0, 72, 0, 0]);
    const adobe = f.segment(0xee, 'Adobe', [0, 101, 128, 0, 0, 0, 0], secret);
    const named = Buffer.from(jpeg);
    for (const [index, id] of [...f.bytesOf('RGB')].entries()) {
      named[f.indexOf(jpeg, '\xff\xc0') + 10 + 3 * index] = id;
      named[f.indexOf(jpeg, '\xff\xda') + 5 + 2 * index] = id;
    }
    for (const base of [jpeg, named]) {
      for (const hints of [[], [jfif], [adobe], [jfif, adobe]]) {
        const comment = f.segment(0xfe, secret);
        await expectSamePicture(
          f.spliced(base, 2, f.bytesOf(...hints, comment)),
        );
      }
    }
  });

  test('loses what hides between layers, in padding and after tables', async () => {
    const jpeg = await f.plain('jpeg', { progressive: true });
    const lastLayer = jpeg.lastIndexOf('\xff\xda', undefined, 'latin1');
    const hideouts = [
      f.spliced(jpeg, lastLayer, f.segment(0xfe, secret)),
      f.spliced(jpeg, jpeg.length - 2, f.segment(0xe9, secret)),
      f.spliced(jpeg, f.indexOf(jpeg, '\xff\xc2'), `${secret}\0\xff\xff`),
      f.spliced(jpeg, 2, f.segment(0xe1, 'Exif\0\0II*\0\xff\xff', secret)),
      f.spliced(
        jpeg,
        2,
        f.segment(0xe0, 'JFIF\0', [1, 1, 0, 0, 1, 0, 1, 2, 3], secret),
      ),
      ...[0xdb, 0xc4, 0xc2, 0xda].map((marker) =>
        f.stuffed(jpeg, marker, secret),
      ),
    ];
    for (const source of hideouts) await expectSamePicture(source, jpeg);
  });

  test('gets a JFIF header in place of its Exif, but never grows for one', async () => {
    const bare = await f.plain('jpeg');
    expect(bare.equals(keepOnlyPicture(bare))).toBe(true);
    const clean = await cleaned(await taggedImage('jpeg'));
    expect(clean.toString('latin1', 6, 10)).toBe('JFIF');
  });
});

describe('PNG', () => {
  const gamma = f.pngChunk('gAMA', f.be32(100000));

  test('keeps a palette, a colour key and 16 bits', async () => {
    const key = f.pngChunk('tRNS', [0, 0, 0, 0, 0, 220]);
    await expectSamePicture(
      await f.plain('png', { palette: true }, { alpha: true }),
    );
    await expectSamePicture(f.afterPngHeader(await f.plain('png'), key));
    await expectSamePicture(
      await paintedPicture().toColourspace('rgb16').png().toBuffer(),
    );
  });

  test('loses private chunks, a suggested palette and overlong settings', async () => {
    const png = await f.plain('png');
    const chunks = ['prVt', 'PLTE', 'gAMA', 'tRNS', 'cICP', 'fdAT'].map(
      (type) => f.pngChunk(type, secret, '!'),
    );
    const source = f.bytesOf(
      f.afterPngHeader(png, ...chunks).subarray(0, -12),
      f.pngChunk('IEND', secret),
    );
    await expectSamePicture(source, png);
  });

  test('keeps gamma only where nothing overrode it', async () => {
    const { icc } = await sharp(await f.profiled('png', 'srgb')).metadata();
    const png = await f.plain('png');
    const outputs = [
      [],
      f.pngChunk('sRGB', [0]),
      f.pngChunk('iCCP', secret, '\0\0', deflateSync(icc)),
    ].map((chunk) => keepOnlyPicture(f.afterPngHeader(png, chunk, gamma)));
    expect(readTags(outputs).map((tags) => tags['PNG:Gamma'])).toEqual([
      1,
      undefined,
      undefined,
    ]);
  });

  test('keeps animation and code points as they are', async () => {
    const png = f.afterPngHeader(
      await f.animatedPng(),
      f.pngChunk('cICP', [12, 13, 0, 1]),
    );
    const clean = keepOnlyPicture(
      f.afterPngHeader(png, f.pngChunk('tEXt', 'a\0', secret)),
    );
    assertNothingPrivate(clean);
    expect(png.equals(clean)).toBe(true);
    expect(await keptParts(clean)).toEqual(['profile', 'animation']);
  });

  test('drops a profile that inflates without end', async () => {
    const png = await f.plain('png');
    const bomb = f.pngChunk(
      'iCCP',
      'a\0\0',
      deflateSync(Buffer.alloc(50_000_000)),
    );
    await expectSamePicture(f.afterPngHeader(png, bomb), png);
  });
});

describe('WebP', () => {
  test.each([false, true])(
    'keeps transparency (lossless: %s)',
    async (lossless) => {
      const webp = await f.plain('webp', { lossless }, { alpha: true });
      expect((await expectSamePicture(webp)).length).toBe(webp.length);
      const clean = await expectSamePicture(
        withTags(webp, `-Artist=${secret}`),
      );
      expect(inspectImage(clean).hasAlpha).toBe(true);
    },
  );

  test('loses a chunk inside a frame', async () => {
    const clean = await expectSamePicture(
      await f.animatedWebp(f.riffChunk('note', secret)),
    );
    expect(await keptParts(clean)).toEqual(['animation']);
  });

  test('copes with padding that was left out', async () => {
    const webp = await f.plain('webp');
    const odd = f.riffChunk('XMP ', secret).subarray(0, -1);
    const header = f.riffChunk('VP8X', [4, 0, 0, 0, 95, 0, 0, 63, 0, 0]);
    await expectSamePicture(f.webpOf(header, odd, webp.subarray(12)), webp);
    await expectSamePicture(
      f.webpOf(header, webp.subarray(12), odd).subarray(0, -1),
      webp,
    );
  });
});
