import { deflateSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import {
  describeMetadata,
  hasLocation,
  keepOnlyPicture,
} from '@/engine/metadata';
import { imageFormats } from '@/engine/picture';
import { invented, taggedImage, withTags } from '../../support/taggedImages';
import * as f from './fixtures';

const place = '23.4567° S, 45.6789° E';

const linesOf = async (bytes) =>
  Object.fromEntries(
    (await describeMetadata(bytes)).map(({ kind, value }) => [kind, value]),
  );

describe.each(imageFormats)('%s', (format) => {
  const expected = {
    location: place,
    camera: 'Madeupcam MU-7',
    date: '7 August 2019, 06:05',
    author: invented.author,
  };

  test('reads Exif, and nothing once it is clean', async () => {
    const bytes = await taggedImage(format);
    expect(await hasLocation(bytes)).toBe(true);
    expect(await linesOf(bytes)).toEqual(expected);
    const clean = keepOnlyPicture(bytes, { orientation: 6 });
    expect(await hasLocation(clean)).toBe(false);
    expect(await describeMetadata(clean)).toEqual([]);
  });

  test.each(['', '-api Compact=Shorthand'])(
    'reads XMP alone %s',
    async (style) => {
      const bytes = withTags(
        await f.plain(format),
        ...style.split(' ').filter(Boolean),
        `-XMP:GPSLatitude=${invented.latitude}`,
        `-XMP:GPSLongitude=${invented.longitude}`,
        `-XMP-tiff:Make=${invented.make}`,
        `-XMP-tiff:Model=${invented.model}`,
        `-XMP:DateTimeOriginal=${invented.date}+13:00`,
        '-XMP:Creator=Åse & Bo',
      );
      expect(await hasLocation(bytes)).toBe(true);
      expect(await linesOf(bytes)).toMatchObject({
        ...expected,
        author: 'Åse & Bo',
      });
    },
  );

  test('takes zeroed coordinates for none', async () => {
    const bytes = withTags(
      await taggedImage(format),
      '-GPSLatitude=0',
      '-GPSLongitude=0',
    );
    expect(await hasLocation(bytes)).toBe(false);
    expect(await linesOf(bytes)).not.toHaveProperty('location');
  });
});

test("finds a location in a HEIC and in ImageMagick's PNG text", async () => {
  const exif = await f.bareExifOf(await taggedImage('jpeg'));
  const text = `\nexif\n${exif.length}\n${exif.toString('hex').replace(/.{72}/g, '$&\n')}\n`;
  const chunk = f.pngChunk(
    'zTXt',
    'Raw profile type exif\0\0',
    deflateSync(text),
  );
  expect(await hasLocation(f.heic(exif))).toBe(true);
  expect(await hasLocation(f.afterPngHeader(await f.plain('png'), chunk))).toBe(
    true,
  );
});

test('reads IPTC', async () => {
  const bytes = withTags(
    await f.plain('jpeg'),
    `-IPTC:By-line=${invented.author}`,
    '-IPTC:City=Nowhere',
  );
  expect(await linesOf(bytes)).toMatchObject({
    author: invented.author,
    location: 'Nowhere',
  });
});

test('tells what follows the picture', async () => {
  const jpeg = await f.plain('jpeg');
  const video =
    '\0\0\0\x10ftypmp42\0\0\0\0\xa9xyz\0\x12\x15\xc7-23.4567+045.6789/';
  expect(await linesOf(f.bytesOf(jpeg, video))).toEqual({
    location: place,
    video: "A motion photo's video clip",
  });
  expect(Object.keys(await linesOf(f.bytesOf(jpeg, jpeg)))).toEqual([
    'preview',
  ]);
  expect(await linesOf(f.bytesOf(jpeg, 'x'))).toEqual({
    other: "Data after the picture's end",
  });
});

test('keeps a value to one short line', async () => {
  const bytes = withTags(
    await f.plain('jpeg'),
    `-Artist=a\n\u202eb${'c'.repeat(500)}`,
  );
  expect((await linesOf(bytes)).author).toBe(`a b${'c'.repeat(117)}`);
});

test('never calls a file empty that the check would refuse', async () => {
  const png = f.afterPngHeader(
    await f.plain('png'),
    f.pngChunk('prVt', f.secret),
  );
  expect(Object.keys(await linesOf(png))).toEqual(['other']);
});
