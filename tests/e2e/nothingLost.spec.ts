import { namedFiles } from '../support/namedFiles';
import { photosOnDisk, run, storedFiles, storedRecords } from './files';
import { expect, test } from './fixtures';

const names = async (app) =>
  (await app.selection.items()).map(({ name }) => name);

const purge = (page, path: string) =>
  page.evaluate(async (path) => {
    const [jobs, id, name] = path.split('/');
    const root = await navigator.storage.getDirectory();
    const folder = await (
      await root.getDirectoryHandle(jobs)
    ).getDirectoryHandle(id);
    await folder.removeEntry(name);
  }, path);

/** Two taps on one spot, 300 ms apart by their own clock however busy the machine is. */
const doubleTap = async (page, control, arrived) => {
  // The double-tap rule is one of time, so the tap before must be well past.
  await page.waitForTimeout(600);
  const { x, y, width, height } = await control.boundingBox();
  const input = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  const tap = async (timestamp) => {
    for (const type of ['mousePressed', 'mouseReleased']) {
      const spot = { x: x + width / 2, y: y + height / 2 };
      await input.send('Input.dispatchMouseEvent', {
        type,
        ...spot,
        timestamp,
        button: 'left',
        clickCount: 1,
      });
    }
  };
  await tap(start);
  await arrived();
  await tap(start + 0.3);
  await page.evaluate(() => new Promise(requestIdleCallback));
};

test('the second half of a double tap presses nothing', async ({
  app,
  page,
}) => {
  await app.pick(await photosOnDisk(3));
  await doubleTap(page, app.button('Remove photo 1.jpg'), () =>
    expect(app.selection.tiles)
      .toHaveCount(2)
      .then(() => app.button('Remove photo 2.jpg').hover()),
  );
  expect(await names(app)).toEqual(['photo 2.jpg', 'photo 3.jpg']);

  await doubleTap(page, app.button('Continue'), () =>
    app.button('Process').waitFor(),
  );
  expect(await storedRecords(page)).toMatchObject([{ status: 'draft' }]);

  await doubleTap(page, app.button('Process'), () =>
    app.button(/^(Cancel|Share)$/).waitFor(),
  );
  await expect(app.results.totals).toContainText('2 JPEGs');
  expect(await storedRecords(page)).toMatchObject([
    { job: { status: 'done', shared: false } },
  ]);
});

test('a selection survives a reload, and removing from it can be undone', async ({
  app,
  page,
}) => {
  const all = ['photo 1.jpg', 'photo 2.jpg', 'photo 3.jpg'];
  await app.pick(await photosOnDisk(3));
  await app.button('Remove photo 2.jpg').click();
  await app.button('Undo').click();
  await expect.poll(() => names(app)).toEqual(all);

  await app.open();
  await app.button('Discard').click();
  await expect(app.button('Resume')).toBeHidden();
  await app.button('Undo').click();
  await app.button('Resume').click();
  await expect.poll(() => names(app)).toEqual(all);
  expect(await storedFiles(page)).toEqual(
    namedFiles(await storedRecords(page)),
  );
});

test('a new pick asks before it joins or replaces a waiting selection', async ({
  app,
  page,
}) => {
  const [first, second, third] = await photosOnDisk(3);
  await app.pick([first]);
  for (const [file, answer, selected] of [
    [second, 'Add to it', ['photo 1.jpg', 'photo 2.jpg']],
    [third, 'Start anew', ['photo 3.jpg']],
  ]) {
    await app.home();
    await app.selection.handOver('Compress', [file]);
    await app.button(answer).click();
    await expect.poll(() => names(app)).toEqual(selected);
  }
  await expect.poll(() => storedFiles(page)).toHaveLength(2);
});

test('Process can be pressed while a pick is still being read, and takes all of it', async ({
  app,
}) => {
  const [photo] = await photosOnDisk(1, { width: 2400, height: 1800 });
  await app.pick(Array(30).fill(photo), 'Compress', { early: true });
  const itemsSeen = await app.selection.watchItems();
  await app.button('Continue').click();
  await app.process();
  await expect(app.results.totals).toContainText('30 JPEGs');
  expect(await itemsSeen()).toHaveLength(30);
});

test('a ZIP that the system removed is said to be gone, and comes back under its typed name', async ({
  app,
  page,
}) => {
  await run(app, 'compress', await photosOnDisk(2), { output: 'zip' });
  await app.field('File name').fill('Holiday');
  const [{ bundle, images }] = await storedRecords(page);
  await purge(page, bundle.uri);
  await purge(page, images[0].uri);
  await page.reload();

  await expect(app.text('The system removed the ZIP')).toBeVisible();
  await expect(app.results.totals).toContainText('1 JPEG');
  await app.button('Retry').click();
  await expect(app.results.totals).toContainText('ZIP of 2 photos');
  await expect(app.field('File name')).toHaveValue('Holiday.zip');
});

test('a pattern is stored as it is typed, and taken back if it turns bad', async ({
  app,
  page,
}) => {
  const stored = () =>
    page.evaluate(() => JSON.parse(localStorage.prefs ?? '{}').namePattern);
  await app.button('App settings').click();
  await app.field('Filename pattern').clear();
  await app.field('Filename pattern').pressSequentially('trip_{date}');
  await app.home();
  expect(await stored()).toBe('{name}_small');

  await app.button('App settings').click();
  await app.field('Filename pattern').fill('trip_{n}');
  await page.reload();
  await expect(app.field('Filename pattern')).toHaveValue('trip_{n}');
});

test('freeing the copies keeps the results, and the screens that need a copy say so', async ({
  app,
  page,
}) => {
  await run(app, 'compress', await photosOnDisk(1), { targetKB: 50 });
  await app.home();
  await app.button('App settings').click();
  await app.button(/^Free the copies/).click();
  await expect(page.getByTestId('storage')).toHaveText(/Jobs use [5-9]\d KB/);
  await expect.poll(() => storedFiles(page)).toHaveLength(2);

  await app.home();
  await app.tap(app.jobs);
  await app.button('Extract text').click();
  await expect(app.text('no longer has its copy')).toBeVisible();
});
