import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';

const env = {
  ...process.env,
  APP_DIST: 'build/deviceCheck',
  EXPO_PUBLIC_APP_VARIANT: 'development',
  PORT: '0',
};
let server: ChildProcess;
let origin: string;

test.describe.configure({ mode: 'default', timeout: 180_000 });

test.beforeAll(async () => {
  test.setTimeout(600_000);
  execFileSync(process.execPath, ['scripts/buildWeb.mjs'], { env });
  server = spawn(process.execPath, ['scripts/serve.mjs'], { env });
  const [greeting] = await once(server.stdout, 'data');
  [origin] = /http:\S+/.exec(greeting);
});

test.afterAll(() => server?.kill());

test.beforeEach(({ page }) => page.goto(`${origin}/device-check`));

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
