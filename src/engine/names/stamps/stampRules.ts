import * as date from './dates';
import { anyOf, masks, rule, words } from './parts';
import * as time from './times';

const { day, month } = date;
const { hour, sixty } = time;

const notAfter = (labels: string): string =>
  `(?<!(?:[#№]|(?:^|[^a-z])${words(labels)})[\\s_.:-]{0,2})`;
const references =
  'inv invoice order ref no nr isbn ean rechnung facture factura fattura';
const notAReference = notAfter(references);
const notAnIdentifier = notAfter(`${references} id passport roll reg account
  acct a/?c card licen[cs]e policy serial sn ticket case claim member student
  employee customer application app tracking item sku part pin code otp number
  num phone tel mobile aadhaar pnr snapchat received g[hxs]`);
const notAVersion = notAfter(
  `${references} v ver version rev build release ios android chapter section fig figure
  page flat house plot room`,
);
const standsAlone = (number: string): string =>
  // Neither a stretch of a hash, nor one of the three numbers in a Facebook name.
  `${notAnIdentifier}(?<!\\d[a-f]{1,6})${number}(?![a-f]{1,6}\\d|(?:_\\d+)*_[no]$)`;

// Since 2008, which leaves the numbers that Android's picker gives for names.
const seconds = '1[2-9]\\d{8}';
// A person puts a space before a number; a program does so only after these.
const byAProgram = `(?<!\\s)|(?<=${words('img image photo foto picture screenshot capture')}\\s)`;
const epoch = anyOf(
  `${seconds}(?:(?:\\d{3}){1,3}|\\.\\d{3,6})`,
  `(?:${byAProgram})${seconds}(?!\\s[a-z])`,
);
// A moment with random digits after it: every clock and count begins so.
const longRun = '[0-2]\\d{19,}';
const packedMoment = anyOf(
  `${date.recentYear}${month}${day}${hour}${sixty}${sixty}(?:\\d{3})?`,
  `^${month}${day}${date.recentYear}${hour}${sixty}`,
);

const sureDate = anyOf(date.ownDate, date.spelledDate);

const dateSign = new RegExp(
  `\\d{8}|(?<!\\d)\\d{6}(?!\\d)|\\d{7}\\D+\\d|\\d\\D+\\d+\\D+\\d|[月월${masks.month}${masks.ownDate}]`,
);

/** The surest first: each is tried only where those before it find nothing. */
export const dateRules = [
  // What most phones write, and all that most names need.
  rule(
    /\d{8}/,
    `20[0-6]\\d${month}${day}[_-]?${hour}${sixty}${sixty}(?:\\d{3})?(?=$|[_-][a-z]{3}(?![+-]?\\d)|\\()`,
    `(?<=^img-)20[0-6]\\d${month}${day}(?=-wa)`,
  ),
  // Office scanners write it straight after their model or a job's number.
  {
    sign: /\d{14}/,
    pattern: new RegExp(
      anyOf(
        `(?<=\\d{3})20[0-6]\\d${month}${day}${hour}${sixty}${sixty}`,
        `(?<=^SKM(?:BT)?_\\w{3,5})${date.recentYear}${month}${day}${hour}${sixty}\\d`,
      ) + '(?!\\d)',
    ),
  },
  // Java prints the year last.
  rule(
    new RegExp(masks.month),
    `${date.monthThenDay}[\\s_]${time.markedTime('\\D')}[\\s_][a-z]{3,4}(?:[+-]\\d\\d\\D\\d\\d)?[\\s_]${date.year}`,
  ),
  rule(dateSign, anyOf(sureDate, date.packedDate) + time.thenAnyTime),
  rule(dateSign, `${date.doubtfulDate}(?!\\d)${time.thenSureTime}`),
  rule(
    dateSign,
    `(?:${time.timeBefore})?${sureDate}`,
    notAReference + anyOf(date.packedDate, packedMoment),
    // Nokia's phones count on after the date.
    `^${day}${month}20[0-2]\\d{4}$`,
    notAVersion + date.shortDate,
    standsAlone(
      anyOf(longRun, epoch, `${date.sixDigitDate}(?:[_-]${hour}${sixty})?`),
    ),
  ),
];

export const timeRule = rule(
  /\d\D+\d|\d\W?[ap]\W*m|\d_[ap]m/i,
  `(?:${time.halfDayBefore})?${time.markedTime('[_.:-]', hour)}${time.halfDayAfter}?`,
  `(?<![a-z])(?=\\d+\\D?\\d)${time.twelveHourTime}`,
  `\\d\\d?:${sixty}(?::${sixty})?`,
  `(?=\\d+(?:h\\d+m|[時时点點시]))${time.unitTime}`,
);

/** A time that an unknown word parted from its date. */
export const strayTimeRule = rule(
  /\d{6}|\d\D\d/,
  `${anyOf(time.markedTime('[_.:-]'), hour + sixty + sixty)}${time.halfDayAfter}?`,
);

/** The zone after a time, which hints at a place. */
export const zoneRule = {
  sign: /[+-]\d/,
  pattern: new RegExp(
    `(?<=\\d[\\sT_-]${hour}[_.:-]?${sixty}[_.:-]?${sixty}${time.fraction})${time.offset}(?!\\d)`,
    'i',
  ),
};
