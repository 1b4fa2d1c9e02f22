import path from 'node:path';
import sharp from 'sharp';
import { privateTags, readTags } from '../support/exiftool';
import { lookDifference } from '../support/photos';
import { invented, taggedImage } from '../support/taggedImages';
import { onDisk, run, storedRecords } from './files';
import { expect, test } from './fixtures';

const tagged = (orientation = 6) =>
  Promise.all(
    ['jpeg', 'png', 'webp'].map(async (format) =>
      onDisk(
        `PXL_20240131_101500123.${format}`,
        await taggedImage(format, { width: 600, height: 400, orientation }),
      ),
    ),
  );

test('check 4: Clean only leaves no GPS, make or date, and the picture upright', async ({
  app,
}) => {
  const files = await tagged();
  const { saved, items, outputs } = await run(app, 'clean', files);
  expect(items).toMatchObject(
    Array(3).fill({ hadGps: true, metaStripped: true }),
  );
  expect(privateTags(saved)).toEqual([[], [], []]);
  for (const output of saved) {
    expect(await lookDifference(output, files[0])).toBeLessThan(3);
  }
  expect(outputs.map((file) => path.basename(file)).join()).not.toMatch(
    /\d{4}/,
  );
});

test('the sheet says what was found, which history never holds', async ({
  app,
}) => {
  await run(app, 'clean', (await tagged()).slice(0, 1), { keepPixels: true });
  await app.button(/^Details of/).click();
  const sheet = app.page.getByRole('dialog');
  for (const words of [
    'read back and checked',
    '23.45',
    invented.make,
    invented.author,
    'Orientation',
  ]) {
    await expect(sheet).toContainText(words);
  }
  expect(JSON.stringify(await storedRecords(app.page))).not.toMatch(
    new RegExp(`${invented.make}|${invented.author}|23\\.45`),
  );
});

test('privacy cannot be turned off in Clean Metadata', async ({ app }) => {
  await app.button('App settings').click();
  await app.switch('Privacy mode by default').click();
  await app.home();
  await app.setUp(await tagged(), {}, 'Clean Metadata');
  await app.switch('Privacy mode').click({ force: true });
  await expect(app.switch('Privacy mode')).toBeChecked();
  await expect(app.switch('Keep exact pixels')).not.toBeChecked();
});

test('with privacy off, all three formats keep their Exif and come out upright', async ({
  app,
}) => {
  const files = await tagged();
  const settings = { stripMeta: false, resize: 'longest', longestPx: 300 };
  const { saved, items } = await run(app, 'compress', files, settings);
  expect(items).toMatchObject(Array(3).fill({ metaStripped: false }));
  await expect(app.results.row(2)).toContainText('Metadata kept');
  expect(readTags(saved)).toMatchObject(
    Array(3).fill({
      'GPS:GPSLongitude': invented.longitude,
      'ExifIFD:DateTimeOriginal': invented.date,
    }),
  );
  for (const output of saved) {
    expect((await sharp(output).metadata()).autoOrient).toEqual({
      width: 200,
      height: 300,
    });
    expect(await lookDifference(output, files[0])).toBeLessThan(3);
  }
});

test('all eight orientations come out upright in all three formats', async ({
  app,
}) => {
  const files = (
    await Promise.all([1, 2, 3, 4, 5, 6, 7, 8].map(tagged))
  ).flat();
  const { saved } = await run(app, 'compress', files, {
    resize: 'longest',
    longestPx: 200,
  });
  for (const [index, output] of saved.entries()) {
    expect((await sharp(output).metadata()).orientation).toBeUndefined();
    expect(await lookDifference(output, files[index])).toBeLessThan(3);
  }
});
