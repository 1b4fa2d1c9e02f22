import { imageOf, sizeOf } from '../model/lookups';
import type { OutputFile } from '../model/outputFile';
import type { JobRecord } from '../model/record';
import type { Retry } from '../model/remedy';
import { pendingRetry } from '../model/retries';
import type { SourceImage } from '../model/sourceItem';
import type { Size } from '../picture';

interface Attempt extends Pick<OutputFile, 'bytes' | 'notes'> {
  size: Size;
  fits: boolean;
}

/** The growth from which text reads better. Black and white has no greys to help it. */
const leastGrowth = (remedy: Retry['remedy']): number =>
  remedy === 'bw' ? 1.3 : 1.1;

const improves = (
  { problem, remedy }: Retry,
  { bytes, notes, size, fits }: Attempt,
  earlier: OutputFile,
): boolean => {
  if (!fits && bytes >= earlier.bytes) return false;
  return (
    problem !== 'textTooSmall' ||
    !notes.includes('textTooSmall') ||
    size.height >= leastGrowth(remedy) * sizeOf(earlier).height
  );
};

/**
 * Where a retry did no better than the result that it set out to replace, the change
 * to the record that keeps that result and its settings. Otherwise null.
 */
export const keepEarlier = (
  record: JobRecord,
  item: SourceImage,
  attempt: Attempt,
): Partial<JobRecord> | null => {
  const earlier = imageOf(record, item);
  const retry = pendingRetry(earlier);
  if (!earlier || earlier.gone || !retry) return null;
  if (improves(retry, attempt, earlier)) return null;
  return {
    items: record.items.map((other) =>
      other.id === item.id ? { ...item, revised: retry.earlier } : other,
    ),
    images: record.images.map((image) =>
      image === earlier ? { ...image, outdated: false } : image,
    ),
  };
};
