import { writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { scratchFolder } from '../support/diskFiles';
import { assertSoundPdf, pdfPageSizes, renderPdf } from '../support/pdfReaders';
import { fakeCameraArgs, launchOptions } from './browser';
import { expect, test } from './fixtures';
import { Scanner } from './pages/scanner';

const feedBytes = 65_000;
const cameraArgs = fakeCameraArgs(Buffer.alloc(0));
const feed = cameraArgs.at(-1).split('=')[1];

test.use({
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, ...cameraArgs],
  },
  permissions: ['camera', 'clipboard-read', 'clipboard-write'],
});

const sheetCorners = [
  [0.2, 0.1],
  [0.85, 0.15],
  [0.8, 0.85],
  [0.15, 0.8],
];
const near = (corners) =>
  corners.map((point) => point.map((share) => expect.closeTo(share, 1.5)));

const sheet = (paper, print = '') =>
  `<polygon fill="${paper}" points="${sheetCorners.map(([x, y]) => [x * 900, y * 1200]).join(' ')}"/>
  <g transform="translate(240 330) rotate(5)" font-family="sans-serif" font-size="44">${print}</g>`;

/**
 * Chromium maps the feed into memory, so a picture of the same length, written
 * over it, shows at once. A comment segment makes up the length.
 */
const layOnDesk = async (shapes) => {
  const svg = `<svg width="900" height="1200"><rect width="900" height="1200" fill="#432"/>${shapes}</svg>`;
  const jpeg = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  const comment = Buffer.alloc(feedBytes - jpeg.length);
  comment.writeUInt16BE(0xfffe);
  comment.writeUInt16BE(comment.length - 2, 2);
  const padded = [jpeg.subarray(0, 2), comment, jpeg.subarray(2)];
  writeFileSync(feed, Buffer.concat(padded), { flag: 'r+' });
};

const openScanner = async (app, shapes) => {
  await layOnDesk(shapes);
  await app.button('Scan').click();
  return new Scanner(app.page);
};

const saveAs = async (app, settings) => {
  await app.selection.settled();
  await app.button('Continue').click();
  await app.settings.fill(settings);
  await app.process();
  const [file] = await app.results.save(scratchFolder(), 1);
  return file;
};

test('a denied camera is explained, and starts once it is allowed', async ({
  app,
  context,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openScanner(app, sheet('#eee'));

  await expect(app.text('Scanning needs the camera')).toBeVisible();
  await app.button('Open settings').click();
  await expect(app.text('Open the site settings')).toBeVisible();

  await context.grantPermissions(['camera']);
  await expect(app.text('Page found')).toBeVisible();
});

test('three scans, the third moved first, make an A4 PDF in that order', async ({
  app,
}) => {
  const scanner = await openScanner(app, '');
  for (const paper of ['#fbb', '#bfb', '#bbf']) {
    await layOnDesk('');
    await expect(app.text('Show all four corners')).toBeVisible();
    await layOnDesk(sheet(paper));
    await expect(app.text('Page found')).toBeVisible();
    expect(await scanner.scanPage()).toEqual(near(sheetCorners));
  }
  await app.button('Done (3)').click();
  await app.selection.settled();
  await app.selection.drag(2, 0);

  const pdf = await saveAs(app, { pageSize: 'a4' });

  assertSoundPdf(pdf);
  expect(pdfPageSizes(pdf)).toEqual(
    Array(3).fill({ width: 595.28, height: 841.89 }),
  );
  const tints = (await renderPdf(pdf)).map(({ colourAt }) => {
    // Near a corner, where the desk would show in a page left uncropped.
    const colour = colourAt(50, 780);
    return ['red', 'green', 'blue'][colour.findIndex((level) => level > 230)];
  });
  expect(tints).toEqual(['blue', 'red', 'green']);
});

test('the text of a scan is extracted and copied', async ({ app, page }) => {
  const lines = ['Invoice number 4271', 'Paid in full on Friday'];
  const print = lines.map(
    (line, row) => `<text y="${70 * row}">${line}</text>`,
  );
  const scanner = await openScanner(app, sheet('#eee', print.join('')));
  await scanner.scanPage();
  await scanner.done();
  await saveAs(app, {});

  await app.button('Extract text').click();

  const text = lines.join('\n');
  expect(await app.textResult.pages()).toEqual([{ error: null, text }]);
  await app.button('Copy all').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(text);
});

test('corners start at the frame, follow a drag and a turn, and cannot cross', async ({
  app,
}) => {
  const scanner = await openScanner(app, '');
  await scanner.capture();
  await expect(app.text('No page edges found')).toBeVisible();

  await scanner.drag('Top left', [1, 1]);
  expect((await scanner.corners())[0]).toEqual(near([[0.48, 0.48]])[0]);
  await scanner.drag('Top left', [0.3, 0.1]);
  await app.button('Rotate 90°').click();

  await expect
    .poll(() => scanner.corners())
    .toEqual(
      near([
        [0, 0],
        [0.9, 0.3],
        [1, 1],
        [0, 1],
      ]),
    );
});

test('a rotated scan is saved turned, at the camera’s resolution, unmirrored', async ({
  app,
}) => {
  const mark = '<circle cx="100" cy="100" r="60" fill="red"/>';
  const scanner = await openScanner(app, mark);
  await scanner.capture();
  await app.button('Retake').click();
  await scanner.capture();
  await app.button('Rotate 90°').click();
  await app.button('Keep').click();
  await app.button('Done (1)').click();
  await app.selection.choose('Compress');

  const saved = sharp(await saveAs(app, { mode: 'quality', resize: 'none' }));

  expect(await saved.metadata()).toMatchObject({ width: 1200, height: 900 });
  const spot = { left: 1100, top: 100, width: 1, height: 1 };
  const [red] = await saved.extract(spot).raw().toBuffer();
  expect(red).toBeGreaterThan(200);
});

test('Back in the crop view returns to the camera, by the header or the browser', async ({
  app,
  page,
}) => {
  const scanner = await openScanner(app, '');
  const browserBack = () => page.evaluate(() => history.back());
  for (const goBack of [() => app.button('Back').click(), browserBack]) {
    await scanner.capture();
    await goBack();
    await expect(scanner.picture).toBeHidden();
    await expect(app.button('Capture')).toBeEnabled();
  }

  await browserBack();
  await expect(app.button('App settings')).toBeVisible();
});
