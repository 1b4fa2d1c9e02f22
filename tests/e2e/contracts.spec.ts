import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';
import { serve } from '../../scripts/staticServer.mjs';
import { watchForFaults } from './fixtures';

const APP_DIST = 'build/deviceCheck';
let server;
let faults: string[];

// One worker, so that the development variant is built once.
test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  test.setTimeout(600_000);
  execFileSync(process.execPath, ['scripts/buildWeb.mjs'], {
    env: { ...process.env, APP_DIST, EXPO_PUBLIC_APP_VARIANT: 'development' },
    stdio: 'pipe',
  });
  server = await serve(APP_DIST);
});

test.afterAll(() => server?.close());

test.beforeEach(async ({ page }) => {
  faults = watchForFaults(page, server.url);
  await page.goto(`${server.url}/device-check`);
});

// Chromium's PDF viewer loads its own parts from chrome: addresses.
test.afterEach(() =>
  expect(
    faults.filter((fault) => !/^chrome(-extension)?:/.test(fault)),
  ).toEqual([]),
);

const rows = (page: Page) => page.getByTestId('check');

const tryCheck = async (page: Page, title: string) => {
  await page.getByRole('button', { name: `Try: ${title}` }).click();
  await expect(rows(page).filter({ hasText: title })).toContainText('Passed');
};

test('the browser keeps every contract that needs nobody', async ({ page }) => {
  const unattended = rows(page).filter({ hasNot: page.getByRole('button') });
  await page.getByRole('button', { name: 'Run the checks' }).click();
  await expect(unattended.last()).toContainText(/Passed|Failed/, {
    timeout: 150_000,
  });

  await expect(unattended.filter({ hasNotText: 'Passed' })).toHaveText([
    /HEIC.*Not on this device/,
  ]);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share the report' }).click();
  expect(readFileSync(await (await download).path(), 'utf8')).toMatch(
    /passed: Six photos to 100 KB\n +6 × 12.2 MP, .* ms a photo/,
  );
});

test('the browser keeps the contract of the picker', async ({ page }) => {
  const buffer = await sharp({
    create: { width: 30, height: 20, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer();
  const photo = (name: string) => ({ name, mimeType: 'image/jpeg', buffer });

  page.once('filechooser', (chooser) =>
    chooser.setFiles([photo('a.jpg'), photo('b.jpg')]),
  );
  await tryCheck(page, 'Picked photos arrive whole');

  page.once('filechooser', (chooser) =>
    chooser.element().dispatchEvent('cancel'),
  );
  await tryCheck(page, 'A dismissed picker gives nothing');
});

test('the browser keeps the contract of saving and sharing', async ({
  page,
}) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));

  await tryCheck(page, 'A folder takes a picture under its name');
  // This browser has no share sheet, so sharing downloads too.
  await tryCheck(page, 'One file is shared');
  await tryCheck(page, 'Several files are shared');

  await expect.poll(() => downloads.length).toBe(4);
  for (const download of downloads) {
    expect(download.suggestedFilename()).toMatch(/^写真 \[#1\] 100% \w+\.jpg$/);
    expect((await sharp(await download.path()).metadata()).width).toBe(203);
  }

  const viewer = page.context().waitForEvent('page');
  await tryCheck(page, 'A PDF opens');
  await viewer;
});
