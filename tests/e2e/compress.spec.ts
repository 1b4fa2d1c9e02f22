import { readFileSync, statSync } from 'node:fs';
import sharp from 'sharp';
import { scratchFolder } from '../support/diskFiles';
import {
  colourAt,
  lookDifference,
  photoJpeg,
  photoLike,
  transparentPng,
} from '../support/photos';
import { asStoredIn } from '../support/rulerPicture';
import { onDisk, photosOnDisk, run, storedFiles } from './files';
import { expect, test } from './fixtures';

test('check 12: a fresh install shows the empty state', async ({ app }) => {
  await expect(app.text('No jobs yet — pick photos to start')).toBeVisible();
  await expect(app.jobs).toHaveCount(0);
  await expect(app.page.getByLabel('Advertisement')).toHaveCount(0);
});

test('check 1: three JPEGs at quality 60 come out smaller, and Save works', async ({
  app,
}) => {
  const files = await photosOnDisk(3);
  const { saved, status } = await run(app, 'compress', files, { quality: 60 });
  expect(status).toBe('done');
  for (const [index, output] of saved.entries()) {
    expect(output.length).toBeLessThan(statSync(files[index]).size);
    expect(await sharp(output).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1200,
    });
  }
  await app.home();
  await expect(app.jobs).toContainText(/3 JPEGs · .* smaller.*Compress/);
});

test('check 2: five taps take a 3 MB photo to 100 KB, and Compress remembers', async ({
  app,
}) => {
  const photo = onDisk(
    'big.jpg',
    await photoJpeg({ width: 4000, height: 3000, quality: 90 }),
  );
  expect(statSync(photo).size).toBeGreaterThan(2_500_000);
  await app.pick([photo]);
  await app.button('Continue').click();

  await app.pill('100 KB').click();
  await app.button('Process').click();
  const [saved] = await app.results.save(scratchFolder(), 1);

  expect(statSync(saved).size).toBeGreaterThanOrEqual(92_160);
  expect(statSync(saved).size).toBeLessThanOrEqual(100_000);
  await expect(app.results.row(0)).toContainText('Target met');

  await app.open();
  await app.setUp([photo]);
  await expect(app.pill('100 KB')).toBeChecked();
  await expect(app.settings.row('resize')).toContainText('Auto');
});

test('check 3: a tiny 4000 px file meets 10 KB, or says how near it came', async ({
  app,
}) => {
  const picture = await photoLike({ width: 200, height: 120, grain: 0 });
  const jpeg = picture.resize(4000).toColourspace('b-w').jpeg({ quality: 8 });
  const tiny = onDisk('tiny.jpg', await jpeg.toBuffer());
  const target = { mode: 'target', targetKB: 10 };

  const missed = await run(app, 'compress', [tiny], {
    ...target,
    resize: 'none',
  });
  const smallest = Math.max(11, Math.round(missed.saved[0].length / 1000));
  await expect(
    app.text(`Couldn't reach 10 KB; smallest is ${smallest} KB`),
  ).toBeVisible();

  await app.button(/^Shrink below/).click();
  await expect(app.results.row(0)).toContainText('Target met');
  const [met] = await app.results.save(scratchFolder(), 1);
  expect(statSync(met).size).toBeLessThanOrEqual(10_000);
});

test('check 10: transparency stays in WebP, and turns white in JPEG with a warning', async ({
  app,
}) => {
  const png = onDisk('logo.png', await transparentPng());
  const webp = await run(app, 'compress', [png], { format: 'webp' });
  expect((await colourAt(webp.saved[0], 2, 2))[3]).toBe(0);

  await app.home();
  await app.setUp([png], { format: 'keep' });
  await app.settings.openSheet('format');
  await expect(app.button('Use JPEG')).toBeVisible();
  await app.settings.fill({ format: 'jpeg' });

  await expect(app.text('Its transparency becomes white.')).toBeVisible();
  await app.process();
  await expect(app.results.row(0)).toContainText('White background added');
  const [jpeg] = await app.results.save(scratchFolder(), 1);
  expect(jpeg).toMatch(/logo_small\.jpg$/);
  expect(await colourAt(jpeg, 2, 2)).toEqual([255, 255, 255, 255]);
});

