import { expect, test } from 'vitest';
import { freeGlobals } from './freeGlobals';

const namesReadBy = (source, code) =>
  freeGlobals({ code, sourceAt: () => source }).map(({ name }) => name);

test('finds globals, and passes over locals and properties', () => {
  const code = 'var a; (function (b) { eval(b); return a.crypto + crypto.x; })';
  expect(namesReadBy('/src/a.ts', code)).toEqual(['eval', 'crypto']);
});

test('a typeof test excuses a package, but not the app', () => {
  const code = "typeof document === 'object' && document.title";
  expect(namesReadBy('/node_modules/a/index.js', code)).toEqual([]);
  expect(namesReadBy('/src/a.ts', code)).toContain('document');
});
