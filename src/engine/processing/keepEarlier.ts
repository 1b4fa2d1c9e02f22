import { imageOf, sizeOf } from '../model/lookups';
import type { OutputFile } from '../model/outputFile';
import type { JobRecord } from '../model/record';
import type { Problem } from '../model/remedy';
import { pendingRetry } from '../model/retries';
import type { SourceImage } from '../model/sourceItem';
import type { Size } from '../picture';

interface Attempt extends Pick<OutputFile, 'bytes' | 'notes'> {
  size: Size;
  fits: boolean;
}

// Black and white needs this much more height than greys to read as well.
const clearlyLarger = 1.3;

const improves = (
  problem: Problem,
  { bytes, notes, size, fits }: Attempt,
  earlier: OutputFile,
): boolean => {
  if (!fits && bytes >= earlier.bytes) return false;
  return (
    problem !== 'textTooSmall' ||
    !notes.includes('textTooSmall') ||
    size.height >= clearlyLarger * sizeOf(earlier).height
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
  if (improves(retry.problem, attempt, earlier)) return null;
  return {
    items: record.items.map((other) =>
      other.id === item.id ? { ...item, revised: retry.earlier } : other,
    ),
    images: record.images.map((image) =>
      image === earlier ? { ...image, outdated: false } : image,
    ),
  };
};
