import { monthName, of, ordinal } from './dates';
import { counts, countsTo } from './ownCount';
import { loose, ownDateRule, padded, type Clock } from './ownDate';
import { anyOf, masks, rule, type Rule } from './parts';
import { fraction, halfDayAfter, halfDayBefore, sixty } from './times';

/** How a name can spell the moment at which its own photo was taken. */
export interface OwnMoment {
  /** Masks the whole date, and counts of seconds that come to it. */
  maskDate(text: string): string;
  /** The time of day, and the day and month without their year. */
  parts: Rule[];
}

const timeRule = ({ hour, minute, second }: Clock): Rule => {
  const h = anyOf(loose(hour), loose(hour % 12 || 12));
  const rest = anyOf(
    `\\D{1,2}${loose(minute)}\\D{1,2}${anyOf(sixty, loose(second))}[s秒초]?${fraction}`,
    `${padded(minute)}${sixty}(?:\\d{3})?`,
    loose(minute) + loose(second),
    `(?:[^\\dx]|(?<=\\d\\d))${padded(minute)}`,
  );
  return rule(
    new RegExp(`${h}\\D{0,2}${loose(minute)}`),
    `(?:${halfDayBefore})?${h}${rest}${halfDayAfter}?`,
  );
};

const dayRule = ({ month, day }: Clock): Rule =>
  rule(
    new RegExp(`${day}`),
    `${loose(day)}${ordinal}${of}${monthName}`,
    `${anyOf(monthName, `${loose(month)}\\s?[月월]`)}${of}${loose(day)}${ordinal}[日일]?`,
    `${padded(day)}[._-]?${padded(month)}`,
    `${padded(month)}[._-]?${padded(day)}`,
    `${day}[./-]${month}`,
    `${month}[./-]${day}`,
    // Olympus begins a name with the month in one hexadecimal digit, and the day.
    `(?<=^[p_])${month.toString(16)}${padded(day)}\\d{4}`,
  );

/** So many right digits in a row are no chance, even inside a longer number. */
const amongDigitsRule = ({ year, month, day, hour, minute }: Clock): Rule => {
  const [m, d] = [padded(month), padded(day)];
  const time = `${padded(hour)}${padded(minute)}(?:${sixty})?`;
  const inFull = anyOf(`${year}${m}${d}`, `${d}${m}${year}`, `${m}${d}${year}`);
  return {
    sign: /\d{9}/,
    pattern: new RegExp(
      `${inFull}(?:${time})?|${padded(year % 100)}${m}${d}${time}`,
    ),
  };
};

const masked = (text: string): string =>
  masks.ownDate.repeat(Array.from(text).length);

// Four digits are more often a counter than a whole date.
const shortestDate = 5;

export const ownMoment = (takenAt: string): OwnMoment => {
  const [year = 0, month = 0, day = 0, hour = 0, minute = 0, second = 0] =
    takenAt.split(/\D/).map(Number);
  const clock = { year, month, day, hour, minute, second };
  const { sign, pattern } = ownDateRule(clock);
  const maskSpelled = (text: string): string =>
    text.replace(pattern, (date) =>
      date.length < shortestDate ? date : masked(date),
    );
  return {
    parts: [amongDigitsRule(clock), timeRule(clock), dayRule(clock)],
    maskDate: (text) =>
      (sign.test(text) ? maskSpelled(text) : text).replace(counts, (count) =>
        countsTo(takenAt, count) ? masked(count) : count,
      ),
  };
};
