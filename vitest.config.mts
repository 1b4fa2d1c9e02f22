import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const project = (name: string, options = {}) => ({
  extends: true,
  test: { name, include: [`tests/${name}/**/*.test.ts`], ...options },
});

// Engine tests share their loaded modules, which a mock would change for the rest.
const mocking = ['tests/engine/jobs/{faultyCut,privacy}.test.ts'];

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    maxWorkers: '100%',
    testTimeout: 180_000,
    hookTimeout: 300_000,
    setupFiles: ['tests/support/seed.ts'],
    projects: [
      project('engine', { isolate: false, exclude: mocking }),
      project('engineMocked', { include: mocking }),
      ...['corpus', 'opencv', 'phoneBuilds', 'firefox'].map((name) =>
        project(name),
      ),
    ],
  },
});
