import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { assertNothingPrivate, keepOnlyPicture } from '@/engine/metadata';
import { imageFormats } from '@/engine/picture';
import { taggedImage, withTags } from '../../support/taggedImages';
import * as f from './fixtures';

const { secret } = f;

const verdictOn = (bytes) => f.failureOf(() => assertNothingPrivate(bytes));

const expectLeak = (bytes, found: string) => {
  expect(verdictOn(bytes)).toBe('leak');
  expect(() => assertNothingPrivate(bytes)).toThrow(found);
};

const clean = async (format) =>
  Buffer.from(
    keepOnlyPicture(withTags(await f.profiled(format), `-Artist=${secret}`), {
      orientation: 6,
    }),
  );

describe.each(imageFormats)('%s', (format) => {
  test('fails on Exif, a trailer and a profile with its labels', async () => {
    const bare = keepOnlyPicture(await f.plain(format));
    const labelled = await f.profiled(format);
    expect(verdictOn(bare)).toBeNull();
    expect(verdictOn(await taggedImage(format))).toBe('leak');
    expectLeak(f.bytesOf(bare, [0]), "after the picture's end");
    expectLeak(labelled, 'colour profile');
  });

  test('fails on every cut', async () => {
    const bytes = await clean(format);
    for (let length = 0; length < bytes.length; length += 7) {
      expect(verdictOn(bytes.subarray(0, length))).toBe('leak');
    }
  });
});

test('fails on other formats', async () => {
  expect(verdictOn(await f.plain('gif'))).toBe('leak');
  expect(verdictOn(f.heic(''))).toBe('leak');
});

test('names what a JPEG holds, wherever it is', async () => {
  const jpeg = await clean('jpeg');
  const exif = await f.bareExifOf(await taggedImage('jpeg'));
  const cases = [
    [f.segment(0xe1, 'Exif\0\0', exif), 'Exif'],
    [f.segment(0xe1, 'http://ns.adobe.com/xap/1.0/\0'), 'XMP'],
    [f.segment(0xe2, 'MPF\0'), 'hidden pictures'],
    [
      f.segment(0xe0, 'JFIF\0', [1, 1, 0, 0, 1, 0, 1, 1, 1, 9, 9, 9]),
      'thumbnail',
    ],
    [f.segment(0xed, 'Photoshop 3.0\0'), 'IPTC'],
    [f.segment(0xfe, secret), 'comment'],
    [f.segment(0xe7, secret), 'unknown block'],
  ];
  for (const [segment, found] of cases) {
    expectLeak(f.spliced(jpeg, 2, segment), found);
    expectLeak(f.spliced(jpeg, jpeg.length - 2, segment), found);
  }
});

test('no text fits anywhere in the header of a JPEG', async () => {
  const jpeg = await clean('jpeg');
  for (const marker of [0xe0, 0xe1, 0xe2, 0xdb, 0xc0, 0xc4, 0xda]) {
    expect(verdictOn(f.stuffed(jpeg, marker, secret))).toBe('leak');
  }
  for (let at = 0; at < f.indexOf(jpeg, '\xff\xda'); at++) {
    expect(verdictOn(f.spliced(jpeg, at, secret))).toBe('leak');
  }
});

test("only a profile's numbers and the orientation may differ", async () => {
  const jpeg = await clean('jpeg');
  const firstNumbers = f.indexOf(jpeg, 'XYZ \0\0\0\0', f.indexOf(jpeg, 'acsp'));
  for (let at = 0; at < firstNumbers; at++) {
    expect(
      verdictOn(f.spliced(jpeg, at, [jpeg[at] ^ 0x40], 1)),
      `byte ${at}`,
    ).toBe('leak');
  }
});

test('fails on PNG chunks that are unknown, overlong, repeated or idle', async () => {
  const png = keepOnlyPicture(await f.plain('png'));
  const gamma = f.pngChunk('gAMA', f.be32(45455));
  expect(verdictOn(f.afterPngHeader(png, gamma))).toBeNull();
  expect(verdictOn(f.afterPngHeader(png, gamma, gamma))).toBe('leak');
  const types = 'tEXt tIME eXIf prVt gAMA cHRM cICP PLTE tRNS iCCP acTL fdAT';
  for (const type of types.split(' ')) {
    expect(
      verdictOn(f.afterPngHeader(png, f.pngChunk(type, secret, '!'))),
      type,
    ).toBe('leak');
  }
  expectLeak(
    f.bytesOf(png.subarray(0, -12), f.pngChunk('IEND', secret)),
    'extra bytes',
  );
});

test("fails on text after a PNG's packed profile", async () => {
  const png = await clean('png');
  const at = f.indexOf(png, 'iCCP') - 4;
  const data = png.subarray(at + 8, at + 8 + png.readUInt32BE(at));
  const chunk = f.pngChunk('iCCP', data, secret);
  expectLeak(f.spliced(png, at, chunk, data.length + 12), 'colour profile');
});

test('fails on WebP chunks that are nested, overlong or repeated', async () => {
  const picture = (await f.plain('webp')).subarray(12);
  const header = (...more) =>
    f.riffChunk('VP8X', [0, 0, 0, 0, 95, 0, 0, 63, 0, 0], ...more);
  expect(verdictOn(f.webpOf(header(), picture))).toBeNull();
  expectLeak(f.webpOf(header(secret), picture), 'extra bytes');
  expectLeak(f.webpOf(header(), picture, picture), 'draw nothing');
  expectLeak(f.webpOf(header(), picture, f.riffChunk('XMP ', secret)), 'XMP');
  expectLeak(
    await f.animatedWebp(f.riffChunk('note', secret)),
    'unknown block',
  );
});

test('the check shares only the decoders with the filter', () => {
  const folder = 'src/engine/metadata/check';
  const imports = readdirSync(folder).flatMap(
    (file) =>
      readFileSync(`${folder}/${file}`, 'utf8').match(/'\.\.\/[^']+'/g) ?? [],
  );
  expect(new Set(imports)).toEqual(
    new Set([
      "'../../failure'",
      "'../../model/privacy'",
      "'../../pacer'",
      "'../../picture'",
      "'../bytes'",
      ...['checksum', 'jpegWalk', 'layer', 'measureZlib', 'unstuff'].map(
        (name) => `'../coding/${name}'`,
      ),
      "'../inflate'",
      "'../steps'",
    ]),
  );
});
