import { expect, test } from 'vitest';
import { legibleText } from '@/engine/scan/legibleText';

const line = (...words) =>
  words.map(([text, confidence]) => ({ text, confidence }));

test('a page keeps its lines, doubtful words included', () => {
  expect(
    legibleText([line(['Total', 95], ['12.50', 41]), line(['Thx', 12])]),
  ).toBe('Total 12.50\nThx');
});

test('a lone number is text', () => {
  expect(legibleText([line(['42', 96])])).toBe('42');
});

test.each([
  ['nothing', []],
  ['specks', [line(['|', 93], ['a', 88])]],
  ['texture', [line(['wink', 39], ['ee', 85]), line(['BREEpo', 19])]],
])('%s is no text', (_, lines) => {
  expect(legibleText(lines)).toBe('');
});
