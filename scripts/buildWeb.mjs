// Exports the browser build to APP_DIST (default: dist), unless it is up to date.
// APP_BASE names the folder that it is to be hosted in, such as /photos.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { generateSW } from 'workbox-build';
import { fitForHosting } from './fitForHosting.mjs';
import { hashOf } from './hashOf.mjs';
import { appDist as dist } from './staticServer.mjs';

const stamp = path.join(dist, '.source-hash');
const inputs = [
  'src',
  'assets',
  'scripts',
  'patches',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
];

const base = path.posix
  .join('/', process.env.APP_BASE ?? '')
  .replace(/\/$/, '');

const node = (...args) =>
  execFileSync(process.execPath, args, {
    stdio: ['ignore', 2, 2],
    env: {
      ...process.env,
      APP_BASE: base,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });

const variant = process.env.EXPO_PUBLIC_APP_VARIANT ?? 'release';
const wanted = `${variant} ${base} ${hashOf(inputs)}`;
if (!fs.existsSync(stamp) || fs.readFileSync(stamp, 'utf8') !== wanted) {
  node('scripts/vendorAssets.mjs');
  node(
    'node_modules/expo/bin/cli',
    'export',
    '-p',
    'web',
    '--output-dir',
    dist,
  );
  fitForHosting(dist, base);
  // Everything is cached on the first visit, so that every feature works offline.
  await generateSW({
    globDirectory: dist,
    globPatterns: ['**/*'],
    globIgnores: ['*/index.html'],
    maximumFileSizeToCacheInBytes: 20_000_000,
    navigateFallback: `${base}/index.html`,
    swDest: path.join(dist, 'offline.js'),
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  fs.writeFileSync(stamp, wanted);
}
