import {
  illegibleImages,
  missedImages,
  wholeTargetMet,
} from '@/engine/jobs/verdict';
import { presentImages } from '@/engine/model/lookups';
import type { JobRecord } from '@/engine/model/record';
import { kilobyte } from '@/engine/units';

/** A limit as it was typed, where `formatBytes` would round it. */
export const limitWords = (sizeKB: number): string =>
  sizeKB < 1000 ? `${sizeKB} KB` : `${sizeKB / 1000} MB`;

/** A near miss must not round down to the target itself. */
export const missWords = (bytes: number, targetKB: number): string =>
  `Couldn't reach ${targetKB} KB; smallest is ${Math.max(Math.round(bytes / kilobyte), targetKB + 1)} KB`;

/** "1 of 9 is over 50 KB", or null where no limit was missed. */
export const overLimitWords = (record: JobRecord): string | null => {
  const limit = limitWords(record.settings.targetKB ?? 0);
  if (wholeTargetMet(record) === false) return `Over ${limit} in all`;
  const missed = missedImages(record).length;
  if (missed === 0) return null;
  const { length } = presentImages(record);
  return `${missed} of ${length} ${missed === 1 ? 'is' : 'are'} over ${limit}`;
};

export const illegibleWords = (record: JobRecord): string | null => {
  const illegible = illegibleImages(record).length;
  if (illegible === 0) return null;
  const { length } = presentImages(record);
  const where = length > 1 ? ` in ${illegible} of ${length}` : '';
  return `The text${where} is now too small to read well`;
};
