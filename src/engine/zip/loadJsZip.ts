import type JSZip from 'jszip';

/* eslint-disable @typescript-eslint/no-require-imports -- kept out of start-up */
export const loadJsZip = (): typeof JSZip => {
  // jszip reads an input lazily only if a global Buffer exists when it loads.
  const globals: { Buffer?: unknown } = globalThis;
  globals.Buffer ??= require('buffer/').Buffer;
  return require('jszip');
};
