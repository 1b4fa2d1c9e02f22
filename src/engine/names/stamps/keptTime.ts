import { packedDate, shortDate, sixDigitDate, spelledDate } from './dates';
import { loose, padded } from './ownDate';
import { anyOf } from './parts';

const anyDate = new RegExp(
  anyOf(spelledDate, packedDate, shortDate, sixDigitDate),
  'i',
);

const halfDay = /[ap]\W*m|[午오]/i;

/** Whether a stamp is a date alone, or has the hour and minute that the file keeps. */
export const tellsNoOtherTime = (
  stamp: string,
  takenAt: string | null,
): boolean => {
  const time = stamp.replace(anyDate, '');
  if (!/\d/.test(time)) return true;
  if (!takenAt) return false;
  const [hour = 0, minute = 0] = takenAt.slice(11).split(':').map(Number);
  const shownHour = halfDay.test(time) ? hour % 12 || 12 : hour;
  return new RegExp(`^\\D*${loose(shownHour)}\\D{0,2}${padded(minute)}`).test(
    time,
  );
};
