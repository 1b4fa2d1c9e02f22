import { assert, integer, property, string } from 'fast-check';
import { expect, test } from 'vitest';
import { numberRules } from '@/engine/model/settings';
import { readTypedNumber } from '@/engine/typedNumber';
import { formatBytes } from '@/engine/units';

const { targetKB, side } = numberRules;

test.each([
  [' 100 ', 100],
  ['1,000', 1000],
  ['1.000', 1000],
  ['1 000', 1000],
  ['1\u202f000', 1000],
  ['100kb', 100],
  ['100 KB', 100],
  ['100.0', 100],
  ['1.5 MB', 1500],
  ['1,5mb', 1500],
  ['1.100 MB', 1100],
  ['0100', 100],
  ['１００', 100],
  ['٢٥٠', 250],
])('reads %j as %i KB', (typed, value) => {
  expect(readTypedNumber(typed, targetKB)).toBe(value);
});

test.each([
  ['', 'Enter a number from 10 to 10,000 KB.'],
  ['lots', 'Enter a number from 10 to 10,000 KB.'],
  ['1e3', 'Enter a number from 10 to 10,000 KB.'],
  ['-50', 'Enter a number from 10 to 10,000 KB.'],
  ['100 px', 'Enter a number from 10 to 10,000 KB.'],
  ['5constructor', 'Enter a number from 10 to 10,000 KB.'],
  ['9', 'Choose from 10 to 10,000 KB.'],
  ['10,001', 'Choose from 10 to 10,000 KB.'],
  ['99.5', 'Use a whole number of KB.'],
])('says what is wrong with %j', (typed, message) => {
  expect(readTypedNumber(typed, targetKB)).toBe(message);
});

test('reads any number in range as English, German and French write it', () => {
  assert(
    property(integer(side), (value) => {
      for (const locale of ['en-US', 'de-DE', 'fr-FR']) {
        expect(readTypedNumber(value.toLocaleString(locale), side)).toBe(value);
      }
    }),
  );
});

test('never gives a number outside the range', () => {
  assert(
    property(string(), (typed) => {
      const value = readTypedNumber(typed, targetKB);
      return typeof value === 'string' || (value >= 10 && value <= 10_000);
    }),
  );
});

test('shows sizes with 1,000 bytes to the KB', () => {
  expect([999, 99_600, 999_600, 3_308_686, 4e9].map(formatBytes)).toEqual([
    '999 B',
    '100 KB',
    '1 MB',
    '3.3 MB',
    '4 GB',
  ]);
});
