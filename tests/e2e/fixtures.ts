import { test as base, expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { serve } from '../../scripts/staticServer.mjs';
import { App } from './pages/app';

/** Collects console errors, uncaught errors and requests to any other origin. */
export const watchForFaults = (page: Page, origin: string) => {
  const faults: string[] = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') faults.push(message.text());
  });
  page.context().on('request', (request) => {
    const url = new URL(request.url());
    // Chromium's PDF viewer loads its own parts from chrome: addresses.
    const local = /^(data|chrome(-extension)?):$/.test(url.protocol);
    if (!local && url.origin !== origin) faults.push(url.href);
  });
  return faults;
};

export const test = base.extend<{ app: App }, { origin: string }>({
  origin: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await serve();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ origin }, provide) => provide(origin),
  app: async ({ page, origin }, provide) => {
    const faults = watchForFaults(page, origin);
    const app = new App(page);
    await app.open();
    await provide(app);
    expect(faults).toEqual([]);
  },
});

export { expect };
