import { filesOfItem } from '../../model/lookups';
import { jobFolder, previewsFolder } from '../../model/paths';
import { interrupted, removeFiles } from './storedDraft';
import type { DraftContext } from './storedDraft';

/** What was just taken away. Its files stay until the removal is final. */
export interface Removal {
  written: Promise<void>;
  undo(): Promise<void>;
  deleteFiles(): Promise<void>;
}

export const removeItem = (
  context: DraftContext,
  itemId: string,
): Removal | null => {
  const { draft } = context;
  const place = draft.current?.items.findIndex(({ id }) => id === itemId) ?? -1;
  const item = draft.current?.items[place];
  if (!item) return null;
  return {
    written: draft.update(({ items }) => ({
      items: items.filter((other) => other !== item),
    })),
    undo: () =>
      draft.update(({ items }) => ({
        items: [...items.slice(0, place), item, ...items.slice(place)],
      })),
    deleteFiles: () => removeFiles(context, filesOfItem(item)),
  };
};

export const removeDraft = (context: DraftContext): Removal | null => {
  const { draft, tasks } = context;
  const removed = draft.current;
  if (!removed) return null;
  const imports = { jobId: removed.id };
  tasks.abort(imports);
  return {
    written: draft.delete(),
    undo() {
      draft.show(removed);
      return draft.update(interrupted);
    },
    async deleteFiles() {
      await tasks.settled(imports);
      await removeFiles(context, [jobFolder(removed.id), previewsFolder]);
    },
  };
};
