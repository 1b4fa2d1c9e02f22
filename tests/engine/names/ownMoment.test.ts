import dayjs from 'dayjs';
import { assert, constantFrom, date, integer, property } from 'fast-check';
import { describe, expect, it } from 'vitest';
import { named } from './named';

const moments = date({
  min: new Date('2002-01-01'),
  max: new Date('2035-12-31'),
  noInvalidDate: true,
}).map((moment) => dayjs(moment));
const local = 'YYYY-MM-DDTHH:mm:ss';

describe("a photo's own capture time", () => {
  it.each([
    ['passport 1706696100', 'passport'],
    ['order 1706667300123', 'order'],
    ['image 728388900.123456', 'image'],
    ['pic 133511697000000000', 'pic'],
    ['pic 65ba1da4', 'pic'],
    ['INV-20240131-A', 'INV-A'],
    ['roll 310124', 'roll'],
    ['v24.1.31 draft', 'v draft'],
    ['trip 2024131', 'trip'],
    ['trip 2024-31-01', 'trip'],
    ['trip 2024031', 'trip'],
    ['trip 25670131', 'trip'],
    ['trip 1130131', 'trip'],
    ['trip 31 Ionawr 2024', 'trip'],
    ['trip 31.I.2024', 'trip'],
    ['trip 31 Jan', 'trip'],
    ['trip 1月31日', 'trip'],
    ['trip 0131 1015', 'trip'],
    ['trip 101500', 'trip'],
    ['trip 10.15', 'trip'],
    ['trip 10h15', 'trip'],
    ['P1310042', 'P'],
    ['job 7720240131', 'job 77'],
    ['job 772401311015', 'job 77'],
  ])('goes from %s', (stem, expected) => {
    expect(named(stem, 'full', '2024-01-31T10:15:00')).toBe(expected);
    // A count of seconds is in UTC, and would tell the zone.
    const isCount = /^(passport|order|image|pic) /.test(stem);
    expect(named(stem, 'keepDate', '2024-01-31T10:15:00')).toBe(
      isCount ? expected : stem,
    );
  });

  it.each([
    'passport 1298765432',
    'passport 2024',
    'January 2024',
    'IMG_1015',
    'trip 1016',
    'P1010123',
    'INV-20240130-A',
    'page 1 of 31',
  ])('leaves %s', (stem) => {
    expect(named(stem, 'full', '2024-01-31T10:15:00')).toBe(stem);
  });

  it('goes in any order, padding and punctuation, even after a label', () => {
    const dates = constantFrom(
      ...['YYYY M D', 'YY MM DD', 'YYYY MM DD', 'D M YYYY', 'DD MM YY'],
      ...['M D YYYY', 'MM DD YY', 'D MMM YY', 'MMMM D YYYY', 'YY MMM DD'],
    );
    const times = constantFrom('', 'HH mm ss', 'HH mm', 'h mm ssA', 'hh mma');
    const marks = constantFrom('', ' ', '-', '_', '.', '·', '~');
    assert(
      property(moments, dates, times, marks, marks, (at, day, time, a, b) => {
        const stamp = `${day.replaceAll(' ', a)}_${time.replaceAll(' ', b)}`;
        const stem = `ref ${at.format(stamp)}`;
        expect(named(stem, 'full', at.format(local)), stem).toBe('ref');
      }),
      { numRuns: 2000 },
    );
  });

  it('goes as each locale writes it', () => {
    const locales = constantFrom(
      ...'en-US en-GB en-IN de fr es pt it nl sv fi pl cs hu tr ru uk el he ar-EG hi mr bn ta th vi id ja ko zh zh-TW my sw lt'.split(
        ' ',
      ),
    );
    const styles = constantFrom('short', 'medium', 'long');
    assert(
      property(moments, locales, styles, (at, locale, dateStyle) => {
        const stamp = at
          .toDate()
          .toLocaleString(locale, { dateStyle, timeStyle: 'medium' });
        expect(
          named(`Scan ${stamp}`, 'full', at.format(local)),
          `${locale} ${stamp}`,
        ).not.toMatch(/\p{Nd}/u);
      }),
      { numRuns: 2000 },
    );
  });

  it('does not take a labelled number of another day with it', () =>
    assert(
      property(
        integer({ min: 1e9, max: 1.7e9 }),
        constantFrom('passport ', 'roll ', 'id_', 'Asha '),
        (number, label) => {
          const stem = `${label}${number}`;
          expect(named(stem, 'full', '2024-01-31T10:15:00')).toBe(stem);
        },
      ),
      { numRuns: 500 },
    ));
});
