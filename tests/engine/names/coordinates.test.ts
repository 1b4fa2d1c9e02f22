import { assert, constantFrom, double, property } from 'fast-check';
import { describe, expect, it } from 'vitest';
import { named } from './named';

describe.each(['full', 'keepDate'])('coordinates at %s', (privacy) => {
  it.each([
    '48.8584,2.2945',
    '-33.8688_151.2093',
    '(48.858, -2.294)',
    '48,8584 2,2945',
    '48_85840_2_29450',
    '48.8584N_2.2945E',
    'N48.8584 E2.2945',
    '48.86° N, 2.29° E',
    'Lat_48.8584_Long_-2.2945',
    'lat=48.85 lng=2.29',
    `48°51'30.2"N 2°17'40.1"E`,
    '48°51′30″ 2°17′40″',
    '48°51_30.2_N 2°17_40.1_E',
    '48_51_30N_2_17_40E',
    '48d51m30sN 2d17m40sE',
    'N48 51.504 E002 17.670',
    '485130N0021740E',
    '+48.8584+002.2945',
    '@48.8584,2.2945,17z',
    '北纬39.9042 东经116.4074',
    '٤٨٫٨٥٨٤، ٢٫٢٩٤٥',
    '8FW4V75V+8Q',
    '31U 448252 5411933',
    '31U DQ 48252 11933',
  ])('%s goes', (position) => {
    expect(named(`tower ${position} east`, privacy)).toBe('tower east');
  });

  it.each(['plan 1.25 x 2.50', 'S01E02', 'oven 180°', 'N95 mask', 'S23 E5'])(
    '%s stays',
    (stem) => expect(named(stem, privacy)).toBe(stem),
  );

  it('leaves no digit of any position', () => {
    const angle = (most) => double({ min: -most, max: most, noNaN: true });
    const side = (value, sides) => sides[value < 0 ? 1 : 0];
    const parts = (value) => {
      const seconds = Math.floor(Math.abs(value) * 3600);
      return `${Math.floor(seconds / 3600)}°${Math.floor(seconds / 60) % 60}'${seconds % 60}"`;
    };
    const spellings = constantFrom(
      (value) => value.toFixed(6),
      (value, sides) => Math.abs(value).toFixed(4) + side(value, sides),
      (value, sides) => side(value, sides) + Math.abs(value).toFixed(5),
      (value, sides) => parts(value) + side(value, sides),
    );
    const marks = constantFrom(' ', '_', ',', ', ');
    assert(
      property(angle(90), angle(179), spellings, marks, (a, b, spell, mark) => {
        const stem = `IMG_${spell(a, 'NS')}${mark}${spell(b, 'EW')}`;
        expect(named(stem, privacy), stem).toBe('IMG');
      }),
      { numRuns: 1000 },
    );
  });
});

it.each([
  ['full', 'IMG'],
  ['keepDate', 'IMG_20240131_101500'],
  ['off', 'IMG_20240131_101500+0100_48.8584_2.2945'],
])('a name with a time, its zone and a place, at %s', (privacy, expected) => {
  expect(
    named(
      'IMG_20240131_101500+0100_48.8584_2.2945',
      privacy,
      '2024-01-31T10:15:00',
    ),
  ).toBe(expected);
});
