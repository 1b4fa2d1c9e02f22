import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { createWorker, OEM } from 'tesseract.js';
import { afterAll, expect, test } from 'vitest';
import { recogniseText } from '@/device/web/textRecognition';
import { corpusFile, corpusFolder } from '../support/corpus';

const worker = await createWorker('eng', OEM.LSTM_ONLY, {
  langPath: 'node_modules/@tesseract.js-data/eng/4.0.0_best_int',
  cacheMethod: 'none',
});
afterAll(() => worker.terminate());

const read = async (file) =>
  recogniseText(
    worker,
    await sharp(file)
      .rotate()
      .resize(2400, 2400, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 90 })
      .toBuffer(),
  );

const editDistance = (a, b) => {
  let row = Array.from({ length: b.length + 1 }, (_, at) => at);
  for (const letter of a) {
    const above = row;
    row = [above[0] + 1];
    for (let at = 0; at < b.length; at++) {
      const change = above[at] + Number(letter !== b[at]);
      row.push(Math.min(change, above[at + 1] + 1, row[at] + 1));
    }
  }
  return row.at(-1);
};

const spaced = (text) => text.trim().replace(/\s+/g, ' ');

test.each([
  ['text-simple', 0.98],
  ['text-magazine', 0.9],
])('%s is read with at least %f right', async (name, share) => {
  const truth = spaced(
    readFileSync(corpusFile(`documents/${name}.txt`), 'utf8'),
  );
  const text = spaced(await read(corpusFile(`documents/${name}.png`)));
  expect(1 - editDistance(text, truth) / truth.length).toBeGreaterThan(share);
});

test.each([
  ...corpusFolder('photos').filter((file) => !file.includes('bookshelves')),
  corpusFile('metadata/ultra-hdr-pixel8-black.jpg'),
])('there is no text in %s', async (file) => {
  expect(await read(file)).toBe('');
});
