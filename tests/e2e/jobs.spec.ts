import { scratchFolder } from '../support/diskFiles';
import { namedFiles } from '../support/namedFiles';
import { photosOnDisk, run, storedFiles, storedRecords } from './files';
import { expect, test } from './fixtures';

/** Starts thirty slow photos, and waits until ten are done. */
const startLongJob = async (app) => {
  const [photo] = await photosOnDisk(1, { width: 3000, height: 2000 });
  await app.setUp(Array(30).fill(photo), { format: 'webp', quality: 75 });
  await app.button('Process').dblclick({ position: { x: 5, y: 5 } });
  await app.page.waitForFunction(
    () =>
      parseInt(
        document.querySelector('[data-testid=count]')?.textContent,
        10,
      ) >= 10,
  );
};

test('check 11: Cancel at ten of thirty keeps and lists what was finished', async ({
  app,
}) => {
  await startLongJob(app);
  await app.button('Cancel').dispatchEvent('click');
  await expect(app.text(/^Cancelled\. \d+ of 30 finished/)).toBeVisible();

  const [{ job, images }] = await storedRecords(app.page);
  expect(job.status).toBe('cancelled');
  expect(images.length).toBeGreaterThanOrEqual(10);
  expect(images.length).toBeLessThan(30);
  const rows = await app.results.rows(30);
  expect(rows.filter(({ error }) => !error)).toHaveLength(images.length);
  await app.results.save(scratchFolder(), images.length);
  await app.home();
  await expect(app.jobs).toHaveText([/Cancelled/]);
});

test('a reload midway shows the job as failed, and Retry does what is left even after Back', async ({
  app,
}) => {
  await startLongJob(app);
  await app.page.reload();
  await expect(
    app.text('The app was closed before this job finished.'),
  ).toBeVisible();
  const [before] = await storedRecords(app.page);
  expect(before.images.length).toBeGreaterThan(0);

  await app.button('Retry').click();
  await app.page.getByTestId('count').waitFor();
  await app.page.goBack();
  await app.jobs.click();
  await expect(app.results.totals).toContainText('30 WebPs', {
    timeout: 180_000,
  });
  const [after, ...others] = await storedRecords(app.page);
  expect(others).toEqual([]);
  expect(after.images).toEqual(expect.arrayContaining(before.images));
  expect(new Set(after.images.map(({ name }) => name)).size).toBe(30);
  expect(await storedFiles(app.page)).toEqual(namedFiles(after));
});

test('Use again brings the same sources and settings, and the first job keeps its own', async ({
  app,
}) => {
  await run(app, 'compress', await photosOnDisk(2), {
    resize: 'longest',
    longestPx: 100,
  });
  await app.button('Use again').click();
  await app.button(/^The same pictures/).click();
  await app.button('Continue').click();
  await app.process();
  await expect(app.results.row(1)).toContainText(/photo 2_small.*100 × 75/);
  const records = await storedRecords(app.page);
  expect(records).toHaveLength(2);
  expect(await storedFiles(app.page)).toEqual(namedFiles(...records));
});

test('files that the system purged show as gone', async ({ app }) => {
  await run(app, 'compress', await photosOnDisk(1));
  await app.page.evaluate(async () =>
    (await navigator.storage.getDirectory()).removeEntry('jobs', {
      recursive: true,
    }),
  );
  await app.open();
  await app.jobs.click();
  await expect(app.results.row(0)).toContainText('File is gone');
  await expect(app.button('Save')).toBeHidden();
});

test('app settings shape the next job, and Clear empties the storage', async ({
  app,
}) => {
  await app.button('App settings').click();
  await app.settings.slideTo(55, 'Default quality');
  await app.field('Filename pattern').fill('{n} {name}');
  await expect(app.text('beach.jpg becomes 1 beach.jpg')).toBeVisible();
  await app.page.keyboard.press('Enter');
  await app.open();
  const { outputs } = await run(app, 'compress', await photosOnDisk(2), {
    mode: 'quality',
  });
  expect(outputs[1]).toMatch(/\/2 photo 2\.jpg$/);
  expect(await storedRecords(app.page)).toMatchObject([
    { settings: { quality: 55 } },
  ]);

  await app.home();
  await app.pick(await photosOnDisk(1));
  await app.home();
  await app.button('App settings').click();
  await app.button('Clear job history').click();
  await app.button('Clear').click();
  await expect(app.text('Job history cleared.')).toBeVisible();
  expect(await storedRecords(app.page)).toEqual([]);
  expect(await storedFiles(app.page)).toEqual([]);
});

test('a release build cannot grant ad-free', async ({ app }) => {
  await app.button('App settings').click();
  await app.button('Remove ads').click();
  await expect(app.text('The store is unavailable.')).toBeInViewport();
  await expect(app.button('Retry')).toBeVisible();
});

test("a second tab waits, and leaves the first one's selection alone", async ({
  app,
  context,
}) => {
  await app.pick(await photosOnDisk(1));
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('open in another tab')).toBeVisible();
  expect(await storedFiles(app.page)).toHaveLength(2);
});

test('a browser that lacks something essential is told so at the start', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => delete window.OffscreenCanvas);
  await page.reload();
  await expect(
    app.text('This browser lacks drawing in the background.'),
  ).toBeVisible();
  await expect(app.button('Compress')).toBeHidden();
});
