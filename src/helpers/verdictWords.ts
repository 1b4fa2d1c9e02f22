import {
  illegibleResults,
  missedResults,
  wholeTargetMet,
} from '@/engine/jobs/verdict';
import { presentImages } from '@/engine/model/lookups';
import type { JobRecord } from '@/engine/model/record';
import { vainRetries } from '@/engine/model/retries';
import { settingsOf } from '@/engine/model/sourceItem';
import { kilobyte } from '@/engine/units';

/** A limit as it was typed, where `formatBytes` would round it. */
export const limitWords = (sizeKB: number): string =>
  sizeKB < 1000 ? `${sizeKB} KB` : `${sizeKB / 1000} MB`;

/** A near miss must not round down to the target itself. */
export const missWords = (bytes: number, targetKB: number): string =>
  `Couldn't reach ${targetKB} KB; smallest is ${Math.max(Math.round(bytes / kilobyte), targetKB + 1)} KB`;

/** "1 of 9 is over 50 KB", or null where no limit was missed. */
export const overLimitWords = (record: JobRecord): string | null => {
  if (wholeTargetMet(record) === false)
    return `Over ${limitWords(record.settings.targetKB ?? 0)} in all`;
  const missed = missedResults(record);
  const [limit, other] = new Set(
    missed.map(({ item }) => settingsOf(record.settings, item).targetKB),
  );
  if (!limit) return null;
  const over = `over ${other ? 'their limits' : limitWords(limit)}`;
  const { length } = presentImages(record);
  if (record.items.length === 1) return `The file is ${over}`;
  return `${missed.length} of ${length} ${missed.length === 1 ? 'is' : 'are'} ${over}`;
};

export const illegibleWords = (record: JobRecord): string | null => {
  const illegible = illegibleResults(record).length;
  if (illegible === 0) return null;
  const { length } = presentImages(record);
  const where = length > 1 ? ` in ${illegible} of ${length}` : '';
  return `The text${where} is now too small to read well`;
};

/** Null where every retry gave something better. */
export const vainRetryWords = (record: JobRecord): string | null => {
  const images = presentImages(record);
  const kept = images.filter((image) => vainRetries(image).length > 0).length;
  if (kept === 0) return null;
  return images.length === 1
    ? 'The retry did not help, so the earlier result is kept.'
    : `The retry did not help ${kept} of ${images.length}, whose earlier ${kept === 1 ? 'result is' : 'results are'} kept.`;
};
