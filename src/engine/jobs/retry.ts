import {
  hasResult,
  imageOf,
  isReadable,
  needsBundle,
  presentBundle,
  unfinishedItems,
} from '../model/lookups';
import type { JobRecord } from '../model/record';
import type { Retry } from '../model/remedy';
import { asMade, vainRetries } from '../model/retries';
import type { OwnSettings } from '../model/settings';
import type { SourceImage } from '../model/sourceItem';

/** The results to make again, and what is to change for each. */
export interface Revision extends Omit<Retry, 'earlier'> {
  /** By the item's id. */
  changes: Partial<Record<string, OwnSettings>>;
}

export const canRetry = (record: JobRecord): boolean => {
  const { job, items } = record;
  const lacking = unfinishedItems(record).filter(
    (item) => !hasResult(record, item) || imageOf(record, item)?.outdated,
  );
  // Packing again without a picture would lose it.
  const canPack =
    !presentBundle(record) || record.images.every(({ gone }) => !gone);
  return (
    lacking.some(({ gone }) => !gone) ||
    (needsBundle(record) && canPack) ||
    (job.status !== 'done' &&
      items.some((item) => isReadable(item) && !item.gone))
  );
};

/** Clears old errors. Results to be replaced are only marked: they stay until then. */
export const reopened = (
  record: JobRecord,
  revision?: Revision,
): Partial<JobRecord> => {
  const retries = new Map<string | null, Retry>();
  const reopen = (item: SourceImage): SourceImage => {
    const change = revision?.changes[item.id];
    if (!revision || !change || item.gone) return { ...item, error: null };
    const { problem, remedy } = revision;
    const earlier = asMade(record, item).revised;
    retries.set(item.id, { problem, remedy, earlier });
    return { ...item, revised: { ...earlier, ...change }, error: null };
  };
  const items = record.items.map((item) =>
    isReadable(item) ? reopen(item) : item,
  );
  const images = record.images.map((image) => {
    const retry = retries.get(image.sourceId);
    return retry
      ? { ...image, outdated: true, retries: [...vainRetries(image), retry] }
      : image;
  });
  return { items, images };
};
