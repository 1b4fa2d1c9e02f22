import {
  failedItems,
  hasResult,
  imageOf,
  itemLabel,
  needsBundle,
  presentBundle,
} from '@/engine/model/lookups';
import type { JobRecord } from '@/engine/model/record';
import { countOf, listOf } from '@/helpers/words';

const bundleWords = (record: JobRecord): string | false => {
  const kind = record.settings.output.toUpperCase();
  if (record.bundle?.gone)
    return `The system removed the ${kind} to free space.`;
  if (!needsBundle(record)) return false;
  return record.bundle
    ? `The ${kind} is still the earlier one.`
    : `The ${kind} was not made, so Save gives the separate pictures.`;
};

/** What is missing from a job, and why. Empty where nothing is. */
export const statusWords = (record: JobRecord): string => {
  const { job, items, images, settings } = record;
  const lacking = items.filter((item) => !hasResult(record, item));
  const removed = lacking.filter((item) => imageOf(record, item));
  const failed = failedItems(record);
  const where = presentBundle(record)
    ? ` and did not go into the ${settings.output.toUpperCase()}`
    : '';
  const stopped = job.status !== 'done';
  const lostTexts =
    job.action === 'ocr' && !stopped ? lacking.length - failed.length : 0;
  const gone = removed.length + lostTexts;
  return [
    job.status === 'cancelled' && 'Cancelled.',
    job.status === 'failed' && 'Failed.',
    job.error,
    stopped && `${items.length - lacking.length} of ${items.length} finished.`,
    !stopped &&
      failed.length > 0 &&
      `${countOf(failed.length, 'file')} failed${where}: ${listOf(failed.map(itemLabel))}.`,
    images.some(({ outdated, gone }) => outdated && !gone) &&
      'Results that were not made again are kept as they were.',
    gone > 0 &&
      `The system removed ${countOf(gone, 'result')} to free space. Copies that you saved are not affected.`,
    bundleWords(record),
  ]
    .filter(Boolean)
    .join(' ');
};
