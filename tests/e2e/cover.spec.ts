import sharp from 'sharp';
import { sourceFor } from '../support/coveredSource';
import { scratchFolder } from '../support/diskFiles';
import { rulerPicture } from '../support/rulerPicture';
import { onDisk, run } from './files';
import { expect, test } from './fixtures';
import { CoverBoard } from './pages/coverBoard';
import { Editor } from './pages/editor';

const near = (values) => values.map((value) => expect.closeTo(value, 2));

/** Blue lines 36 px high, every 60 px. The tenth is red. */
const longScreenshot = () => {
  const lines = Array.from(
    { length: 150 },
    (_, at) =>
      `<rect x="60" y="${60 * at + 12}" width="700" height="36" fill="${at === 9 ? 'red' : 'blue'}"/>`,
  );
  const svg = `<svg width="1080" height="9000"><rect width="1080" height="9000" fill="white"/>${lines.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
};

const openBoard = async (app, file) => {
  await app.pick([file]);
  await app.selection.edit(0);
  await app.button('Cover').click();
  return new CoverBoard(app.page);
};

test('one line of a long screenshot is covered and saved in 8 taps and a drag', async ({
  app,
  page,
}) => {
  const taps = await page.evaluateHandle(() => {
    const seen = { count: 0 };
    addEventListener('pointerdown', () => seen.count++, true);
    return seen;
  });
  const board = await openBoard(
    app,
    onDisk('chat.png', await longScreenshot()),
  );
  const { picture } = await board.places();
  const at = (x, y) => [
    picture.x + (x * picture.width) / 1080,
    picture.y + (y * picture.height) / 9000,
  ];
  await board.drag(at(50, 545), at(770, 595));
  await new Editor(page).done();
  await app.button('Continue').click();
  await app.process();
  await expect(app.text('1 part covered')).toBeVisible();
  const [saved] = await app.results.save(scratchFolder(), 1);

  expect((await taps.jsonValue()).count).toBeLessThanOrEqual(8 + 1);
  const { data, info } = await sharp(saved)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const lineAt = (line) => {
    const start =
      3 *
      (info.width * Math.round(((60 * line + 30) * info.height) / 9000) +
        (info.width >> 1));
    return [...data.subarray(start, start + 3)].map((level) =>
      Math.round(level / 255),
    );
  };
  expect([8, 9, 10].map(lineAt)).toEqual([
    [0, 0, 1],
    [0, 0, 0],
    [0, 0, 1],
  ]);
  expect(
    data.some(
      (level, index) => index % 3 === 0 && level > data[index + 1] + 60,
    ),
  ).toBe(false);
});

test('sources that differ only under the boxes give the same file', async ({
  app,
}) => {
  const covers = [
    { x: 0.105, y: 0.205, width: 0.3, height: 0.1 },
    { x: 0.305, y: 0.255, width: 0.4, height: 0.4 },
  ];
  const source = {
    format: 'png',
    clear: 'under the boxes',
    orientation: 6,
    edit: { covers },
  };
  const files = [
    onDisk('plain.png', await sourceFor(source, false)),
    onDisk('noisy.png', await sourceFor(source, true)),
  ];
  const cover = covers.map(({ x, y, width, height }) => [x, y, width, height]);
  const edits = files.map(() => ({ cover, rotation: 90 }));
  const { saved } = await run(
    app,
    'compress',
    files,
    { resize: 'longest', longestPx: 150 },
    { edits },
  );

  expect(saved[0].equals(saved[1])).toBe(true);
});

test('the keyboard adds, moves, resizes and removes a box', async ({
  app,
  page,
}) => {
  const board = await openBoard(app, onDisk('a.jpg', await rulerPicture()));
  const { picture } = await board.places();
  await app.button('Add box').press('Enter');
  const [[x, y, width, height]] = await board.boxes();

  await app.button(/^Box 1/).focus();
  for (const key of ['ArrowLeft', 'Tab', 'Tab', 'ArrowDown', 'ArrowDown']) {
    await page.keyboard.press(key);
  }
  expect(await board.boxes()).toEqual([
    near([x - 8 / picture.width, y, width, height + 16 / picture.height]),
  ]);

  await page.keyboard.press('Delete');
  expect(await board.boxes()).toEqual([]);
});

test('two fingers zoom, and leave no box behind', async ({ app, page }) => {
  const board = await openBoard(app, onDisk('a.jpg', await rulerPicture()));
  const { picture } = await board.places();
  const [x, y] = [
    picture.x + picture.width / 2,
    picture.y + picture.height / 2,
  ];
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...spreads) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: spreads.map((spread, id) => ({ id, x: x + spread, y })),
    });

  await touch('touchStart', -10);
  await touch('touchMove', -30);
  await expect(page.getByTestId('cover-box')).toHaveCount(1);
  await touch('touchStart', -30, 30);
  for (let spread = 35; spread <= 120; spread += 5)
    await touch('touchMove', -spread, spread);
  await touch('touchEnd');

  const after = await board.places();
  expect(after.boxes).toEqual([]);
  expect(after.picture.width).toBeGreaterThan(2 * picture.width);
  expect(Math.abs(after.picture.x + after.picture.width / 2 - x)).toBeLessThan(
    30,
  );
});
