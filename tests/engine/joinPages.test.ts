import { expect, test } from 'vitest';
import { joinPages } from '@/engine/joinPages';

test('pages are marked by their own numbers, and a lone page is not', () => {
  expect(joinPages(['one', '', null, 'four'])).toBe(
    '--- Page 1 ---\none\n\n--- Page 4 ---\nfour',
  );
  expect(joinPages(['one'])).toBe('one');
  expect(joinPages(['', undefined])).toBe('');
});
