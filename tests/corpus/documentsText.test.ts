import { readFileSync } from 'node:fs';
import { afterAll, expect, test } from 'vitest';
import { corpusFile, corpusFolder } from '../support/corpus';
import { nodeTextReader } from '../support/nodeTextReader';
import { pricesMissed, receiptScene } from '../support/receiptScenes';

const reader = await nodeTextReader();
afterAll(reader.close);

const read = (file) => reader.read(readFileSync(file));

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
  expect(text.match(/BACON LS.* 4\.99 /g)).toHaveLength(4);
  expect(text).toMatch(/BNLSS SK.* 18\.80/);
  expect(text).toMatch(/PINT ORGANIC.* 14\.49 /);
  expect(text).toMatch(/ALMOND BUTTER.* 9\.99/);
});

test.each([
  ['short', 'Cappuccino 3.80, Croissant 2.90, Orange juice 4.20, TOTAL 10.90'],
  [
    'short-dollars',
    'Aspirin $6.49, Bandages $4.29, Toothpaste $3.99, Shampoo $8.49, Subtotal $23.26, Sales tax $1.86, Total $25.12',
  ],
  [
    'faded',
    'Cappuccino 3.80, Blueberry muffin 3.25, Tomato soup 5.95, Subtotal 13.00, TOTAL 14.04',
  ],
  [
    'off-both-ends',
    'HARBOUR GRILL, Fish soup 8.50, TOTAL 13.90, Please come again',
  ],
])('receipt-%s has its prices on their lines', async (name, lines) => {
  const text = await read(corpusFile(`reports/receipt-${name}.jpg`));
  expect(text.split('\n')).toEqual(expect.arrayContaining(lines.split(', ')));
});

test('95% of prices are right on seeded receipts of 3 to 30 lines', async () => {
  const [all, missed] = [[], []];
  for (let lines = 3; lines <= 30; lines++) {
    const { jpeg, items } = await receiptScene(100 + lines, lines);
    all.push(...items);
    missed.push(...pricesMissed(await reader.read(jpeg), items));
  }
  console.log(`${all.length - missed.length} of ${all.length} prices right`);
  expect(missed.length / all.length).toBeLessThanOrEqual(0.05);
}, 600_000);

test('light amounts on a dark screenshot are read', async () => {
  const text = await read(corpusFile('reports/amounts-dark.png'));
  expect(text).toContain('paper number silver button 471.46');
});
