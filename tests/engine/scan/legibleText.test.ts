import { expect, test } from 'vitest';
import { isLegible } from '@/engine/scan/legibleText';

test.each([
  ['a page with doubtful words', { Total: 95, '12.50': 41, Thx: 12 }, true],
  ['a lone number', { 42: 96 }, true],
  ['accented letters', { çà: 96 }, true],
  ['nothing', {}, false],
  ['specks', { '|': 93, a: 88 }, false],
  ['sure scraps', { A: 91, Z: 86, ee: 90, FAR: 67, megs: 32 }, false],
  ['texture', { wink: 39, ee: 85, BREEpo: 19 }, false],
])('%s is legible or not', (_, words, expected) => {
  const recognised = Object.entries(words).map(([text, confidence]) => ({
    text,
    confidence,
  }));
  expect(isLegible(recognised)).toBe(expected);
});
