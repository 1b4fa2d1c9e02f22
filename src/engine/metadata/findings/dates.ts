import type { Tags } from './exifTags';
import { xmpValue } from './xmp';

/** A clock's own reading, with no shift to any time zone. */
export interface Moment {
  /** `YYYY-MM-DD` */
  day: string;
  /** `HH:mm:ss` */
  time: string | undefined;
}

const stamp =
  /^\s*(\d{4})(?:(\d\d)(\d\d)|\D ?(\d\d?)\D ?(\d\d?))(?:[ T:]+(\d\d?)\D?(\d\d)(?:(?:[:.]|(?<!:\d\d)-)?(\d\d))?)?/;

// Nothing was photographed before, and unset clocks write year 0 or 1.
const firstYear = 1826;

const twoDigits = (number = '0'): string => number.padStart(2, '0');

/** Reads the forms of Exif, XMP and IPTC. A day that no calendar has is none. */
export const momentIn = (text: unknown): Moment | undefined => {
  const parts = typeof text === 'string' ? stamp.exec(text) : null;
  if (!parts) return undefined;
  const [, year, packedMonth, packedDay, month, date, ...clock] = parts;
  const day = `${year}-${twoDigits(packedMonth ?? month)}-${twoDigits(packedDay ?? date)}`;
  // A day past the month's end rolls over into the next.
  const exists =
    new Date(`${day}T00:00:00Z`).getUTCDate() === Number(day.slice(-2));
  if (!exists || Number(year) < firstYear) return undefined;
  // Some phones call the hour after midnight 24.
  const time = clock.map(twoDigits).join(':').replace(/^24/, '00');
  const isTime = clock[0] && /^([01]\d|2[0-3])(:[0-5]\d){2}$/.test(time);
  return { day, time: isTime ? time : undefined };
};

/** When the shutter went or the page was scanned; never when it was edited. */
export const takenIn = (exif: Tags[], xmp: string): Moment | undefined => {
  const moments = [
    ...exif.map((tags) => tags.DateTimeOriginal),
    xmpValue(xmp, 'DateTimeOriginal'),
    xmpValue(xmp, 'DateCreated'),
    ...exif.map((tags) => tags.CreateDate),
    xmpValue(xmp, 'DateTimeDigitized'),
    xmpValue(xmp, 'CreateDate'),
  ].flatMap((text) => momentIn(text) ?? []);
  const [first] = moments;
  return moments.find(({ day, time }) => day === first?.day && time) ?? first;
};

/** `YYYY-MM-DDTHH:mm:ss`; a day with no time begins at midnight. */
export const isoTime = ({ day, time = '00:00:00' }: Moment): string =>
  `${day}T${time}`;
