import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const project = (name: string) => ({
  extends: true,
  test: { name, include: [`tests/${name}/**/*.test.ts`] },
});

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    maxWorkers: '100%',
    testTimeout: 180_000,
    hookTimeout: 300_000,
    setupFiles: ['tests/support/seed.ts'],
    projects: ['engine', 'corpus', 'opencv', 'phoneBuilds', 'firefox'].map(
      project,
    ),
  },
});
