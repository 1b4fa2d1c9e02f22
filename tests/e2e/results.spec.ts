import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { scratchFolder } from '../support/diskFiles';
import { colourAt, photoLike, transparentPng } from '../support/photos';
import { taggedImage } from '../support/taggedImages';
import { onDisk, photosOnDisk, run, storedFiles } from './files';
import { expect, test } from './fixtures';

test.use({ viewport: { width: 360, height: 640 } });

test('one miss among many is said first, here and on Home, with the step that fixes it', async ({
  app,
}) => {
  const plain = onDisk('logo.png', await transparentPng());
  const busy = onDisk(
    'busy.png',
    await (await photoLike({ grain: 0.1 })).png().toBuffer(),
  );
  await app.setUp([plain, plain, busy], {
    targetKB: 10,
    format: 'keep',
    width: 400,
    height: 300,
  });
  await app.process();
  await expect(app.text('1 of 3 is over 10 KB')).toBeInViewport();

  await app.home();
  await expect(app.jobs).toHaveText([
    /logo_small\.png \+2.*3 PNGs · \d+ KB.*1 of 3 is over 10 KB/,
  ]);
  await app.tap(app.jobs);
  await app.button('Retry as JPEG').click();
  await expect(app.results.row(2)).toContainText(/busy_small\.jpg.*Target met/);
  expect(await app.results.warnings()).toEqual([]);
  await expect(app.results.row(2)).toContainText(/Settings: .*JPEG/);
  await expect(app.results.row(0)).not.toContainText('Settings');
  const saved = await app.results.save(scratchFolder(), 3);
  expect(await sharp(saved[2]).metadata()).toMatchObject({
    format: 'jpeg',
    width: 400,
    height: 300,
  });
  expect(readFileSync(saved[2]).length).toBeLessThanOrEqual(10_000);
});

test('a result is saved under a typed name, and "Saved" stays behind on its screen', async ({
  app,
  page,
}) => {
  await app.setUp(await photosOnDisk(1));
  await app.process();
  await app.button(/^Rename/).click();
  await app.field('File name').fill('Passport photo');
  await app.button('Done').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  const [saved] = await app.results.save(scratchFolder(), 1);
  expect(path.basename(saved)).toBe('Passport photo.jpg');

  await app.text('Saved 1 file.').waitFor();
  await page.goBack();
  await expect(app.text('Saved 1 file.')).toBeHidden({ timeout: 1000 });
});

test('a save that ends on another screen does not announce itself there', async ({
  app,
  page,
}) => {
  await app.setUp(await photosOnDisk(12));
  await app.process();
  const announced = await page.evaluateHandle(() => {
    const seen = new Set();
    new MutationObserver(() => {
      for (const { textContent } of document.querySelectorAll('[role=alert]')) {
        if (textContent.startsWith('Saved')) seen.add(location.pathname);
      }
    }).observe(document.body, { childList: true, subtree: true });
    return seen;
  });
  const announcedOn = () => announced.evaluate((seen) => [...seen]);
  // Leaves with the first file, so that eleven are still to come.
  await page.evaluate(() => {
    const { click } = HTMLAnchorElement.prototype;
    HTMLAnchorElement.prototype.click = function () {
      HTMLAnchorElement.prototype.click = click;
      history.back();
      click.call(this);
    };
  });
  await app.download('Save', 12);
  await expect(app.jobs).not.toContainText(/not saved yet/i);
  await app.tap(app.jobs);
  await app.button('Save').click();
  expect(await announcedOn()).toEqual([]);

  await app.button('Save again').click();
  await expect.poll(announcedOn).toEqual([expect.stringMatching(/^\/job/)]);
});

test('a lone result is large, whole and upright, though it is stored turned', async ({
  app,
}) => {
  const halves = `<svg width="1200" height="600"><rect width="1200" height="600" fill="blue"/>
    <rect width="600" height="600" fill="red"/></svg>`;
  const turned = sharp(Buffer.from(halves)).withMetadata({ orientation: 6 });
  const file = onDisk('turned.jpg', await turned.jpeg().toBuffer());
  await run(app, 'clean', [file], { keepPixels: true });
  const picture = app.page.getByTestId('result-picture');
  await expect
    .poll(async () => (await picture.boundingBox()).height)
    .toBeGreaterThan(250);
  const { width, height } = await picture.boundingBox();
  expect(height / width).toBeCloseTo(2, 1);
  const ends = async () => {
    const shot = await picture.screenshot();
    const colours = [
      await colourAt(shot, 5, 110),
      await colourAt(shot, 120, 160),
    ];
    return colours.map(([red, , blue]) => Math.round((red - blue) / 255));
  };
  await expect.poll(ends).toEqual([1, -1]);
});

test('a PDF leads with its first page, and Results names its settings', async ({
  app,
  page,
}) => {
  await run(app, 'pdf', await photosOnDisk(2), { targetKB: 300, marginMm: 20 });
  await app.results.status();
  const sheet = page.getByTestId('pdf-sheet');
  await expect(sheet).toBeInViewport({ ratio: 1 });
  const paper = await sheet.boundingBox();
  const picture = await sheet.locator('canvas').boundingBox();
  expect(paper.width / paper.height).toBeCloseTo(297 / 210, 1);
  expect(picture.height / paper.height).toBeCloseTo(170 / 210, 1);
  await expect(app.results.totals).toContainText(/Settings: 300 KB.*A4/);
});

test('a tile shows the top of a tall picture', async ({ app, page }) => {
  const hat = `<svg width="300" height="900"><rect width="300" height="900" fill="blue"/>
    <rect x="100" width="100" height="200" fill="red"/></svg>`;
  await app.pick([
    onDisk('tall.jpg', await sharp(Buffer.from(hat)).jpeg().toBuffer()),
  ]);
  const top = async () => {
    const shot = await page.getByTestId('picture').screenshot();
    const { width } = await sharp(shot).metadata();
    const [red, , blue] = await colourAt(shot, Math.round(width / 2), 8);
    return Math.round((red - blue) / 255);
  };
  await expect.poll(top).toBe(1);
});

test('a long name keeps its extension, and leaves a sheet its Close', async ({
  app,
}) => {
  const name = `${'W'.repeat(90)}.jpg`;
  await run(app, 'clean', [onDisk(name, await taggedImage('jpeg'))]);
  await expect(app.results.row(0)).toContainText(/W…W*_small\.jpg/);
  await app.button(/^Details of/).click();
  await expect(app.button('Close')).toBeInViewport({ ratio: 1 });
});

test("with privacy off, a ZIP's summary says what is inside", async ({
  app,
}) => {
  const photo = onDisk('a.jpg', await taggedImage('jpeg'));
  await run(app, 'compress', [photo], { stripMeta: false, output: 'zip' });
  await expect(app.results.totals).toContainText(/Location, date.* kept/);
});

test('a job can be deleted alone', async ({ app, page }) => {
  await run(app, 'compress', await photosOnDisk(1));
  await app.button('Delete job').click();
  await app.button('Delete').click();
  await expect(app.text('No jobs yet')).toBeVisible();
  await expect(app.button('Back')).toBeHidden();
  await expect.poll(() => storedFiles(page)).toEqual([]);
});

test('with nothing readable there is nothing to continue with', async ({
  app,
}) => {
  await app.pick([onDisk('empty.jpg', '')]);
  await expect(app.button('Continue')).toBeDisabled();
});
