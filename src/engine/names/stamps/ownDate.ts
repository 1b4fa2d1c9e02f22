import { letter, monthName, of, ordinal } from './dates';
import { anyOf, rule, type Rule } from './parts';

export type Clock = Record<
  'year' | 'month' | 'day' | 'hour' | 'minute' | 'second',
  number
>;

export const padded = (value: number): string => String(value).padStart(2, '0');
export const loose = (value: number): string =>
  value < 10 ? `0?${value}` : `${value}`;

const apart = `(?!(?<=\\d)\\d)${of}\\D{0,3}`;
const inOrder = (...parts: string[]): string =>
  anyOf(parts.join(''), parts.join(apart));

/** One day with its year, in any order, padding and punctuation. */
export const ownDateRule = ({
  year,
  month,
  day,
  hour,
  minute,
}: Clock): Rule => {
  // Also as Thailand and Taiwan count them.
  const years = [year, year + 543].flatMap((each) => [
    each,
    padded(each % 100),
  ]);
  const y = anyOf(...[...years, year - 1911].map(String));
  // Between the right day and the right year, any word is the month.
  const m = anyOf(loose(month), `${letter}{1,14}`);
  const d = loose(day) + ordinal;
  const dayOfYear =
    (Date.UTC(year, month - 1, day) - Date.UTC(year, 0, 0)) / 86_400_000;
  const byCount = `${year}-?${String(dayOfYear).padStart(3, '0')}`;
  const date = anyOf(
    inOrder(y, m, d),
    inOrder(d, m, y),
    inOrder(anyOf(loose(month), monthName), d, y),
    inOrder(`${year}`, d, loose(month)),
    `${year}\\D${padded(month)}${padded(day)}`,
    byCount,
  );
  return rule(
    new RegExp(`^(?=.*${day}).*${y}|${byCount}`),
    `${date}(?:${loose(hour)}${padded(minute)}\\d*)?`,
  );
};
