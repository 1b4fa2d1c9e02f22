import { execSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { serve } from '../../scripts/staticServer.mjs';
import { scratchFolder } from '../support/diskFiles';
import { likeSafari } from './likeSafari';
import { App } from './pages/app';

export const launchOptions = {
  executablePath:
    process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};

export const phone = {
  viewport: { width: 390, height: 844 },
  // The offline copy has a test of its own; elsewhere it would only compete.
  serviceWorkers: 'block',
} as const;

/** Chromium's flags for a camera that shows this JPEG. */
export const fakeCameraArgs = (jpeg: Uint8Array) => {
  const feed = path.join(scratchFolder(), 'page.mjpeg');
  writeFileSync(feed, jpeg);
  return [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${feed}`,
  ];
};

/** The app in a new browser profile on disk, as on a first visit. */
export const openApp = async ({
  camera = undefined,
  lacking = undefined,
  ...options
} = {}) => {
  const server = await serve();
  const context = await chromium.launchPersistentContext(scratchFolder(), {
    ...launchOptions,
    ...phone,
    args: [...launchOptions.args, ...(camera ? fakeCameraArgs(camera) : [])],
    permissions: camera ? ['camera'] : [],
    baseURL: server.url,
    ...options,
  });
  context.setDefaultTimeout(120_000);
  if (lacking) await likeSafari(context, lacking);
  const app = new App(context.pages()[0]);
  await app.open();
  const close = () => context.close().finally(server.close);
  return { app, context, close };
};
