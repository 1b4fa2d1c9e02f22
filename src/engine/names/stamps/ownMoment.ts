import { letter, monthName, of, ordinal } from './dates';
import { anyOf, masks, whole } from './parts';
import { fraction, halfDayAfter, halfDayBefore, sixty } from './times';

/** How a name can spell the moment at which its own photo was taken. */
export interface OwnMoment {
  /** Masks the whole date, and counts of seconds that come to it. */
  maskDate(text: string): string;
  /** The time of day, or the day and month without their year. */
  part: RegExp;
}

const apart = `(?!(?<=\\d)\\d)${of}\\D{0,3}`;
const loose = (value: number): string =>
  value < 10 ? `0?${value}` : `${value}`;
const padded = (value: number): string => String(value).padStart(2, '0');

// Unix, Apple, Windows and .NET count from these years.
const origins = [1970, 2001, 1601, 1].map(
  (year) => new Date(0).setUTCFullYear(year) / 1000,
);
// A count is in UTC, and the file's clock may be in any zone.
const widestZone = 15 * 3600;

const isCountTo = (seconds: number, count: string): boolean =>
  origins.some((origin) => {
    const since = seconds - origin;
    // What follows the whole seconds is their fraction.
    const counts = [
      Number(count.slice(0, `${since}`.length)),
      parseInt(count, 16),
    ];
    return counts.some((each) => Math.abs(each - since) <= widestZone);
  });

const masked = (text: string): string =>
  masks.ownDate.repeat(Array.from(text).length);

export const ownMoment = (takenAt: string): OwnMoment => {
  const [year = 0, month = 0, day = 0, hour = 0, minute = 0, second = 0] =
    takenAt.split(/\D/).map(Number);
  const seconds = Date.parse(`${takenAt}Z`) / 1000;
  const dayOfYear = Math.floor(
    (seconds - Date.UTC(year, 0, 0) / 1000) / 86_400,
  );

  // Also as Thailand and Taiwan count them.
  const years = [year, year + 543].flatMap((each) => [
    each,
    padded(each % 100),
  ]);
  const y = anyOf(...[...years, year - 1911].map(String));
  // Between the right day and the right year, any word is the month.
  const m = anyOf(loose(month), `${letter}{1,14}`);
  const d = loose(day) + ordinal;
  const inOrder = (...parts: string[]): string =>
    anyOf(parts.join(''), parts.join(apart));
  const date = new RegExp(
    `(?<!\\d)${anyOf(
      inOrder(y, m, d),
      inOrder(d, m, y),
      inOrder(anyOf(loose(month), monthName), d, y),
      inOrder(`${year}`, d, loose(month)),
      `${year}\\D${padded(month)}${padded(day)}`,
      `${year}-?${String(dayOfYear).padStart(3, '0')}`,
    )}(?=(?:${anyOf(padded(hour), loose(hour))}${padded(minute)}\\d*)?(?!\\d))`,
    'gi',
  );

  const h = anyOf(loose(hour), loose(hour % 12 || 12));
  const named = anyOf(monthName, `${loose(month)}\\s?[月월]`);
  const part = whole(
    `(?:${halfDayBefore})?${h}${anyOf(
      `\\D{1,2}${loose(minute)}\\D{1,2}${anyOf(sixty, loose(second))}[s秒초]?${fraction}`,
      `${padded(minute)}${sixty}(?:\\d{3})?`,
      loose(minute) + loose(second),
      `(?:[^\\dx]|(?<=\\d\\d))${padded(minute)}`,
    )}${halfDayAfter}?`,
    `${d}${of}${monthName}`,
    `${named}${of}${d}[日일]?`,
    `${padded(day)}[._-]?${padded(month)}`,
    `${padded(month)}[._-]?${padded(day)}`,
    `${day}[./-]${month}`,
    `${month}[./-]${day}`,
    // Olympus begins a name with the month in one hexadecimal digit, and the day.
    `(?<=^[p_])${month.toString(16)}${padded(day)}\\d{4}`,
  );

  return {
    part,
    maskDate: (text) =>
      text
        .replace(date, (found) => (found.length > 4 ? masked(found) : found))
        .replace(
          /\d{9,}(?:\.\d+)?|(?<![a-z\d])[a-f\d]{8}(?![a-z\d])/gi,
          (count) => (isCountTo(seconds, count) ? masked(count) : count),
        ),
  };
};
