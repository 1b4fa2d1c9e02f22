// Playwright drives only its own build of Firefox, so the released one gets Puppeteer.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { launch } from 'puppeteer-core';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { serve } from '../../scripts/staticServer.mjs';
import { onDisk } from '../e2e/files';
import { scratchFolder } from '../support/diskFiles';
import { privateTags } from '../support/exiftool';
import { lookDifference, photoJpeg } from '../support/photos';
import { invented, taggedImage, withTags } from '../support/taggedImages';

const downloads = scratchFolder();
const server = await serve();
const browser = await launch({
  browser: 'firefox',
  executablePath:
    process.env.FIREFOX ?? execSync('command -v firefox-esr').toString().trim(),
  extraPrefsFirefox: {
    'browser.download.folderList': 2,
    'browser.download.dir': downloads,
  },
});
const page = await browser.newPage();
page.setDefaultTimeout(15_000);
const errors = [];
page.on('pageerror', ({ message }) => errors.push(message));
afterAll(() => browser.close().finally(server.close));

// As a screen reader does, which is never taken for half of a double tap.
const press = async (words: string) => {
  const control = await page
    .waitForFunction(
      (words) =>
        [...document.querySelectorAll('button, [role=radio]')].find(
          (one) =>
            one.offsetWidth &&
            !one.disabled &&
            one.textContent.replace(/[^ -~]/g, '').startsWith(words),
        ),
      {},
      words,
    )
    .catch(async () => {
      throw new Error(
        `No ${words} in: ${await page.evaluate(() => document.body.innerText)}`,
      );
    });
  await control.evaluate((button) => button.click());
};

const savedFrom = async (
  tile: string,
  files: string[],
  ...choices: string[]
) => {
  const before = readdirSync(downloads);
  await page.goto(server.url);
  // Without a screen, Firefox cancels its file dialog at once.
  await page.evaluate(() => (HTMLInputElement.prototype.click = () => {}));
  await press(tile);
  await (await page.waitForSelector('input[type=file]')).uploadFile(...files);
  for (const words of ['Continue', ...choices, 'Process', 'Save'])
    await press(words);
  const names = files.map((file) =>
    path.basename(file).replace('.', '_small.'),
  );
  await expect
    .poll(() => readdirSync(downloads).sort(), { timeout: 60_000 })
    .toEqual([...before, ...names].sort());
  expect(errors).toEqual([]);
  return names.map((name) => readFileSync(path.join(downloads, name)));
};

test('a turned camera photo lands in its window, upright and clean', async () => {
  const stored = await photoJpeg({ width: 3200, height: 2400 });
  const photo = withTags(
    stored,
    `-EXIF:Make=${invented.make}`,
    '-Orientation#=6',
  );
  const [saved] = await savedFrom(
    'Compress',
    [onDisk('camera.jpg', photo)],
    '100 KB',
  );

  expect(saved.length).toBeGreaterThanOrEqual(92_160);
  expect(saved.length).toBeLessThanOrEqual(100_000);
  const upright = await sharp(stored).rotate(90).toBuffer();
  expect(await lookDifference(saved, upright)).toBeLessThan(5);
  expect(privateTags([saved])).toEqual([[]]);
});

test('Clean leaves nothing private in any format', async () => {
  const names = { jpeg: 'a.jpg', png: 'b.png', webp: 'c.webp' };
  const sources = await Promise.all(
    Object.keys(names).map((format) => taggedImage(format)),
  );
  const saved = await savedFrom(
    'Clean Metadata',
    Object.values(names).map((name, at) => onDisk(name, sources[at])),
  );

  expect(privateTags(saved)).toEqual([[], [], []]);
  for (const [at, bytes] of saved.entries()) {
    expect(await lookDifference(bytes, sources[at])).toBeLessThan(5);
  }
});
