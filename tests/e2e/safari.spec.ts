import { devices } from '@playwright/test';
import sharp from 'sharp';
import { privateTags } from '../support/exiftool';
import { assertSoundPdf, pdfPageSizes } from '../support/pdfReaders';
import { lookDifference, photoJpeg } from '../support/photos';
import { invented, taggedImage, withTags } from '../support/taggedImages';
import { onDisk, photosOnDisk, run, storedRecords } from './files';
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

test('a large turned photo in Display P3 lands in its window, and is reduced where wanted whole', async ({
  app,
}) => {
  const stored = await sharp(await photoJpeg())
    .resize(large)
    .withIccProfile('p3')
    .jpeg({ quality: 95 })
    .toBuffer();
  const photo = withTags(
    stored,
    `-EXIF:Make=${invented.make}`,
    '-Orientation#=6',
  );
  const files = [onDisk('a.jpg', photo)];
  const upright = await sharp(stored).rotate(90).toBuffer();

  const {
    saved: [small],
  } = await run(app, 'compress', files, { targetKB: 100 });
  expect(small.length).toBeGreaterThanOrEqual(92_160);
  expect(small.length).toBeLessThanOrEqual(100_000);
  expect(await lookDifference(small, upright)).toBeLessThan(5);
  expect(privateTags([small])).toEqual([[]]);

  const {
    saved: [whole],
  } = await run(app, 'compress', files, { quality: 40, resize: 'none' });
  const { width, height } = await sharp(whole).metadata();
  expect(width * height).toBeGreaterThan(16_000_000);
  expect(await lookDifference(whole, upright)).toBeLessThan(5);
});

test('fine stripes come out as an even grey, and a WebP as a JPEG', async ({
  app,
}) => {
  const raw = { width: 1500, height: 1000, channels: 1 } as const;
  const stripes = Buffer.alloc(raw.width * raw.height).map((_, at) =>
    at % 2 ? 255 : 0,
  );
  const photo = await sharp(stripes, { raw }).jpeg({ quality: 95 }).toBuffer();
  const webp = await sharp(await photoJpeg())
    .webp()
    .toBuffer();
  const files = [onDisk('a.jpg', photo), onDisk('b.webp', webp)];
  const { saved } = await run(app, 'compress', files, {
    resize: 'exact',
    width: 210,
    height: 140,
  });

  const [{ min, max }] = (await sharp(saved[0]).stats()).channels;
  expect(max - min).toBeLessThan(20);
  expect((await sharp(saved[1]).metadata()).format).toBe('jpeg');
  await expect(app.results.row(1)).toContainText('WebP');
});

test('Clean leaves nothing private in any format, WebP included', async ({
  app,
}) => {
  const formats = ['jpeg', 'png', 'webp'];
  const sources = await Promise.all(formats.map((one) => taggedImage(one)));
  const files = formats.map((one, at) => onDisk(`${one}.${one}`, sources[at]));
  const { saved } = await run(app, 'clean', files);

  expect(privateTags(saved)).toEqual([[], [], []]);
  for (const [at, bytes] of saved.entries()) {
    expect(await lookDifference(bytes, sources[at])).toBeLessThan(5);
  }
});

test('a PDF is made, and opens within the tap', async ({ app, context }) => {
  const { outputs } = await run(app, 'pdf', await photosOnDisk(2));
  assertSoundPdf(outputs[0]);
  expect(pdfPageSizes(outputs[0])).toHaveLength(2);

  const viewer = context.waitForEvent('page');
  await app.button('Open PDF').click();
  await (await viewer).waitForURL(/^blob:/, { waitUntil: 'commit' });
});

test.describe('on an iPhone', () => {
  test.use({ userAgent: devices['iPhone 15'].userAgent });

  test('several files are saved through one share sheet, and none by download', async ({
    app,
    page,
  }) => {
    const downloads = [];
    page.on('download', (download) => downloads.push(download));
    await page.evaluate(() => {
      window.sheets = [];
      const refusals = ['NotAllowedError', 'AbortError'];
      navigator.share = async ({ files }) => {
        window.sheets.push(files.map(({ name }) => name));
        if (refusals.length > 0) throw new DOMException('', refusals.shift());
      };
    });
    const save = async (count: number) => {
      await app.button('Save').click();
      await page.waitForFunction((n) => window.sheets.length === n, count);
      await expect(app.button('Save')).toBeEnabled();
      return (await storedRecords(page))[0].job.shared;
    };
    await app.setUp(await photosOnDisk(2));
    await app.process();

    expect(await save(1)).toBe(false);
    await expect(app.text(/nothing was saved/)).toBeVisible();
    expect(await save(2)).toBe(false);
    expect(await save(3)).toBe(true);
    expect(await page.evaluate(() => window.sheets[2])).toEqual([
      'photo 1_small.jpg',
      'photo 2_small.jpg',
    ]);
    expect(downloads).toEqual([]);
  });
});
