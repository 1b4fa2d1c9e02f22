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

const saveFramedInSevenTaps = async (app, preset: string) => {
  // A drag ends in a click too, but on no control.
  const taps = await app.page.evaluateHandle(() => {
    const seen = [];
    const note = ({ target }) =>
      target.closest('[role=button], [role=radio]') && seen.push(1);
    addEventListener('click', note, true);
    return seen;
  });
  await app.pick([await offCentre()]);
  await app.button('Continue').click();
  await app.settings.preset(preset).click();
  await app.tap(app.settings.preview);
  await new Editor(app.page).apply({ crop: [2 / 3, 0, 1 / 3, 1] });
  await app.process();
  const [saved] = await app.results.save(scratchFolder(), 1);
  expect(await taps.jsonValue()).toHaveLength(7);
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

test('presets, the preview and the size stand above the fold', async ({
  app,
}) => {
  await app.setUp(await photosOnDisk(2));
  await expect(app.pill('Target size')).toBeChecked();
  await app.settings.choosePreset('formPhoto');
  await expect(app.settings.preview).toContainText('200 × 230');
  for (const part of [
    app.settings.preset('Form photo'),
    app.settings.preview,
    app.field('At least (KB)'),
    app.pill('50 KB'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
});

test("the preview gives a preset's size while the ink is still being looked for", async ({
  app,
  context,
}) => {
  await context.route(/opencv/, () => {});
  await app.open();
  await app.setUp(await photosOnDisk(1));
  await expect(app.settings.preview).toContainText('Up to');
  await app.settings.choosePreset('signature');
  await expect(app.settings.preview).toContainText('140 × 60');
});

test('a new job has no exact size until Last used is tapped, and Reset takes it off', async ({
  app,
}) => {
  const files = await photosOnDisk(1);
  await run(app, 'compress', files, {}, { preset: 'visaSquare' });
  await app.home();
  await app.setUp(files);
  const auto = app.settings.choice('Resize', 'Auto');
  await expect(auto).toBeChecked();
  await app.settings.preset('Last used').click();
  await expect(app.field('Width (px)')).toHaveValue('600');
  await expect(app.field('At least (KB)')).toHaveValue('54');
  await app.button('Reset settings').click();
  await expect(auto).toBeChecked();
  await expect(app.field('At least (KB)')).toHaveValue('');
});

test('an impossible pair is refused beside the minimum, until either number gives way', async ({
  app,
}) => {
  await app.setUp(await photosOnDisk(1), { targetKB: 50, minKB: 50 });
  await expect(app.process()).rejects.toThrow('Choose 48 KB or less');
  await expect(app.field('At least (KB)')).toBeFocused();
  await app.pill('100 KB').click();
  await expect(app.page.getByTestId('field-error')).toHaveCount(0);
});

test('a whole size typed into Width fills both fields, in its unit', async ({
  app,
}) => {
  await app.setUp(await photosOnDisk(1), { resize: 'exact' });
  await app.field(/^Width/).pressSequentially('3,5x4,5 cm');
  await app.field('DPI').fill('200');
  await expect(app.field('Width (mm)')).toHaveValue('3,5 cm');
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
  const limit = app.field('Each photo at most (KB)');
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
  await app.button('Use JPEG').click();
  await app.process();
  const saved = await app.results.save(scratchFolder(), 3);
  expect(saved.map((file) => file.split('.').pop())).toEqual([
    'jpg',
    'png',
    'webp',
  ]);
});
