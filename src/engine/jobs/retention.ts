import { limits } from '../limits';
import {
  hasResult,
  imageOf,
  isFinished,
  isReadable,
  totalBytes,
} from '../model/lookups';
import type { JobRecord } from '../model/record';
import type { SourceImage, SourceItem } from '../model/sourceItem';
import type { StoredJob } from '../model/storedJob';
import type { Files } from '../ports';

const maxCopyBytes = 200_000_000;

/** Its result was saved or shared, alone or in the ZIP or PDF. */
const isExported = (record: JobRecord, item: SourceItem): boolean => {
  const { job, bundle } = record;
  const image = imageOf(record, item);
  if (job.shared) return hasResult(record, item);
  if (!image) return false;
  const packed = bundle?.outdated === false ? [bundle] : [];
  return [image, ...packed].some(({ savedTo }) => savedTo !== 'none');
};

/** Unlike a photo, such a page exists nowhere else. */
export const hasUnsavedScans = (record: JobRecord): boolean =>
  record.items.some(
    (item) =>
      item.kind === 'scan' &&
      isReadable(item) &&
      (!item.gone || hasResult(record, item)) &&
      !isExported(record, item),
  );

/** The pictures whose results exist only in the app. */
export const unsavedItems = (record: JobRecord): SourceItem[] =>
  record.items.filter(
    (item) => hasResult(record, item) && !isExported(record, item),
  );

const isSaved = (record: JobRecord): boolean =>
  record.job.status === 'done' && unsavedItems(record).length === 0;

export const expiredJobs = (newestFirst: JobRecord[]): JobRecord[] =>
  newestFirst
    .slice(limits.recentJobs)
    .filter((record) => !hasUnsavedScans(record));

const copiesIn = ({ items }: JobRecord): SourceImage[] =>
  items
    .filter(isReadable)
    .filter(({ kind, gone }) => kind === 'photo' && !gone);

/**
 * The copies of picked photos to free, oldest first, so that the rest fit. One that
 * still waits for its result stays, or Retry could not make it.
 */
export const copiesToFree = (
  newestFirst: JobRecord[],
  isBusy: (record: JobRecord) => boolean,
  allowedBytes = maxCopyBytes,
): SourceImage[] => {
  const ended = newestFirst.filter(({ job }) => job.status !== 'running');
  let excess = totalBytes(ended.flatMap(copiesIn)) - allowedBytes;
  return ended
    .filter((record) => record !== newestFirst[0] || isSaved(record))
    .filter((record) => !isBusy(record))
    .reverse()
    .flatMap((record) =>
      copiesIn(record).filter((item) => isFinished(record, item)),
    )
    .filter(({ bytes }) => (excess -= bytes) + bytes > 0);
};

/** The record goes first, so an interruption leaves only files to sweep. */
export const freeCopies = async (
  files: Files,
  storedJob: StoredJob,
  copies: SourceImage[],
): Promise<void> => {
  const ids = new Set(copies.map(({ id }) => id));
  const own = copiesIn(storedJob.record).filter(({ id }) => ids.has(id));
  if (own.length === 0) return;
  await storedJob.update(({ items }) => ({
    items: items.map((item) =>
      ids.has(item.id) && isReadable(item) ? { ...item, gone: true } : item,
    ),
  }));
  for (const { uri } of own) await files.remove(uri);
};
