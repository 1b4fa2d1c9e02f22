import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { oddFigures, overrules, readsBetter } from '@/engine/scan/prices';
import { nodeTextReader } from '../../support/nodeTextReader';
import { pricesMissed, receiptScene } from '../../support/receiptScenes';
import { printedRows } from '../../support/textScenes';

const reader = await nodeTextReader();
afterAll(reader.close);

const wordsOf = (text) =>
  text.split(' ').map((text) => ({ text, confidence: 95 }));

const readDrawn = async (shapes) => {
  const svg = `<svg width="800" height="600" font-size="30" font-family="DejaVu Sans">
    <rect width="800" height="600" fill="#432"/>${shapes}</svg>`;
  return reader.read(await sharp(Buffer.from(svg)).png().toBuffer());
};

test('95% of prices are right, on short, long and faded receipts', async () => {
  const missed = [];
  for (const [seed, lines] of [
    [0, 3],
    [1, 30],
    [2, 7],
  ]) {
    const { jpeg, items } = await receiptScene(seed, lines);
    missed.push(...pricesMissed(await reader.read(jpeg), items));
  }
  expect(missed.length).toBeLessThanOrEqual(2);
});

test.each([8, 0])(
  'text beside a page tilted by %i° is kept',
  async (degrees) => {
    const text = await readDrawn(`
    <text x="200" y="70" fill="#fff">Keep for taxes</text>
    <g transform="rotate(${degrees} 400 350)">
      <rect x="180" y="180" width="440" height="340" fill="#eee"/>
      <text x="230" y="300">Total 12.50</text>
    </g>`);
    expect(text.split('\n').sort()).toEqual(['Keep for taxes', 'Total 12.50']);
  },
);

test("a whole number at the picture's very edge is not made a price", async () => {
  const rows = await printedRows(['Whole milk\t1.49', 'Points\t3525'])
    .extract({ left: 0, top: 0, width: 863, height: 124 })
    .png()
    .toBuffer();
  expect(await reader.read(rows)).toBe('Whole milk 1.49\nPoints 3525');
});

test('a reading with more letters and fewer prices loses', () => {
  const [whole, lost] = ['Tea 1.20 Bun 2.10', 'Corner Bakery Tea Bun'];
  expect(readsBetter(wordsOf(whole), wordsOf(lost))).toBe(true);
  expect(readsBetter(wordsOf(lost), wordsOf(whole))).toBe(false);
});

test.each([
  ['$1.20 2.10 25:52 14.949 4,20 3525 12 1,998.00', '25:52 14.949 4,20 3525'],
  ['1,20 2,10 4.20', '4.20'],
  ['Open 9:30 to 17:00', ''],
])('the figures to read again in "%s"', (page, odd) => {
  const found = oddFigures(wordsOf(page));
  expect(found.map(({ text }) => text).join(' ')).toBe(odd);
});

test.each([
  ['4.99', '4.93', 93, false],
  ['18.80', '18,80', 96, false],
  ['4.39', '4.99', 96, true],
  ['25:52', '25.52', 90, true],
  ['25:52', '2552', 96, false],
])(
  'on a page of points, %s read again as %s at %i is replaced: %s',
  (first, text, confidence, replaced) => {
    const page = [first, '3.80', '2.90'].map((text) => ({
      text,
      confidence: 80,
    }));
    expect(overrules({ text, confidence }, page[0], page)).toBe(replaced);
  },
);
