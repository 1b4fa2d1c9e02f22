import sharp from 'sharp';
import { privateTags } from '../support/exiftool';
import { lookDifference, photoJpeg } from '../support/photos';
import { invented, taggedImage, withTags } from '../support/taggedImages';
import { onDisk, run } from './files';
import { expect, test as base } from './fixtures';
import { likeSafari } from './likeSafari';

const test = base.extend({
  context: async ({ context }, provide) => {
    await likeSafari(context);
    await provide(context);
  },
});

// Past the 16.7 megapixels that a canvas holds.
const large = { width: 4800, height: 3600 };

test('a large turned photo in Display P3 lands in its window, upright and clean', async ({
  app,
}) => {
  const stored = await sharp(await photoJpeg({ width: 2400, height: 1800 }))
    .resize(large)
    .withIccProfile('p3')
    .toBuffer();
  const photo = withTags(
    stored,
    `-EXIF:Make=${invented.make}`,
    '-Orientation#=6',
  );
  const { saved } = await run(app, 'compress', [onDisk('a.jpg', photo)], {
    mode: 'target',
    targetKB: 100,
  });

  expect(saved[0].length).toBeGreaterThanOrEqual(92_160);
  expect(saved[0].length).toBeLessThanOrEqual(100_000);
  const upright = await sharp(stored).rotate(90).toBuffer();
  expect(await lookDifference(saved[0], upright)).toBeLessThan(5);
  expect(privateTags(saved)).toEqual([[]]);
});

test('fine stripes come out as an even grey', async ({ app }) => {
  const raw = { width: 1500, height: 1000, channels: 1 } as const;
  const stripes = Buffer.alloc(raw.width * raw.height).map((_, at) =>
    at % 2 ? 255 : 0,
  );
  const photo = await sharp(stripes, { raw }).jpeg({ quality: 95 }).toBuffer();
  const { saved } = await run(app, 'compress', [onDisk('a.jpg', photo)], {
    resize: 'exact',
    width: 210,
    height: 140,
  });

  const [{ min, max }] = (await sharp(saved[0]).stats()).channels;
  expect(max - min).toBeLessThan(20);
});
