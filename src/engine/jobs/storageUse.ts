import type { Draft } from '../model/draft';
import {
  isReadable,
  presentBundle,
  presentImages,
  totalBytes,
} from '../model/lookups';
import type { JobRecord } from '../model/record';
import { copiesToFree } from './retention';

/** What the records account for; thumbnails and texts add a little. */
export const storageUse = (
  newestFirst: JobRecord[],
  draft: Draft | null,
): { inUse: number; freeable: number } => {
  const sources = [...newestFirst, ...(draft ? [draft] : [])]
    .flatMap(({ items }) => items.filter(isReadable))
    .filter(({ gone }) => !gone);
  const results = newestFirst.flatMap((record) =>
    presentImages(record).concat(presentBundle(record) ?? []),
  );
  return {
    inUse: totalBytes(sources) + totalBytes(results),
    freeable: totalBytes(copiesToFree(newestFirst, () => false, 0)),
  };
};
