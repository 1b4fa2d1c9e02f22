import { assert, date, property, uniqueArray } from 'fast-check';
import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';
import { nameOutputs } from '@/engine/names';
import { named } from './named';

const namesOf = (stems, pattern = '{name}_small', privacy = 'full') =>
  nameOutputs(
    stems.map((name) => ({ name, extension: 'jpg' })),
    { pattern, privacy },
  ).map(({ name }) => name);
const [early, late] = ['IMG_20240131_101500', 'IMG_20240131_101612'];

describe('names that only their time told apart', () => {
  it.each([
    [
      [late, 'cat', early],
      ['IMG_01_small', 'cat_small', 'IMG_03_small'],
    ],
    [
      [early, 'cat'],
      ['IMG_small', 'cat_small'],
    ],
    [
      [early, early],
      ['IMG_small', 'IMG_small_2'],
    ],
    [
      [early, 'IMG', 'IMG'],
      ['IMG_01_small', 'IMG_small', 'IMG_small_2'],
    ],
    [
      ['20240131_101500', '20240131_101501'],
      ['photo_01_small', 'photo_02_small'],
    ],
    [
      [early, late, 'IMG_02'],
      ['IMG_01_small', 'IMG_02_small', 'IMG_02_small_2'],
    ],
  ])('%j become %j', (stems, expected) => {
    expect(namesOf(stems)).toEqual(expected.map((stem) => `${stem}.jpg`));
  });

  it('need no number from a pattern that has one, or with privacy off', () => {
    expect(namesOf([early, late], '{n}-{name}')).toEqual([
      '1-IMG.jpg',
      '2-IMG.jpg',
    ]);
    expect(namesOf([early, late], '{name}', 'off')).toEqual([
      `${early}.jpg`,
      `${late}.jpg`,
    ]);
  });

  it('sort as they were selected', () => {
    const stem = date({
      min: new Date('2010-01-01'),
      max: new Date('2032-12-31'),
      noInvalidDate: true,
    }).map((at) => `IMG_${dayjs(at).format('YYYYMMDD_HHmmss')}`);
    assert(
      property(
        uniqueArray(stem, { minLength: 2, maxLength: 130, size: 'max' }),
        (stems) => {
          const names = namesOf(stems);
          expect([...names].sort()).toEqual(names);
          expect(names.join()).toMatch(/^(IMG_\d{2,3}_small\.jpg,?)+$/);
        },
      ),
      { numRuns: 30 },
    );
  });
});

describe('a name under Keep the date taken', () => {
  const takenAt = '2024-01-31T22:15:07';

  it.each([
    'IMG_20240131_221507',
    'IMG20240131221506',
    'PXL_20240131_221507123.MP',
    '2024-01-31 22.15.07',
    'Photo 2024-01-31 at 10.15.07 PM',
    'Photo 31-01-24, 22 15 07',
    'IMG-20240201-WA0007',
    'Invoice 3 May 2023',
  ])('%s stays', (stem) => {
    expect(named(stem, 'keepDate', takenAt)).toBe(stem);
  });

  it.each([
    ['PXL_20240131_211507123', 'PXL'],
    ['PXL_20240131_101507123', 'PXL'],
    ['PXL_20240131_164507123', 'PXL'],
    ['PXL_20240201_031507123.MP', 'PXL_MP'],
    ['FB_IMG_1706735707123', 'FB_IMG'],
    ['17067357071238452917364509182736', 'photo'],
    ['IMG_20240131_221507 2024-02-03 09.00.00', 'IMG'],
  ])('%s tells another time, and becomes %s', (stem, expected) => {
    expect(named(stem, 'keepDate', takenAt)).toBe(expected);
  });

  it('keeps only a day where the file keeps no time', () => {
    expect(named('PXL_20240131_211507123', 'keepDate')).toBe('PXL');
    expect(named('IMG-20240131-WA0007', 'keepDate')).toBe(
      'IMG-20240131-WA0007',
    );
  });
});
