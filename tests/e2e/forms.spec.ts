import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { scratchFolder } from '../support/diskFiles';
import { assertFormFile } from '../support/formFiles';
import { colourAt, lookDifference, photoLike } from '../support/photos';
import { onDisk, photosOnDisk, run } from './files';
import { expect, test } from './fixtures';
import { Editor } from './pages/editor';

test.use({ viewport: { width: 360, height: 640 } });

/** Blue, but for a red right third that a centre crop would mostly miss. */
const offCentre = async () => {
  const svg = `<svg width="1800" height="690"><rect width="1800" height="690" fill="blue"/>
    <rect x="1150" width="650" height="690" fill="red"/></svg>`;
  return onDisk('me.jpg', await sharp(Buffer.from(svg)).jpeg().toBuffer());
};

/** Counts the taps on controls from here on. A drag ends in a click too, but on none. */
const countTaps = async (app) => {
  const taps = await app.page.evaluateHandle(() => {
    const seen = [];
    const note = ({ target }) =>
      target.closest('[role=button], [role=radio]') && seen.push(1);
    addEventListener('click', note, true);
    return seen;
  });
  return async () => (await taps.jsonValue()).length;
};

const saveFramedInSevenTaps = async (app, preset: string) => {
  const taps = await countTaps(app);
  await app.pick([await offCentre()]);
  await app.button('Continue').click();
  await app.settings.preset(preset).click();
  await app.settings.edit();
  await new Editor(app.page).apply({ crop: [2 / 3, 0, 1 / 3, 1] });
  await app.process();
  const [saved] = await app.results.save(scratchFolder(), 1);
  expect(await taps()).toBe(7);
  const [red, , blue] = await colourAt(saved, 5, 100);
  expect([red > 240, blue < 15]).toEqual([true, true]);
  return readFileSync(saved);
};

test('seven taps save a framed form photo with a built-in preset', async ({
  app,
}) => {
  const saved = await saveFramedInSevenTaps(app, 'Form photo');
  await assertFormFile(saved, {
    width: 200,
    height: 230,
    minKB: 20,
    targetKB: 50,
  });
});

test('seven taps do it with a saved preset, after a restart', async ({
  app,
}) => {
  const rule = { width: 400, height: 460, minKB: 40, targetKB: 120 };
  await app.setUp(await photosOnDisk(1), { ...rule, format: 'jpeg' });
  await app.settings.savePreset('<b>Exam</b>');
  await app.process();
  await app.open();
  await assertFormFile(await saveFramedInSevenTaps(app, '<b>Exam</b>'), rule);
});

test('eight taps save a form’s photo and its signature, and Use again brings both rules back', async ({
  app,
}) => {
  const taps = await countTaps(app);
  await app.setUp(await photosOnDisk(2));
  await app.settings.choosePreset('formPhoto');
  await app.settings.show(1);
  await app.settings.reach(true);
  await app.settings.choosePreset('signature');
  const saveBoth = async () => {
    await app.process();
    const [photo, signature] = await app.results.save(scratchFolder(), 2);
    await assertFormFile(readFileSync(photo), {
      width: 200,
      height: 230,
      minKB: 20,
      targetKB: 50,
    });
    await assertFormFile(readFileSync(signature), {
      width: 140,
      height: 60,
      minKB: 10,
      targetKB: 20,
    });
  };
  await saveBoth();
  expect(await taps()).toBe(8);

  await app.button('Use again').click();
  await app.button(/^The same pictures/).click();
  await app.button('Continue').click();
  await saveBoth();
});

test('five taps save a photo at 100 KB', async ({ app }) => {
  const taps = await countTaps(app);
  await app.setUp(await photosOnDisk(1));
  await expect(app.pill('100 KB')).toBeInViewport({ ratio: 1 });
  await app.pill('100 KB').click();
  await app.process();
  const [saved] = await app.results.save(scratchFolder(), 1);
  expect(await taps()).toBe(5);
  expect(readFileSync(saved).length).toBeLessThanOrEqual(100_000);
});

test('the picture, the presets, the size and every value are in view, and a sheet leaves the picture', async ({
  app,
  page,
}) => {
  const { settings } = app;
  await page.setViewportSize({ width: 390, height: 844 });
  await app.setUp(await photosOnDisk(2));
  const rows = ['resize', 'format', 'output', 'privacy'];
  for (const part of [
    settings.preview,
    settings.preset('Email'),
    settings.preset('Free up space'),
    app.field('At least'),
    app.pill('200 KB'),
    ...rows.map((row) => settings.row(row)),
  ]) {
    await expect(part).toBeInViewport({ ratio: 0.99 });
  }
  expect((await settings.preview.boundingBox()).height).toBeGreaterThan(290);

  await settings.choosePreset('passportPrint');
  await page.setViewportSize({ width: 360, height: 640 });
  await settings.openSheet('resize');
  await expect(app.field('DPI')).toBeInViewport({ ratio: 1 });
  await expect(settings.preview).toBeInViewport({ ratio: 0.99 });
  await app.button('Close').click({ trial: true });
  const { y, height } = await settings.preview.boundingBox();
  expect((await settings.sheet.boundingBox()).y).toBeGreaterThanOrEqual(
    y + height,
  );
});

