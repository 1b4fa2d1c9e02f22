// Copies the browser build's OpenCV and text recognition files into public/,
// so that the app loads them from its own origin.
import { cpSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);
const vendor = path.join(import.meta.dirname, '../public/vendor');

const assets = {
  '.': ['@techstark/opencv-js/dist/opencv.js'],
  tesseract: [
    'tesseract.js/dist/worker.min.js',
    'tesseract.js-core/tesseract-core-lstm.wasm.js',
    'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
    'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
    ...['deu', 'eng', 'fra', 'por', 'spa'].map(
      (name) =>
        `@tesseract.js-data/${name}/4.0.0_best_int/${name}.traineddata.gz`,
    ),
  ],
};

const isCurrent = (source, copy) => {
  const [original, copied] = [source, copy].map((file) =>
    statSync(file, { throwIfNoEntry: false }),
  );
  return copied?.size === original.size && copied.mtimeMs >= original.mtimeMs;
};

for (const [folder, names] of Object.entries(assets)) {
  for (const name of names) {
    const source = require.resolve(name);
    const copy = path.join(vendor, folder, path.basename(source));
    if (!isCurrent(source, copy)) cpSync(source, copy);
  }
}

// Tesseract's image library logs remarks on ordinary pages as errors. Real
// failures reach the app as rejected calls.
writeFileSync(
  path.join(vendor, 'tesseract/quietWorker.js'),
  "console.error = console.warn = console.debug;\nimportScripts('worker.min.js');\n",
);
