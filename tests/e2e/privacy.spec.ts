import path from 'node:path';
import sharp from 'sharp';
import { spliced } from '../engine/metadata/fixtures';
import { privateTags, readTags } from '../support/exiftool';
import { lookDifference } from '../support/photos';
import {
  invented,
  paintedPicture,
  taggedImage,
  withTags,
} from '../support/taggedImages';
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

const openDetails = async (app) => {
  await app.button(/^Details of/).click();
  return app.page.getByRole('dialog');
};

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
  const sheet = await openDetails(app);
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

test('Keep the date taken keeps that alone, and no other time in the name', async ({
  app,
}) => {
  const files = (await tagged()).slice(0, 1);
  const { saved, outputs } = await run(app, 'clean', files, { keepDate: true });
  expect(privateTags(saved)).toEqual([['ExifIFD:DateTimeOriginal']]);
  expect(path.basename(outputs[0])).not.toContain('101500');
  const sheet = await openDetails(app);
  await expect(sheet).toContainText('Only the picture and the date taken');
  await expect(sheet).toContainText(
    /Found and removed.*Location.*Kept.*7 August 2019, 06:05/,
  );
  await expect(sheet).not.toContainText(/2019.*Kept/);
});

test('the sheet lists hidden data, a density and padding', async ({ app }) => {
  const jpeg = await paintedPicture().jpeg().toBuffer();
  const planted = spliced(jpeg, jpeg.length - 2, invented.author);
  const { saved } = await run(app, 'compress', [onDisk('a.jpg', planted)], {
    resize: 'exact',
    unit: 'mm',
    width: 10,
    height: 10,
    dpi: 300,
    targetKB: 90,
    minKB: 60,
  });
  expect(saved[0].includes(invented.author)).toBe(false);
  const sheet = await openDetails(app);
  await expect(sheet).toContainText(
    /Hidden data.*Print density.*Blank padding/,
  );
  await expect(sheet).not.toContainText('Only the picture');
});

test('with privacy off, the sheet tells what is inside and what is not', async ({
  app,
}) => {
  const source = withTags(await taggedImage('jpeg'), '-IPTC:City=Nowhere');
  await run(app, 'compress', [onDisk('a.jpg', source)], { stripMeta: false });
  await expect(await openDetails(app)).toContainText(
    /Still in the file.*23\.4567° S.*Left behind.*Nowhere/,
  );
});

test("the sheet says when the original's copy is gone", async ({ app }) => {
  await run(app, 'clean', (await tagged()).slice(0, 1));
  const [{ items }] = await storedRecords(app.page);
  await app.page.evaluate(async (uri) => {
    const parts = uri.split('/');
    let folder = await navigator.storage.getDirectory();
    for (const name of parts.slice(0, -1))
      folder = await folder.getDirectoryHandle(name);
    await folder.removeEntry(parts.at(-1));
  }, items[0].uri);
  const sheet = await openDetails(app);
  await expect(sheet).toContainText('no longer has its copy of the original');
  await expect(sheet).toContainText('Only the picture is in it');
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
  await expect(app.results.row(2)).toContainText(/Location.*date.* kept/);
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