test('35 and 45, and then mm, is 35 by 45 mm', async ({ app }) => {
  await app.setUp(await photosOnDisk(1), { width: 35, height: 45 });
  await app.settings.fill({ unit: 'mm' });
  await expect(app.settings.row('resize')).toContainText(
    '35 × 45 mm · 300 dpi',
  );
});

test('a new job has no exact size until Last used is tapped, and Reset takes it off', async ({
  app,
}) => {
  const files = await photosOnDisk(1);
  await run(app, 'compress', files, {}, { preset: 'visaSquare' });
  await app.home();
  await app.setUp(files);
  const resize = app.settings.row('resize');
  await expect(resize).toContainText('Auto');
  await app.settings.preset('Last used').click();
  await expect(resize).toContainText('600 × 600 px');
  await expect(app.field('At least')).toHaveValue('54');
  await app.button('Reset settings').click();
  await expect(resize).toContainText('Auto');
  await expect(app.field('At least')).toHaveValue('');
});

test('an impossible pair is refused beside the minimum, until either number gives way', async ({
  app,
}) => {
  await app.setUp(await photosOnDisk(1), { targetKB: 50, minKB: 50 });
  await expect(app.process()).rejects.toThrow('Choose 48 KB or less');
  await expect(app.field('At least')).toBeFocused();
  await app.pill('100 KB').click();
  await expect(app.page.getByTestId('field-error')).toHaveCount(0);
});

test('a whole size typed into Width fills both fields, in its unit', async ({
  app,
}) => {
  await app.setUp(await photosOnDisk(1), { resize: 'exact' });
  await app.settings.openSheet('resize');
  await app.field(/^Width/).pressSequentially('3,5x4,5 cm');
  await app.field('DPI').fill('200');
  await expect(app.field('Width (mm)')).toHaveValue('3,5 cm');
  await app.settings.closeSheet();
  await app.process();
  const [saved] = await app.results.save(scratchFolder(), 1);
  await assertFormFile(readFileSync(saved), {
    width: 276,
    height: 354,
    dpi: 200,
  });
});

test('typing replaces a field’s number, although the page is too busy for its timers', async ({
  app,
  page,
}) => {
  await app.setUp(await photosOnDisk(1), {});
  const limit = app.field('At most');
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await limit.click();
  await page.keyboard.type('1');
  await page.clock.runFor(100);
  await page.keyboard.type('50');
  await expect(limit).toHaveValue('150');
});

test('a script’s edits reach their own files, past one that is skipped', async ({
  app,
}) => {
  const [first, second] = await photosOnDisk(2);
  const files = [onDisk('notes.jpg', 'not a picture'), first, second];
  const edits = [null, null, { crop: [0.5, 0, 0.5, 0.5], rotation: 90 }];
  const { saved, skipped } = await run(
    app,
    'compress',
    files,
    { quality: 90 },
    { edits },
  );
  const part = { left: 600, top: 0, width: 600, height: 450 };
  const wanted = await sharp(second).extract(part).rotate(90).toBuffer();
  expect(skipped).toEqual(['notes.jpg']);
  expect(await lookDifference(saved[0], first)).toBeLessThan(3);
  expect(await lookDifference(saved[1], wanted)).toBeLessThan(3);
});

test('Keep’s offer converts only the PNGs that it makes smaller', async ({
  app,
}) => {
  const photo = await photoLike({ width: 400, height: 300 });
  const flat = sharp({
    create: { width: 900, height: 900, channels: 3, background: 'teal' },
  });
  const files = [
    onDisk('photo.png', await photo.clone().png().toBuffer()),
    onDisk('flat.png', await flat.png({ palette: true }).toBuffer()),
    onDisk('other.webp', await photo.webp().toBuffer()),
  ];
  await app.setUp(files, { quality: 75, format: 'keep' });
  await app.settings.openSheet('format');
  await app.button('Use JPEG').click();
  await app.settings.closeSheet();
  await app.process();
  const saved = await app.results.save(scratchFolder(), 3);
  expect(saved.map((file) => file.split('.').pop())).toEqual([
    'jpg',
    'png',
    'webp',
  ]);
});
