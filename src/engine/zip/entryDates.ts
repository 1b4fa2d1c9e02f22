import type { PrivacyLevel } from '../model/privacy';
import type { ZipEntry } from './layout';

/** jszip writes a date's UTC fields, and readers take them for local time. */
export type EntryDates = (entry: ZipEntry) => Date;

// The format counts years in seven bits.
const [firstYear, lastYear] = [1980, 2107];
const undated = new Date(Date.UTC(firstYear, 0, 1));

const localNow = (): Date => {
  const now = new Date();
  return new Date(now.getTime() - now.getTimezoneOffset() * 60_000);
};

/** The date taken where the level allows it; privacy never tells the time of packing. */
export const entryDates = (privacy: PrivacyLevel): EntryDates => {
  const otherwise = privacy === 'off' ? localNow() : undated;
  return ({ takenAt }) => {
    if (privacy === 'full' || !takenAt) return otherwise;
    const taken = new Date(`${takenAt}Z`);
    const year = taken.getUTCFullYear();
    return year >= firstYear && year <= lastYear ? taken : undated;
  };
};
