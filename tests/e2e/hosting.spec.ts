import { once } from 'node:events';
import { createServer } from 'node:http';
import sharp from 'sharp';
import sirv from 'sirv';
import { appDist } from '../../scripts/staticServer.mjs';
import { photosOnDisk, run } from './files';
import { expect, test as base } from './fixtures';

// No rewrite rule, and none of the folders and files that hosts are known to skip.
const test = base.extend({
  origin: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const files = sirv(appDist, { dev: true });
      const server = createServer((request, response) =>
        /\/(node_modules|[._])/.test(request.url)
          ? response.writeHead(404).end()
          : files(request, response),
      ).listen(0, '127.0.0.1');
      await once(server, 'listening');
      await provide(`http://localhost:${server.address().port}`);
      server.close().closeAllConnections();
    },
    { scope: 'worker' },
  ],
});

test('a plain host serves a job, its reload, and what a Home Screen needs', async ({
  app,
  page,
  context,
}) => {
  await page.evaluate(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await run(app, 'compress', await photosOnDisk(1));
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
  await page.reload();
  await expect(app.results.row(0)).toBeVisible();
  // This browser has no share sheet.
  expect(await app.download('Share', 1)).toHaveLength(1);
  await expect(app.text(/^Downloaded instead/)).toBeVisible();

  const devtools = await context.newCDPSession(page);
  const { url, errors, data } = await devtools.send('Page.getAppManifest');
  const { icons, ...manifest } = JSON.parse(data);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({
    name: 'Image Compressor Scanner',
    display: 'standalone',
  });
  const forIos = page.locator('link[rel=apple-touch-icon]');
  icons.push({ src: await forIos.getAttribute('href'), sizes: '180x180' });
  for (const { src, sizes } of icons) {
    const icon = await page.request.get(new URL(src, url).href);
    const { width, height } = await sharp(await icon.body()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
});
