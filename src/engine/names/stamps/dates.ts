import { anyOf, gap, masks } from './parts';

// Thai, Persian and Arabic devices write the years of their own calendars.
export const year = '(?:19|2[05]|1[34])\\d\\d';
const photoYear = '(?:19[2-9]|20[0-6])\\d';
export const recentYear = '[12]\\d';
export const month = '(?:0[1-9]|1[0-2])';
export const day = '(?:0[1-9]|[12]\\d|3[01])';
const looseMonth = anyOf(month, '[1-9]');
const looseDay = anyOf(day, '[1-9]');

export const monthName = `${masks.month}+\\.?`;
export const ordinal = '(?:st|nd|rd|th|er|[ºª])?';
export const of = `${gap}(?:(?:de|of)[\\s_-])?`;
const weekday =
  '(?:(?<![a-z])(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?[\\s_,-]{1,2})?';
const dayOfMonth = looseDay + ordinal;
export const monthThenDay = weekday + monthName + gap + dayOfMonth;
export const letter = `[a-z\\u00c0-\\u1fff\\u3040-\\ud7ff${masks.month}]`;
const dateMark = '(?:\\.\\s|\\s-\\s|[\\s_./:,-])';
const hanNumber = '[〇零一二三四五六七八九十廿]';

const dayAndMonth = (mark: string, days: string, months: string): string =>
  anyOf(days + mark + months, months + mark + days) + mark;

export const ownDate = `${masks.ownDate}+[日일号號]?`;

/** Nothing but a date is written so. */
export const spelledDate = anyOf(
  `${year}${dateMark}${looseMonth}${dateMark}${looseDay}`,
  `(?:令和|平成|民國)?\\d{1,4}\\s?[年년]\\s?${looseMonth}\\s?[月월]\\s?${looseDay}\\s?[日일号號]?`,
  `${hanNumber}{2,4}年${hanNumber}{1,2}月${hanNumber}{1,3}[日号號]`,
  `${year}y${looseMonth}m${looseDay}d`,
  `(?<![a-z])[rh]\\d\\d?\\.${looseMonth}\\.${looseDay}`,
  dayAndMonth(dateMark, looseDay, looseMonth) + year,
  `(?:ngày\\s)?${looseDay}\\s(?:tháng|thg)\\s${looseMonth}(?:,|\\snăm)?\\s${year}`,
  `${weekday}${dayOfMonth}${of}${monthName}${of}${anyOf(`${year}(?:\\s[гр]\\.)?`, "'?\\d\\d(?![.:]\\d\\d[.:])")}`,
  `${monthThenDay}[\\s_,.-]{0,2}${year}`,
  `${year}${gap}${monthName}${gap}${looseDay}`,
);

export const packedDate = anyOf(
  photoYear + month + day,
  dayAndMonth('', day, month) + '20[0-3]\\d',
);

/** With a year of two digits, as a version or a section is also written. */
export const shortDate = anyOf(
  ...['\\.', '-', '_', '/', ':'].map(
    (mark) =>
      `(?<!\\d${mark})${dayAndMonth(mark, looseDay, looseMonth)}\\d\\d(?!${mark}\\d+${mark}\\d|\\.\\d)`,
  ),
  dayAndMonth('[./-]', day, month) + '\\d\\d(?!\\.\\d)',
  `${monthThenDay}[\\s_,.-]{1,2}'?\\d\\d(?![.:-]\\d)`,
);

export const sixDigitDate = anyOf(
  recentYear + month + day,
  dayAndMonth('', day, month) + recentYear,
);

/** These pass for ordinary numbers unless a time follows. */
export const doubtfulDate = anyOf(
  dayAndMonth(dateMark, looseDay, looseMonth) + '\\d\\d',
  `\\d{2,3}${dateMark}${looseMonth}${dateMark}${looseDay}`,
  `${year}${dateMark}${day}${dateMark}${month}`,
  `${photoYear}[_-]${month}${day}`,
  anyOf(photoYear + looseMonth + looseDay, year + month + day),
  dayAndMonth('', looseDay, looseMonth) + photoYear,
  dayAndMonth('', day, month) + '\\d\\d',
  `\\d\\d${month}${day}`,
  `(?<!\\d[./-])${looseDay}${gap}${letter}{3,14}${gap}${photoYear}`,
  monthThenDay,
  dayOfMonth + of + monthName,
  `${looseMonth}[月월]\\s?${looseDay}[日일]`,
);
