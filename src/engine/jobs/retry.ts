import {
  hasResult,
  imageOf,
  isReadable,
  needsBundle,
  presentBundle,
  unfinishedItems,
} from '../model/lookups';
import type { JobRecord } from '../model/record';
import type { ChosenSettings } from '../model/settings';

/** Other settings, and the items whose results are to be made again with them. */
export interface Revision {
  settings: Partial<ChosenSettings>;
  itemIds: string[];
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
  { items, images, settings }: JobRecord,
  revision?: Revision,
): Partial<JobRecord> => {
  const redone = items
    .filter(isReadable)
    .filter(({ id, gone }) => !gone && revision?.itemIds.includes(id));
  return {
    items: items.map((item) =>
      isReadable(item) ? { ...item, error: null } : item,
    ),
    images: images.map((image) =>
      redone.some(({ id }) => id === image.sourceId)
        ? { ...image, outdated: true }
        : image,
    ),
    settings: { ...settings, ...revision?.settings },
  };
};
