import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { importPhoto } from '@/engine/intake/importPhoto';
import { describeMetadata } from '@/engine/metadata';
import { lookDifference, photoJpeg, photoLike } from '../../support/photos';
import { withTags } from '../../support/taggedImages';
import { testDevice } from '../../support/testDevice';
import * as c from '../metadata/codedFixtures';
import * as f from '../metadata/fixtures';

const size = { width: 320, height: 240 };
const photo = await photoJpeg(size);
const zeros = Buffer.alloc(40_000);
const video = f.bytesOf(
  f.be32(24),
  'ftypmp42',
  photo.subarray(2000, 4000).map((byte) => ~byte),
);
const endings = [[], zeros, video, f.samsungTrailer(f.secret)];

/** The item, and the app's copy where it was accepted. */
const take = async (...parts) => {
  const device = testDevice();
  const item = await importPhoto(
    device,
    'job',
    device.picked('a', f.bytesOf(...parts)),
  );
  const copy = item.facts && Buffer.from(await device.files.read(item.uri));
  return { ...item, copy };
};

const expectRefused = async (...parts) =>
  expect((await take(...parts)).error).toMatch(/cut off|damaged/);

describe.each(Object.entries(c.codings))('a JPEG, %s,', (_, options) => {
  const jpeg = c.recoded(photo, options);

  test('is whole without its end marker, whatever follows', async () => {
    for (const ending of endings) {
      const { copy, pictureBytes } = await take(jpeg.subarray(0, -2), ending);
      expect(copy.equals(f.bytesOf(jpeg, ending))).toBe(true);
      expect(pictureBytes).toBe(jpeg.length);
    }
  });

  test('is usable without its last few blocks, and comes out valid', async () => {
    for (const lost of [3, 4, 11, 40]) {
      for (const ending of [[], zeros, c.endMarker]) {
        const { copy } = await take(jpeg.subarray(0, -lost), ending);
        const clean = await c.cleanedOriginal(copy);
        expect(c.warningsOn(clean)).toBe('');
        expect(await c.foundIn(clean)).toBeNull();
        expect(await lookDifference(clean, jpeg)).toBeLessThan(0.5);
      }
    }
  });

  test('is refused when more is missing, whatever follows', async () => {
    const closings = [c.endMarker, f.bytesOf(zeros, c.endMarker), jpeg];
    for (const ending of [...endings, ...closings]) {
      await expectRefused(jpeg.subarray(0, jpeg.length * 0.45), ending);
    }
    await expectRefused(jpeg.subarray(0, jpeg.length * 0.9));
  });
});

test('a video that follows the last block is still reported', async () => {
  const { copy } = await take(photo.subarray(0, -2), video);
  expect(JSON.stringify(await describeMetadata(copy))).toMatch(/video/i);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a cut JPEG that was closed again is refused in orientation %i',
  (orientation) =>
    expectRefused(
      withTags(photo, `-Orientation=${orientation}`).subarray(
        0,
        -photo.length / 4,
      ),
      c.endMarker,
    ),
);

test.each(['p3', 'cmyk'])('and under a %s profile', async (profile) => {
  const jpeg = await sharp(photo).withIccProfile(profile).jpeg().toBuffer();
  expect((await take(jpeg)).error).toBeNull();
  await expectRefused(jpeg.subarray(0, -5000), c.endMarker);
});

test('a PNG is whole as long as all of its rows are there', async () => {
  const png = withTags(
    await (await photoLike(size)).png().toBuffer(),
    '-Author=Someone',
  );
  const cases = [
    ...endings.map((ending) => [png.subarray(0, -12), ending]),
    ...[1, 7, 14, 18, 20].map((lost) => [png.subarray(0, -lost)]),
  ];
  for (const parts of cases) {
    const { copy } = await take(...parts);
    expect(copy.includes('Someone')).toBe(true);
    expect((await f.shownPixels(copy)).equals(await f.shownPixels(png))).toBe(
      true,
    );
    expect(await c.foundIn(await c.cleanedOriginal(copy))).toBeNull();
  }
  await expectRefused(png.subarray(0, -100));
  await expectRefused(f.spliced(png, 5000, [png[5000] ^ 1], 1));
  await expectRefused(png.subarray(0, png.length / 2), zeros);
});
