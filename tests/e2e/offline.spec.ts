import { serve } from '../../scripts/staticServer.mjs';
import { photosOnDisk, run } from './files';
import { expect, test } from './fixtures';
import { App } from './pages/app';

test.use({ serviceWorkers: 'allow' });

test('after one visit, everything works with the server and the network gone', async ({
  page,
  context,
}) => {
  const server = await serve();
  await page.goto(server.url);
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, {
    timeout: 120_000,
  });
  server.close();
  await context.setOffline(true);
  await page.goto(`${server.url}/settings`);

  const app = new App(page);
  await app.field('Filename pattern').waitFor();
  const files = await photosOnDisk(1);
  for (const [action, settings] of [
    ['compress', { quality: 30 }],
    ['compress', { output: 'zip' }],
    ['pdf', {}],
    ['ocr', {}],
  ]) {
    expect(await run(app, action, files, settings)).toMatchObject({
      status: 'done',
      items: [{ error: null }],
    });
  }
});
