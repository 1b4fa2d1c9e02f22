import { deflateSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import {
  describeMetadata,
  hasSpareBytes,
  leftBehind,
  readCapture,
  keepOnlyPicture,
} from '@/engine/metadata';
import { imageFormats } from '@/engine/picture';
import { invented, taggedImage, withTags } from '../../support/taggedImages';
import * as f from './fixtures';

const place = '23.4567° S, 45.6789° E';

const hasLocation = async (bytes) => (await readCapture(bytes)).hadGps;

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

test.each([
  [
    [
      '-UserComment=Åse at 12 Invented Lane',
      '-XPComment=привет',
      '-XPAuthor=Åse',
    ],
    { author: 'Åse', caption: '“Åse at 12 Invented Lane”, “привет”' },
  ],
  [['-Comment=hello', '-IPTC:Keywords=a'], { caption: '“hello”, keywords' }],
  [
    ['-IPTC:Sub-location=12 Invented Lane', '-XMP:State=Nowhereshire'],
    { location: '12 Invented Lane, Nowhereshire' },
  ],
  [
    ['-GPSDateStamp=2021:03:04', '-GPSAltitude=120', '-LensSerialNumber=77'],
    {
      location: 'An altitude of 120 m',
      camera: 'lens serial number 77',
      date: '4 March 2021, by the GPS clock',
    },
  ],
  [
    ['-ModifyDate=2020:02:29 01:02:03'],
    { date: 'Last changed 29 February 2020, 01:02' },
  ],
  [['-Make=A', '-DateTimeOriginal=2021:00:00 00:00:00'], { camera: 'A' }],
  [['-Make=A', '-DateTimeOriginal=2021:02:30 10:00:00'], { camera: 'A' }],
  [['-XMP:PersonInImage=Åse'], { caption: 'The names of people' }],
])('names what %j really is', async (tags, lines) => {
  expect(await linesOf(withTags(await f.plain('jpeg'), ...tags))).toEqual(
    lines,
  );
});

test('finds the thumbnail in content credentials', async () => {
  const manifest = f.segment(0xeb, 'JP\0\0jumbc2pa.thumbnail.claim.jpeg');
  expect(await linesOf(f.spliced(await f.plain('jpeg'), 2, manifest))).toEqual({
    preview: 'A thumbnail',
    other: 'Content credentials',
  });
});

test('finds text after the last block', async () => {
  const jpeg = await f.plain('jpeg');
  const planted = f.spliced(jpeg, jpeg.length - 2, f.secret);
  expect(await hasSpareBytes(jpeg, async () => {})).toBe(false);
  expect(await hasSpareBytes(planted, async () => {})).toBe(true);
});

test.each([
  [['-EXIF:CreateDate=2019:08:07 06:05:04'], '2019-08-07T06:05:04'],
  [['-XMP:DateCreated=2019:08:07 06:05-09:00'], '2019-08-07T06:05:00'],
  [['-XMP:DateCreated=1985:06:12'], '1985-06-12T00:00:00'],
  [['-EXIF:DateTimeOriginal=2019:08:07 24:05:04'], '2019-08-07T00:05:04'],
  [
    [
      '-EXIF:DateTimeOriginal=0000:00:00 00:00:00',
      '-XMP:CreateDate=2019:08:07 06:05:04Z',
    ],
    '2019-08-07T06:05:04',
  ],
  [['-EXIF:ModifyDate=2019:08:07 06:05:04'], null],
])('takes the capture time of %j', async (tags, takenAt) => {
  const bytes = withTags(await f.plain('jpeg'), ...tags);
  expect(await readCapture(bytes)).toEqual({ hadGps: false, takenAt });
});

test('calls removed only what the output does not tell', () => {
  const lines = (values) =>
    Object.entries(values).map(([kind, value]) => ({ kind, value }));
  expect(
    leftBehind(
      lines({
        location: `${place}, Nowhere`,
        date: '7 August 2019',
        caption: '“a, b”, keywords',
        preview: 'A thumbnail',
      }),
      lines({
        location: place,
        date: '7 August 2019, 00:00',
        caption: '“a, b”',
      }),
    ),
  ).toEqual(
    lines({ location: 'Nowhere', caption: 'Keywords', preview: 'A thumbnail' }),
  );
});
