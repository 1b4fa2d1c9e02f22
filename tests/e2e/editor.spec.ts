import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { scratchFolder } from '../support/diskFiles';
import { lookDifference } from '../support/photos';
import { partShownBy, rulerPicture } from '../support/rulerPicture';
import { onDisk, storedFiles } from './files';
import { expect, test } from './fixtures';
import { Editor } from './pages/editor';

const near = (values) => values.map((value) => expect.closeTo(value, 2));

const ruler = async (format = 'jpeg', orientation = 1) =>
  onDisk(`${orientation}.${format}`, await rulerPicture(format, orientation));

const openEditor = async (app, settings = {}, file = null) => {
  await app.setUp([file ?? (await ruler())], settings);
  await app.settings.edit();
  return new Editor(app.page);
};

const results = async (app, count = 1) => {
  await app.process();
  const files = await app.results.save(scratchFolder(), count);
  return files.map((file) => readFileSync(file));
};

test('crops are right in all eight orientations', async ({ app, page }) => {
  const formats = ['jpeg', 'png', 'webp'];
  const orientations = [1, 2, 3, 4, 5, 6, 7, 8];
  const edits = orientations.map((at) => ({
    crop: [0.03 * at, 0.3, 0.5, 0.05 * at + 0.2],
    rotation: 90 * (at % 4),
  }));
  await app.pick(
    await Promise.all(orientations.map((at) => ruler(formats[at % 3], at))),
  );
  for (const [index, edit] of edits.entries()) {
    await app.selection.edit(index);
    await new Editor(page).apply(edit);
  }
  await app.button('Continue').click();

  const saved = await results(app, edits.length);
  expect(await Promise.all(saved.map(partShownBy))).toEqual(
    edits.map(({ crop, rotation }) => ({ crop: near(crop), rotation })),
  );
  expect((await storedFiles(page)).join()).not.toMatch(/previews/);
});

test('a turned picture moves and zooms under a frame of the exact size', async ({
  app,
}) => {
  const size = { resize: 'exact', width: 100, height: 150 };
  const editor = await openEditor(app, size, await ruler('jpeg', 7));
  const { frame } = await editor.boxes();
  expect(frame.width / frame.height).toBeCloseTo(100 / 150, 3);

  const crop = [0.55, 0.1, 0.4, 0.4];
  await editor.apply({ crop, rotation: 90 });

  const [saved] = await results(app);
  expect(await sharp(saved).metadata()).toMatchObject({
    width: 100,
    height: 150,
  });
  expect(await partShownBy(saved)).toEqual({ crop: near(crop), rotation: 90 });
});

test('two fingers zoom the picture around the point between them', async ({
  app,
  page,
}) => {
  const editor = await openEditor(app, { width: 300, height: 200 });
  const { frame } = await editor.boxes();
  const [x, y] = [frame.x + frame.width / 2, frame.y + frame.height / 2];
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...spreads) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: spreads.map((spread, id) => ({ id, x: x + spread, y })),
    });

  await touch('touchStart', -30, 30);
  for (let spread = 35; spread <= 120; spread += 5)
    await touch('touchMove', -spread, spread);
  await touch('touchEnd');

  const [left, top, width, height] = await editor.crop();
  expect(width).toBeLessThan(0.5);
  expect(height).toBeCloseTo(width, 3);
  expect(
    Math.hypot(left + width / 2 - 0.5, top + height / 2 - 0.5),
  ).toBeLessThan(0.03);
});

test('the keyboard crops, zooms and moves', async ({ app, page }) => {
  const editor = await openEditor(app);
  await editor.picture.focus();
  for (const key of ['Tab', 'ArrowRight', 'ArrowDown', 'ArrowDown']) {
    await page.keyboard.press(key);
  }
  expect(await editor.crop()).toEqual(near([0.02, 0.04, 0.98, 0.96]));

  for (const key of ['Shift+Tab', '+', 'ArrowLeft'])
    await page.keyboard.press(key);
  await expect(editor.picture).toHaveAttribute(
    'aria-valuetext',
    'Keeps 12% to 97% across, 10% to 94% down',
  );
});

test('the browser’s Back asks before it drops a change', async ({
  app,
  page,
}) => {
  const editor = await openEditor(app);
  await editor.picture.waitFor();
  await app.button('Rotate 90°').click();

  await page.evaluate(() => history.back());
  await expect(app.text('Keep your changes?')).toBeVisible();
  await expect(page).toHaveURL(/editor/);
  await app.button('Keep changes').click();

  await expect(page).toHaveURL(/job-settings/);
  await expect(app.settings.preview).toContainText('400 × 600');
});

const turnedWebp = ['webp', 6];
for (const [what, source, settings, edit] of [
  ['a turned WebP', turnedWebp, {}, {}],
  [
    'a crop and a turn',
    ['png', 5],
    {},
    { crop: [0.5, 0.1, 0.4, 0.6], rotation: 270 },
  ],
  [
    'an exact size',
    ['jpeg', 8],
    { resize: 'exact', width: 100, height: 200 },
    {},
  ],
  [
    'a fit on white',
    ['jpeg', 1],
    { resize: 'exact', width: 200, height: 200, pad: true },
    {},
  ],
]) {
  test(`Compare lines up ${what} with its source`, async ({ app, page }) => {
    const editor = await openEditor(app, settings, await ruler(...source));
    await editor.apply(edit);
    await app.process();
    await app.tap(page.getByTestId('result-0').getByRole('button').first());

    const look = async (name) => {
      await app.pill(new RegExp(`^${name}`)).click();
      await page.getByRole('img', { name }).evaluate((image) => image.decode());
      return page.getByTestId(name).screenshot();
    };
    expect(
      await lookDifference(await look('Before'), await look('After')),
    ).toBeLessThan(2);
  });
}
