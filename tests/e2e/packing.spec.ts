import path from 'node:path';
import sharp from 'sharp';
import { scratchFolder } from '../support/diskFiles';
import {
  assertSoundPdf,
  pdfPageSizes,
  pdfPictures,
  pdfTags,
} from '../support/pdfReaders';
import { lookDifference, photoJpeg } from '../support/photos';
import { extractZip, zipReaders } from '../support/zipReaders';
import { onDisk, photosOnDisk, run } from './files';
import { expect, test } from './fixtures';

test('Rename opens ready to type over, and an emptied one keeps the old name', async ({
  app,
  page,
}) => {
  await app.setUp(await photosOnDisk(1));
  await app.process();
  await app.button(/^Rename/).click();
  const field = app.field('File name');
  await expect(field).toBeFocused();
  await expect(field).toBeInViewport();
  await page.keyboard.type('Me');
  await expect(field).toHaveValue('Me');
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Enter');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  const [saved] = await app.results.save(scratchFolder(), 1);
  expect(path.basename(saved)).toBe('photo 1_small.jpg');
});

test('check 9: ten images give one ZIP with ten unique names', async ({
  app,
}) => {
  const photo = await photoJpeg({ width: 300, height: 200 });
  const names = [
    'a',
    'a',
    'A',
    'é',
    'e\u0301',
    '写真 📷',
    '<b>x',
    'a',
    'b',
    'a_small_2',
  ];
  const files = names.map((name) => onDisk(`${name}.jpg`, photo));
  const { outputs } = await run(app, 'compress', files, { output: 'zip' });

  expect(outputs.map((file) => path.basename(file))).toEqual(['photos.zip']);
  const [first, ...others] = zipReaders.map((reader) =>
    extractZip(outputs[0], reader),
  );
  const folded = [...first.keys()].map((name) =>
    name.normalize().toLowerCase(),
  );
  expect(new Set(folded).size).toBe(10);
  expect(folded).toContain('写真 📷_small.jpg');
  for (const other of others) expect(other).toEqual(first);
  await expect(app.results.row(7)).toContainText('Renamed');
});

test('a whole ZIP lands under its limit, under the name that was typed', async ({
  app,
}) => {
  const files = [...(await photosOnDisk(4)), onDisk('broken.jpg', '')];
  await app.setUp(files, {
    mode: 'target',
    output: 'zip',
    targetScope: 'archive',
    targetKB: 300,
  });
  await expect(app.pill('18 MB')).toBeVisible();
  await app.process();
  await expect(app.text('did not go into the ZIP: broken.jpg')).toBeVisible();
  await app.field('File name').fill('../Trip: day 1');
  const [zip] = await app.results.save(scratchFolder(), 1);

  expect(path.basename(zip)).toMatch(/^_?Trip_? day 1\.zip$/);
  const bytes = [...extractZip(zip).values()].reduce(
    (all, { length }) => all + length,
    0,
  );
  expect(bytes).toBeGreaterThan(270_000);
  await expect(app.results.totals).toContainText('Target met');
});

test('a PDF’s limit and minimum are on the whole file', async ({ app }) => {
  const settings = { targetKB: 150, minKB: 140 };
  const { saved, outputs, items, warnings } = await run(
    app,
    'pdf',
    await photosOnDisk(3),
    settings,
  );
  assertSoundPdf(outputs[0]);
  expect(saved[0].length).toBeGreaterThanOrEqual(140 * 1024);
  expect(saved[0].length).toBeLessThanOrEqual(150_000);
  expect(items.map(({ targetMet }) => targetMet)).toEqual([true, true, true]);
  expect(warnings).toEqual([]);
});

test('All together shares one limit among separate files', async ({ app }) => {
  const settings = { targetScope: 'archive', targetKB: 200 };
  const { saved } = await run(app, 'compress', await photosOnDisk(3), settings);
  expect(saved).toHaveLength(3);
  expect(Buffer.concat(saved).length).toBeGreaterThanOrEqual(184_320);
  expect(Buffer.concat(saved).length).toBeLessThanOrEqual(200_000);
});

test('separate results can be shared as a ZIP, and a second Save asks first', async ({
  app,
}) => {
  const { saved } = await run(app, 'compress', await photosOnDisk(2));
  const [zip] = await app.results.save(scratchFolder(), 1, 'Share as ZIP');
  expect([...extractZip(zip).values()]).toEqual(saved);

  await app.button('Save').click();
  await expect(app.text('Already saved')).toBeVisible();
  expect(await app.download('Save again', 2)).toHaveLength(2);
});

test('images become PDF pages in order, on the chosen paper', async ({
  app,
}) => {
  const files = await photosOnDisk(3, { width: 600, height: 800 });
  const { outputs } = await run(app, 'pdf', files, {
    pageSize: 'letter',
    marginMm: 5,
  });
  const [pdf] = outputs;
  assertSoundPdf(pdf);
  expect(pdfPageSizes(pdf)).toEqual(Array(3).fill({ width: 612, height: 792 }));
  expect(pdfTags(pdf)).toEqual([]);
  for (const [index, picture] of pdfPictures(pdf).entries()) {
    expect(await lookDifference(picture, files[index])).toBeLessThan(3);
  }
  const opened = app.page.context().waitForEvent('page');
  await app.button('Open PDF').click();
  await opened;
});

test('check 8: a blank photo gives "No text found"', async ({ app }) => {
  const blank = sharp({
    create: { width: 800, height: 600, channels: 3, background: '#eee' },
  });
  await run(app, 'ocr', [onDisk('blank.jpg', await blank.jpeg().toBuffer())]);
  await expect(app.text('No text found')).toBeVisible();
  await expect(app.button('Copy all')).toBeDisabled();
});
