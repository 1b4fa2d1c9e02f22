import { assert, integer, property, string } from 'fast-check';
import { expect, test } from 'vitest';
import { numberRules } from '@/engine/model/settings';
import { readTypedNumber, splitTypedSize } from '@/engine/typedNumber';
import { formatBytes } from '@/engine/units';

const { targetKB, minKB, side, sideMm } = numberRules;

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
  ['১০০', 100],
  ['๑๐๐', 100],
  ['١٫٥ MB', 1500],
  ['100 KiB', 100],
  ['100 Ko', 100],
  ['2 Mo', 2000],
  ['100 КБ', 100],
  ['\u200f100\u200e KB\u202c', 100],
])('reads %j as %i KB', (typed, value) => {
  expect(readTypedNumber(typed, targetKB)).toBe(value);
});

test.each([
  ['', 'Enter a number from 10 KB to 10 MB.'],
  ['lots', 'Enter a number from 10 KB to 10 MB.'],
  ['1e3', 'Enter a number from 10 KB to 10 MB.'],
  ['-50', 'Enter a number from 10 KB to 10 MB.'],
  ['100 px', 'Enter a number from 10 KB to 10 MB.'],
  ['5constructor', 'Enter a number from 10 KB to 10 MB.'],
  ['9', 'Choose from 10 KB to 10 MB.'],
  ['10,001', 'Choose from 10 KB to 10 MB.'],
  ['99.5', 'Use a whole number of KB.'],
])('says what is wrong with %j', (typed, message) => {
  expect(readTypedNumber(typed, targetKB)).toBe(message);
});

test('counts a minimum in MB at 1,024', () => {
  const read = (typed) => readTypedNumber(typed, minKB);
  expect(['1 MB', '0.1 MB', '20 KiB'].map(read)).toEqual([1024, 103, 20]);
});

test('reads a length with decimals, and in cm or inches', () => {
  const read = (typed) => readTypedNumber(typed, sideMm);
  expect(['50.8', '50,800', '3,5 cm', '2 in'].map(read)).toEqual([
    50.8, 50.8, 35, 50.8,
  ]);
});

test.each([
  ['200x230', { width: '200', height: '230' }],
  ['٢٠٠ × ٢٣٠', { width: '200', height: '230' }],
  ['200px X 230px', { width: '200px', height: '230px', unit: 'px' }],
  ['3.5*4.5 cm', { width: '3.5 cm', height: '4.5 cm', unit: 'mm' }],
  ['35 mm x 45', { width: '35 mm', height: '45 mm', unit: 'mm' }],
  ['2" ✕ 2”', { width: '2in', height: '2in', unit: 'mm' }],
  ['200 px', null],
  ['200x', null],
])('splits %j into its sides', (typed, size) => {
  expect(splitTypedSize(typed)).toEqual(size);
});

test('reads any number in range as people in six countries write it', () => {
  assert(
    property(integer(side), (value) => {
      for (const locale of [
        'en-US',
        'de-DE',
        'fr-FR',
        'ar-EG',
        'fa-IR',
        'bn-BD',
      ]) {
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
