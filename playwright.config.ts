import { defineConfig } from '@playwright/test';
import { launchOptions, phone } from './tests/e2e/browser';

export default defineConfig({
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { ...phone, launchOptions, actionTimeout: 90_000 },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'corpus', testDir: 'tests/corpus', timeout: 900_000 },
  ],
});
