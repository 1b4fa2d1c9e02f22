import { statSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { createWorker } from 'tesseract.js';
import { scratchFolder } from '../support/diskFiles';
import { pdfPictures } from '../support/pdfReaders';
import { pricesMissed, receiptScene } from '../support/receiptScenes';
import { expect, test } from './fixtures';

const receiptFiles = (lineCounts: number[]) =>
  Promise.all(
    lineCounts.map(async (lines, seed) => {
      const { jpeg, ...scene } = await receiptScene(seed, lines);
      const file = `${scratchFolder()}/receipt-${seed}.jpg`;
      writeFileSync(file, jpeg);
      return { file, ...scene };
    }),
  );

test('six receipts become one straight, legible PDF under 300 KB in at most 7 taps', async ({
  app,
  page,
}) => {
  const receipts = await receiptFiles([3, 12, 5, 8, 4, 6]);
  const taps = await page.evaluateHandle(() => {
    const taps = [];
    addEventListener('pointerup', (event) => taps.push(event), true);
    return taps;
  });

  await app.pick(
    receipts.map(({ file }) => file),
    'Images to PDF',
  );
  // It is still running as the settings open.
  await app.button('Straighten all').click();
  await app.button('Continue').click();
  await app.settings.choosePreset('documentPdf');
  await app.process();
  const [pdf] = await app.results.save(scratchFolder(), 1);

  expect(await taps.evaluate(({ length }) => length)).toBeLessThanOrEqual(7);
  expect(statSync(pdf).size).toBeLessThan(300_000);
  const pictures = pdfPictures(pdf);
  expect(pictures).toHaveLength(6);
  const reader = await createWorker('eng', 1, {
    langPath: 'node_modules/@tesseract.js-data/eng/4.0.0_best_int',
    cacheMethod: 'none',
  });
  const missed = [];
  for (const [at, { items, shape }] of receipts.entries()) {
    const { width, height } = await sharp(pictures[at]).metadata();
    expect(width / height / shape).toBeCloseTo(1, 1);
    const { data } = await reader.recognize(pictures[at]);
    missed.push(...pricesMissed(data.text, items));
  }
  await reader.terminate();
  expect(missed.length).toBeLessThanOrEqual(1);
});

test('Undo puts the pictures back as they were', async ({ app }) => {
  const [{ file }] = await receiptFiles([3]);
  await app.pick([file]);
  await app.selection.straightenAll();
  await expect(app.text('Straightened 1 of 1.')).toBeVisible();
  await expect(app.selection.tiles).not.toContainText(/1500.+2000/);

  await app.button('Undo straightening').click();

  await expect(app.selection.tiles).toContainText(/1500.+2000/);
  await expect(app.button('Straighten all')).toBeEnabled();
});

test.describe('without the service worker', () => {
  test.use({ serviceWorkers: 'block' });

  test('language data that fails to load is reported, and a retry reads the prices', async ({
    app,
    page,
  }) => {
    const [{ file, items }] = await receiptFiles([3]);
    const read = async () => {
      await app.pick([file]);
      await app.selection.choose('OCR');
      await app.button('Continue').click();
    };
    await page.context().route('**/*.traineddata.gz', (route) => route.abort());
    await read();
    // Well short of the minute after which a stalled load is given up.
    await expect(app.text('Text recognition did not load')).toBeVisible({
      timeout: 30_000,
    });

    await page.context().unrouteAll();
    await app.home();
    await read();
    const [{ text }] = await app.textResult.pages();
    expect(pricesMissed(text, items)).toEqual([]);
    await expect(app.text('Figures can be misread')).toHaveCount(1);
  });
});
