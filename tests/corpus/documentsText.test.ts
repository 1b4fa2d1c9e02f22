import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { corpusFile, corpusFolder } from '../support/corpus';
import { nodeTextReader } from '../support/nodeTextReader';

const reader = await nodeTextReader();
afterAll(reader.close);

const read = (file) =>
  reader.read(
    sharp(file)
      .rotate()
      .resize(2400, 2400, { fit: 'inside', withoutEnlargement: true }),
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

test("a photographed receipt's items keep their prices", async () => {
  const text = await read(corpusFile('documents/receipt-brown-table.jpg'));
  expect(text).toMatch(/BNLSS SK.* 18.80/);
  expect(text).toMatch(/PINT ORGANIC.* 14.49/);
  expect(text).toMatch(/ALMOND BUTTER.* 9.99/);
});
