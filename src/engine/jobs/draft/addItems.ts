import pLimit from 'p-limit';
import { Failure, throwIfCancelled } from '../../failure';
import { importPhoto } from '../../intake/importPhoto';
import type { Incoming } from '../../intake/importPhoto';
import { filesOfItem } from '../../model/lookups';
import type { PictureEdit } from '../../model/edit';
import type { SourceItem } from '../../model/sourceItem';
import { photosAtOnce } from '../../photosAtOnce';
import type { PickedFile } from '../../ports';
import { removeFiles } from './storedDraft';
import type { DraftContext } from './storedDraft';

/** Counts the files as arriving in the open selection for as long as they are read. */
const importing = <Result>(
  { draft, tasks }: DraftContext,
  count: number,
  work: (jobId: string, signal: AbortSignal) => Promise<Result>,
): Promise<Result> => {
  const open = draft.current;
  if (!open) throw new Error('No selection is open.');
  // Stored, so that a restart can tell how many it cost. A later write reports a failure.
  draft
    .update(({ arriving, unread }) => ({
      arriving: arriving + count,
      unread: Math.max(0, unread - count),
    }))
    .catch(() => undefined);
  return tasks.start({ jobId: open.id, kind: 'import' }, (signal) =>
    work(open.id, signal),
  );
};

const append = (
  { draft }: DraftContext,
  item: SourceItem | null,
  own?: Incoming['ownFields'],
): Promise<void> =>
  draft.update(({ items, ownFields, arriving }) => ({
    items: item ? [...items, item] : items,
    ownFields: item && own ? { ...ownFields, [item.id]: own } : ownFields,
    arriving: arriving - 1,
  }));

/** Adds files in the order given. Resolves with those of another type. */
export const addFiles = (
  context: DraftContext,
  picked: Incoming[],
): Promise<PickedFile[]> =>
  importing(context, picked.length, async (jobId, signal) => {
    const { device } = context;
    const round = photosAtOnce(picked.length, device.codec);
    const inLane = pLimit(round);
    const read = async (
      file: Incoming,
      index: number,
    ): Promise<SourceItem | null> => {
      if (!signal.aborted)
        return importPhoto(device, jobId, file, index < round);
      await file.discard();
      return null;
    };
    const imports = picked.map((file, index) => ({
      file,
      item: inLane(read, file, index),
    }));

    const skipped: PickedFile[] = [];
    let written = Promise.resolve();
    for (const { file, item: pending } of imports) {
      const item = await pending;
      if (signal.aborted) {
        await removeFiles(context, item ? filesOfItem(item) : []);
        continue;
      }
      if (!item) skipped.push(file);
      // Each write holds the whole selection, so only the last one has to succeed.
      written = append(context, item, file.ownFields);
      written.catch(() => undefined);
    }
    throwIfCancelled(signal);
    await written;
    return skipped;
  });

/** Resolves only once the page is stored. Otherwise the shot is left as it was. */
export const addScan = (
  context: DraftContext,
  shot: PickedFile,
  edit: PictureEdit,
): Promise<void> =>
  importing(context, 1, async (jobId, signal) => {
    const page = await importPhoto(context.device, jobId, {
      ...shot,
      kind: 'scan',
      edit,
      discard: () => Promise.resolve(),
    });
    try {
      throwIfCancelled(signal);
      await append(context, page?.facts ? page : null);
      if (!page?.facts) {
        throw new Failure('corrupt', page?.error ?? 'The page cannot be read.');
      }
    } catch (error) {
      await context.draft
        .update(({ items }) => ({
          items: items.filter((item) => item !== page),
        }))
        .catch(() => undefined);
      await removeFiles(context, page ? filesOfItem(page) : []);
      throw error;
    }
  });