test('a photo is compressed and sharpened without loading OpenCV', async ({
  app,
  context,
}) => {
  const requested = [];
  context.on('request', (request) => requested.push(request.url()));
  const files = await photosOnDisk(1);
  await run(app, 'compress', files, { mode: 'target', targetKB: 50 });

  const plain = await run(app, 'compress', files, {
    mode: 'quality',
    quality: 30,
    enhance: false,
  });
  const sharper = await run(app, 'compress', files, { quality: 30 });
  expect(requested.join()).toContain('codec');
  expect(requested.join()).not.toContain('opencv');
  expect(sharper.saved[0].length).toBeGreaterThan(plain.saved[0].length);
});

test('other types are skipped, and a damaged file fails alone', async ({
  app,
}) => {
  const [good] = await photosOnDisk(1);
  const half = readFileSync(good).subarray(0, 100_000);
  await app.pick([
    onDisk('notes.jpg', 'not a picture'),
    onDisk('closed.jpg', Buffer.concat([half, Buffer.from([0xff, 0xd9])])),
    good,
  ]);
  await expect(
    app.text('Skipped notes.jpg: not JPEG, PNG or WebP.'),
  ).toBeVisible();
  await app.button('Continue').click();
  await app.process();
  expect(await app.results.rows(2)).toMatchObject([
    { error: 'The file is cut off: part of the picture is missing.' },
    { error: null },
  ]);
});

test('fields take numbers as typed, and say inline what is wrong', async ({
  app,
}) => {
  await app.setUp(await photosOnDisk(1), { mode: 'target', targetKB: 'lots' });
  await expect(app.process()).rejects.toThrow(
    'Enter a number from 10 KB to 10 MB.',
  );

  await app.settings.fill({
    targetKB: ' 1,000 ',
    resize: 'exact',
    width: '300 px',
  });
  await app.button('Back').click();
  await app.button('Continue').click();
  await app.settings.openSheet('resize');
  await expect(app.field('Width (px)')).toHaveValue('300 px');
  await app.settings.fill({ height: 300 });
  await app.process();
  await expect(app.results.row(0)).toContainText('300 × 300');
});

test('Selection removes, adds and reorders, and a discarded one leaves no file', async ({
  app,
}) => {
  const files = await photosOnDisk(4, { width: 300, height: 200 });
  await app.pick(files.slice(0, 3));
  await app.button('Remove photo 2.jpg').click();
  await app.selection.addMore(files.slice(3));
  await expect(app.selection.tiles).toHaveCount(3);
  await app.selection.drag(2, 0);
  await app.home();
  await app.button('Resume').click();
  await expect
    .poll(async () => (await app.selection.items()).map(({ name }) => name))
    .toEqual(['photo 4.jpg', 'photo 1.jpg', 'photo 3.jpg']);

  await app.home();
  await app.button('Discard').click();
  await expect.poll(() => storedFiles(app.page)).toEqual([]);
});

test('a pick past the batch limit keeps the first 50 and says so', async ({
  app,
}) => {
  const [photo] = await photosOnDisk(1, { width: 64, height: 48 });
  await app.selection.handOver('Compress', Array(52).fill(photo));
  await expect(app.text('2 photos stayed out')).toBeVisible();
  await expect(app.selection.tiles).toHaveCount(50);
});

test('a row opens the comparison, which zooms', async ({ app }) => {
  await run(app, 'compress', await photosOnDisk(1), {
    resize: 'longest',
    longestPx: 600,
  });
  await app.results.row(0).getByRole('button').first().click();
  const shownWidth = (name) =>
    app.page.getByRole('img', { name }).evaluate((image) => image.naturalWidth);
  await expect.poll(() => shownWidth('After')).toBe(600);
  await app.pill(/^Before/).click();
  await expect.poll(() => shownWidth('Before')).toBe(1200);

  await app.page.mouse.dblclick(195, 400, { delay: 30 });
  const before = app.page.getByRole('img', { name: 'Before' });
  await expect
    .poll(async () => (await before.boundingBox()).width)
    .toBeGreaterThan(1000);
});

test('a photo whose sides are no multiple of 8 is reduced upright, to the pixel', async ({
  app,
}) => {
  const upright = await photoJpeg({ width: 3001, height: 2003, grain: 0.02 });
  const files = await Promise.all(
    [1, 2, 3, 6, 7].map(async (orientation) =>
      onDisk(
        `${orientation}.jpg`,
        await asStoredIn(sharp(upright), orientation).jpeg().toBuffer(),
      ),
    ),
  );
  const { saved } = await run(app, 'compress', files, {
    resize: 'longest',
    longestPx: 1125,
  });
  for (const output of saved) {
    expect(await sharp(output).metadata()).toMatchObject({
      width: 1125,
      height: 751,
    });
    expect(await lookDifference(output, upright)).toBeLessThan(3);
  }
});
