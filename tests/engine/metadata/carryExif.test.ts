import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { keepOnlyPicture, portableExif, withExif } from '@/engine/metadata';
import { imageFormats } from '@/engine/picture';
import { scratchFolder } from '../../support/diskFiles';
import { readTags } from '../../support/exiftool';
import { invented, taggedImage, withTags } from '../../support/taggedImages';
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
    const output = withExif(clean, portableExif(await sourceOf(from)), picture);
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
    const exif = portableExif(source);
    expect(exif.length).toBeLessThan(300);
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

test('finds nothing to carry in a file without sound Exif', async () => {
  const jpeg = await f.plain('jpeg');
  expect(portableExif(jpeg)).toBeNull();
  expect(portableExif(keepOnlyPicture(jpeg, { orientation: 6 }))).toBeNull();
  expect(
    portableExif(f.spliced(jpeg, 2, f.segment(0xe1, 'Exif\0\0junk'))),
  ).toBeNull();
});
