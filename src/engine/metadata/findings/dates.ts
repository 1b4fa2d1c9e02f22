import type { Evidence } from './evidence';
import { valueAt, valuesAt } from './evidence';
import { taken } from './places';

/** A clock's own reading, with no shift to any time zone. */
export interface Moment {
  /** `YYYY-MM-DD` */
  day: string;
  /** `HH:mm:ss` */
  time: string | undefined;
}

const stamp =
  /^\s*(\d{4})(?:(\d\d)(\d\d)|\D ?(\d\d?)\D ?(\d\d?))(?:[ T:]+(\d\d?)\D?(\d\d)(?:(?:[:.]|(?<!:\d\d)-)?(\d\d))?(?:[.\d]* ?([ap]\.?m|[上下]午))?)?/i;
const rfc1123Day = /^[a-z, ]*(\d\d?) ([a-z]{3})[a-z]* (\d{4}),?/i;
const months = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

// Nothing was photographed before, and unset clocks write year 0 or 1.
const firstYear = 1826;

const twoDigits = (number = '0'): string => number.padStart(2, '0');

const inNumbers = (text: string): string =>
  text.replace(
    rfc1123Day,
    (_, day: string, month: string, year: string) =>
      `${year}-${months.indexOf(month.toLowerCase()) + 1}-${day}`,
  );

const hourOfDay = (hour: number, half: string | undefined): number => {
  if (half && hour <= 12) return (hour % 12) + (/^[p下]/i.test(half) ? 12 : 0);
  // Some phones call the hour after midnight 24.
  return hour === 24 ? 0 : hour;
};

/** Reads the forms of Exif, XMP, IPTC and PNG. A day that no calendar has is none. */
export const momentIn = (text: unknown): Moment | undefined => {
  const parts = typeof text === 'string' && stamp.exec(inNumbers(text));
  if (!parts) return undefined;
  const [, year, packedMonth, packedDay, month, date, ...clock] = parts;
  const day = `${year}-${twoDigits(packedMonth ?? month)}-${twoDigits(packedDay ?? date)}`;
  // A day past the month's end rolls over into the next.
  const exists =
    new Date(`${day}T00:00:00Z`).getUTCDate() === Number(day.slice(-2));
  if (!exists || Number(year) < firstYear) return undefined;
  const [hour, minute, second, half] = clock;
  const time = [`${hourOfDay(Number(hour), half)}`, minute, second]
    .map(twoDigits)
    .join(':');
  const isTime = /^([01]\d|2[0-3])(:[0-5]\d){2}$/.test(time);
  return { day, time: isTime ? time : undefined };
};

/** When the shutter went or the page was scanned; never when it was edited. */
export const takenIn = (found: Evidence): Moment | undefined => {
  const moments = taken
    .flatMap(({ time, ...places }) => {
      const clock = (time && valueAt(found, time)) ?? '';
      return valuesAt(found, places).map((text) => `${text} ${clock}`);
    })
    .flatMap((text) => momentIn(text) ?? []);
  const [first] = moments;
  return moments.find(({ day, time }) => day === first?.day && time) ?? first;
};

/** `YYYY-MM-DDTHH:mm:ss`; a day with no time begins at midnight. */
export const isoTime = ({ day, time = '00:00:00' }: Moment): string =>
  `${day}T${time}`;
