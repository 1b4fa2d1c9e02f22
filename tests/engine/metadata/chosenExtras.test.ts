import { execFileSync } from 'node:child_process';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import {
  carriedMetadata,
  keepOnlyPicture,
  padTo,
  withDensity,
  withExif,
} from '@/engine/metadata';
import { imageFormats } from '@/engine/picture';
import { privateTags, readTags } from '../../support/exiftool';
import { invented, taggedImage } from '../../support/taggedImages';
import * as c from './codedFixtures';
import * as f from './fixtures';

const fresh = async (format) => keepOnlyPicture(await f.plain(format));

test.each(['jpeg', 'png'])(
  'a %s states the chosen density and no other',
  async (format) => {
    const bare = await fresh(format);
    const image = withDensity(bare, 300);
    expect((await sharp(image).metadata()).density).toBe(300);
    expect(await c.foundIn(image, { dpi: 300 })).toBeNull();
    expect(await c.foundIn(image, { dpi: 301 })).toMatch(/density/);
    expect(await c.foundIn(image)).toMatch(/density/);
    expect(await c.foundIn(bare, { dpi: 300 })).toMatch(/density/);
  },
);

test("a padded JPEG's first kilobyte still tells its size", async () => {
  const bare = await fresh('jpeg');
  const { width, height } = await sharp(bare).metadata();
  const input = padTo(bare, 600_000).subarray(0, 1000);
  expect(
    execFileSync('exiftool', ['-m', '-s3', '-ImageSize', '-'], {
      input,
    }).toString(),
  ).toBe(`${width}x${height}\n`);
});

describe.each([
  ['jpeg', 3],
  ['png', 11],
  ['webp', 25],
])('a padded %s', (format, overshoot) => {
  test('reaches its length, and shows the same picture and no new tag', async () => {
    const bare = await fresh(format);
    expect(padTo(bare, bare.length)).toBe(bare);
    for (const added of [1, 4, 13, 999, 65_535, 65_536, 65_539, 200_001]) {
      const image = padTo(bare, bare.length + added);
      const over = image.length - bare.length - added;
      expect(over).toBeGreaterThanOrEqual(0);
      expect(over).toBeLessThanOrEqual(
        added > 30 ? Number(format === 'webp') : overshoot,
      );
      expect(
        (await f.shownPixels(image)).equals(await f.shownPixels(bare)),
      ).toBe(true);
      expect(await c.foundIn(image, { padded: true })).toBeNull();
      if (format === 'jpeg') expect(c.warningsOn(image)).toBe('');
    }
    expect(privateTags([padTo(bare, 50_000)])).toEqual([[]]);
  });

  test('fails the check unasked, or with any byte that is not zero', async () => {
    const bare = await fresh(format);
    const image = Buffer.from(padTo(bare, bare.length + 200));
    expect(await c.foundIn(image)).toMatch(/unknown block/);
    const start = image.lastIndexOf(Buffer.alloc(150));
    for (let at = start; at < start + 150; at++) {
      const marked = f.spliced(image, at, [1], 1);
      expect(await c.foundIn(marked, { padded: true })).toMatch(/not blank/);
    }
  });
});

test.each(imageFormats)(
  "a %s's Exif passes only from its own level down",
  async (format) => {
    const source = await taggedImage(format);
    const passes = [];
    for (const level of ['keepDate', 'off']) {
      const { exif } = await carriedMetadata(source, level);
      const dated = withExif(await fresh(format), exif, {
        width: 96,
        height: 64,
        orientation: 1,
        dpi: 200,
      });
      const image = padTo(withDensity(dated, 200), 30_000);
      expect(readTags([image])[0]['ExifIFD:DateTimeOriginal']).toBe(
        invented.date,
      );
      for (const privacy of ['full', 'keepDate', 'off']) {
        passes.push(
          !(await c.foundIn(image, { privacy, dpi: 200, padded: true })),
        );
      }
    }
    expect(passes).toEqual([false, true, true, false, false, true]);
  },
);
