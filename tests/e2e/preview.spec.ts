import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { builtInPresets } from '@/engine/model/presets';
import { scratchFolder } from '../support/diskFiles';
import { photoJpeg } from '../support/photos';
import { eachKindOfPicture } from '../support/previewKinds';
import { onDisk, photosOnDisk, run, storedFiles } from './files';
import { expect, test } from './fixtures';
import { watchEncodes } from './watchEncodes';
import { readPreview } from './watchPreview';

const previewFiles = async (page) =>
  (await storedFiles(page)).filter((path) => path.startsWith('previews/'));

const previewBytes = async (page) => {
  const texts = await page.evaluate(
    async (paths) => {
      const root = await navigator.storage.getDirectory();
      const folder = await root.getDirectoryHandle('previews');
      const texts = [];
      for (const path of paths) {
        const handle = await folder.getFileHandle(path.split('/')[1]);
        texts.push((await (await handle.getFile()).bytes()).toBase64());
      }
      return texts;
    },
    await previewFiles(page),
  );
  return texts.map((text) => Buffer.from(text, 'base64'));
};

test('under every preset, each kind of picture is saved as it was previewed', async ({
  app,
  page,
}) => {
  const files = Object.entries(await eachKindOfPicture()).map(([name, bytes]) =>
    onDisk(name, bytes),
  );
  for (const { id } of builtInPresets) {
    await app.home();
    await app.setUp(files);
    await app.settings.choosePreset(id);
    const captions = [await readPreview(page)];
    for (let place = 2; place <= files.length; place++) {
      await app.button('Next picture').click();
      await app.text(`${place} of ${files.length}`).waitFor();
      captions.push(await readPreview(page));
    }
    const previewed = await previewBytes(page);
    const packed = await app.settings.packs();
    await app.process();
    const saved = (
      await app.results.save(scratchFolder(), packed ? 1 : files.length)
    ).map((file) => readFileSync(file));

    if (packed) {
      const pages = previewed.filter((bytes) => saved[0].includes(bytes));
      expect(pages.length, id).toBeGreaterThanOrEqual(files.length);
      continue;
    }
    for (const [index, bytes] of saved.entries()) {
      const { width, height } = await sharp(bytes).metadata();
      expect(previewed, id).toContainEqual(bytes);
      expect(captions[index], id).toMatchObject({ width, height });
      expect(captions[index].kb, id).toBeCloseTo(bytes.length / 1000, 0);
    }
  }
  await expect.poll(() => previewFiles(page)).toEqual([]);
});

test('Process encodes nothing that was previewed, and the driver tells of the preview', async ({
  app,
  page,
}) => {
  const files = await photosOnDisk(1);
  await app.setUp(files, { targetKB: 40 });
  const shown = await readPreview(page);
  const takeEncodes = await watchEncodes(page);
  await app.process();
  expect(await takeEncodes()).toEqual([]);

  const settings = { targetKB: 40 };
  const job = await run(app, 'compress', files, settings, {
    waitForPreview: true,
  });
  expect(job.preview).toMatchObject(shown);
  expect(job.gapReadingMs).toBeGreaterThanOrEqual(job.preview.ms - 1);
  expect((await takeEncodes()).length).toBeGreaterThan(0);
});

test('a miss is said before Process, and its remedy meets the target', async ({
  app,
  page,
}) => {
  const grainy = await photoJpeg({ width: 900, height: 900, grain: 1 });
  const exact = { width: 900, height: 900, targetKB: 10 };
  await app.setUp([onDisk('grainy.jpg', grainy)], exact);
  await expect(app.text(/^Couldn't reach 10 KB; smallest is/)).toBeVisible();

  await app.button('Shrink below 900×900').click();
  await expect(app.text(/^Couldn't reach/)).toBeHidden();
  const { kb, width, height } = await readPreview(page);
  expect(kb).toBeLessThanOrEqual(10);
  expect(width).toBe(height);
});

test('a swipe shows the next picture, and a tap compares it', async ({
  app,
  page,
}) => {
  await app.setUp(await photosOnDisk(3), { quality: 60 });
  await expect(app.text(/^1 of 3 · .* · about .* in all$/)).toBeVisible();
  await page.getByTestId('preview-pager').hover();
  await page.mouse.wheel(390, 0);
  await expect(app.text(/^2 of 3 /)).toBeVisible();
  const { kb } = await readPreview(page);

  await app.button('Compare photo 2.jpg before and after').click();
  await expect(app.pill(`After · ${kb} KB`)).toBeChecked();
  await app.button('Back').click();
  await expect(app.text(/^2 of 3 /)).toBeVisible();
});
