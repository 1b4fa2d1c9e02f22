import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import {
  carriedMetadata,
  describeKept,
  keepOnlyPicture,
  padTo,
  withDensity,
  withExif,
} from '@/engine/metadata';
import { imageFormats } from '@/engine/picture';
import { scratchFolder } from '../../support/diskFiles';
import { privateTags, readTags } from '../../support/exiftool';
import { invented, taggedImage, withTags } from '../../support/taggedImages';
import { foundIn } from './codedFixtures';
import * as f from './fixtures';

const picture = { width: 96, height: 64, orientation: 1 } as const;

const sourceOf = async (format) => {
  const large = { width: 120, height: 200, orientation: 6 };
  return format === 'heic'
    ? f.heic(await f.bareExifOf(await taggedImage('jpeg', large)))
    : taggedImage(format, large);
};

describe.each([...imageFormats, 'heic'])('from %s', (from) => {
  test.each(imageFormats)('into %s', async (format) => {
    const clean = keepOnlyPicture(await f.profiled(format), { orientation: 3 });
    const { exif, kinds } = await carriedMetadata(await sourceOf(from), 'off');
    const output = withExif(clean, exif, picture);
    expect(kinds).toEqual(['location', 'camera', 'date', 'author']);
    expect(
      readTags([output], '-validate', '-warning', '-all')[0],
    ).toMatchObject({
      'ExifTool:Validate': '0 0 0',
      'IFD0:Make': invented.make,
      'IFD0:Orientation': 1,
      'ExifIFD:DateTimeOriginal': invented.date,
      'ExifIFD:ExifImageWidth': 96,
      'ExifIFD:ExifImageHeight': 64,
      'Composite:GPSLatitude': expect.closeTo(invented.latitude, 5),
      'Composite:GPSLongitude': expect.closeTo(invented.longitude, 5),
    });
    expect(
      (await f.shownPixels(output)).equals(await f.shownPixels(clean)),
    ).toBe(true);
  });
});

test.each(['II', 'MM'])(
  'leaves a thumbnail and bulk behind (%s)',
  async (order) => {
    const thumbnail = path.join(scratchFolder(), 'thumbnail.jpg');
    writeFileSync(thumbnail, await f.plain('jpeg'));
    const source = withTags(
      await f.plain('jpeg'),
      `-ExifByteOrder=${order}`,
      `-ThumbnailImage<=${thumbnail}`,
      `-ImageDescription=${'words '.repeat(9000)}`,
      `-DateTimeOriginal=${invented.date}`,
    );
    const { exif } = await carriedMetadata(source, 'off');
    expect(exif.length).toBeLessThan(400);
    const clean = keepOnlyPicture(source);
    const [before, after] = readTags([
      source,
      withExif(clean, exif, { ...picture, orientation: 8 }),
    ]);
    expect(before).toHaveProperty(['IFD1:ThumbnailImage']);
    expect(after).not.toHaveProperty(['IFD1:ThumbnailImage']);
    expect(after).toMatchObject({
      'IFD0:Orientation': 8,
      'ExifIFD:DateTimeOriginal': invented.date,
    });
  },
);

test.each(['off', 'keepDate'])(
  'finds nothing to carry at %s without sound Exif',
  async (privacy) => {
    const jpeg = await f.plain('jpeg');
    for (const source of [
      jpeg,
      keepOnlyPicture(jpeg, { orientation: 6 }),
      f.spliced(jpeg, 2, f.segment(0xe1, 'Exif\0\0junk')),
      withTags(jpeg, '-EXIF:DateTimeOriginal=2021:00:00 00:00:00'),
    ]) {
      expect(await carriedMetadata(source, privacy)).toBeNull();
    }
  },
);

const inXmp = [
  `-XMP:GPSLatitude=${invented.latitude}`,
  `-XMP:GPSLongitude=${invented.longitude}`,
  `-XMP:DateTimeOriginal=${invented.date}+13:00`,
];

test.each([
  [[]],
  [['-ExifByteOrder=II', '-EXIF:Software=Editor']],
  [
    [
      '-EXIF:GPSLatitude=0',
      '-EXIF:GPSLongitude=0',
      '-EXIF:DateTimeOriginal=0000:00:00 00:00:00',
    ],
  ],
])(
  'carries the place and date that only XMP has, beside %j',
  async (others) => {
    const source = withTags(await f.plain('jpeg'), ...inXmp, ...others);
    const { exif, kinds } = await carriedMetadata(source, 'off');
    expect(kinds).toEqual(expect.arrayContaining(['location', 'date']));
    const output = withExif(keepOnlyPicture(source), exif, picture);
    expect(readTags([output], '-validate', '-all')[0]).toMatchObject({
      'ExifTool:Validate': '0 0 0',
      'ExifIFD:DateTimeOriginal': invented.date,
      'Composite:GPSLatitude': expect.closeTo(invented.latitude, 6),
      'Composite:GPSLongitude': expect.closeTo(invented.longitude, 6),
    });
  },
);

test('never contradicts a chosen density', async () => {
  const { exif } = await carriedMetadata(await sourceOf('jpeg'), 'off');
  const clean = withDensity(keepOnlyPicture(await f.plain('jpeg')), 300);
  const output = withExif(clean, exif, { ...picture, dpi: 300 });
  expect(readTags([output])[0]).toMatchObject({
    'JFIF:XResolution': 300,
    'IFD0:XResolution': 300,
  });
});

describe.each(imageFormats)('the date taken alone, in a %s', (format) => {
  const dated = async (source, orientation = 1) => {
    const { exif } = await carriedMetadata(source, 'keepDate');
    const clean = keepOnlyPicture(await f.plain(format));
    return withExif(clean, exif, { ...picture, orientation });
  };

  test.each([1, 6])(
    'passes only at its level, with orientation %i',
    async (orientation) => {
      const zoned = withTags(
        await sourceOf(format),
        '-OffsetTimeOriginal=+13:00',
        '-SubSecTimeOriginal=123',
      );
      for (const source of [zoned, withTags(await f.plain(format), ...inXmp)]) {
        const output = await dated(source, orientation);
        expect(privateTags([output])).toEqual([['ExifIFD:DateTimeOriginal']]);
        const [tags] = readTags([output], '-validate', '-all');
        expect(tags['ExifTool:Validate']).toBe('0 0 0');
        expect(tags['ExifIFD:OffsetTimeOriginal']).toBe('+00:00');
        expect(tags['ExifIFD:DateTimeOriginal']).toBe(invented.date);
        expect(tags['IFD0:Orientation'] ?? 1).toBe(orientation);
        expect(await foundIn(output, { privacy: 'keepDate' })).toBeNull();
        expect(await foundIn(output, { privacy: 'full' })).toMatch('Exif');
      }
    },
  );

  test("fails the check with a size that is not the picture's", async () => {
    const { exif } = await carriedMetadata(await sourceOf('jpeg'), 'keepDate');
    const clean = keepOnlyPicture(await f.plain(format));
    const output = withExif(clean, exif, { ...picture, height: 65 });
    expect(await foundIn(output, { privacy: 'keepDate' })).toMatch('Exif');
  });

  test('is told from the saved file, with its density and padding', async () => {
    const output = padTo(
      withDensity(await dated(await sourceOf('jpeg')), 300),
      50_000,
    );
    expect(await describeKept(output)).toEqual({
      parts: format === 'webp' ? ['padding'] : ['density', 'padding'],
      carried: [{ kind: 'date', value: '7 August 2019, 06:05' }],
    });
    expect(await describeKept(keepOnlyPicture(output))).toEqual({
      parts: [],
      carried: [],
    });
  });
});
