import { atom } from 'jotai';
import pLimit from 'p-limit';
import { device } from '@/device';
import { importPhoto } from '@/engine/intake/importPhoto';
import type { Incoming } from '@/engine/intake/importPhoto';
import { filesOfItem } from '@/engine/model/lookups';
import type { Draft } from '@/engine/model/draft';
import { jobFolder } from '@/engine/model/paths';
import type { DraftAction } from '@/engine/model/record';
import type { SourceItem } from '@/engine/model/sourceItem';
import type { Corners, Rotation } from '@/engine/picture';
import type { PickedFile } from '@/engine/ports';
import { store } from './store';

export interface OpenDraft extends Draft {
  /** Picked files that are still being read. */
  arriving: number;
}

export const draftAtom = atom<OpenDraft | null>(null);

const inLane = pLimit(device.codec.lanes);

const change = (
  id: string,
  how: (draft: OpenDraft) => Partial<OpenDraft>,
): void =>
  store.set(draftAtom, (draft) =>
    draft?.id === id ? { ...draft, ...how(draft) } : draft,
  );

/** Sets the selection's action, starting an empty selection if there is none. */
export const openDraft = (action: DraftAction): OpenDraft => {
  const open = store.get(draftAtom);
  const empty = {
    version: 2 as const,
    status: 'draft' as const,
    changedFields: {},
    id: device.newId(),
    items: [],
    arriving: 0,
  };
  const draft = { ...(open ?? empty), action };
  store.set(draftAtom, draft);
  return draft;
};

/** Adds files in the order given. Resolves with those of another type. */
export const addFiles = async (picked: Incoming[]): Promise<PickedFile[]> => {
  const { id } =
    store.get(draftAtom) ??
    openDraft(picked[0]?.kind === 'scan' ? 'pdf' : 'compress');
  const abandoned = (): boolean => store.get(draftAtom)?.id !== id;
  change(id, ({ arriving }) => ({ arriving: arriving + picked.length }));
  const imports = picked.map((file) => ({
    file,
    result: inLane(async () =>
      abandoned() ? file.discard() : importPhoto(device, id, file),
    ),
  }));

  const skipped: PickedFile[] = [];
  for (const { file, result } of imports) {
    const item = await result;
    if (item === null) skipped.push(file);
    change(id, ({ items, arriving }) => ({
      items: item ? [...items, item] : items,
      arriving: arriving - 1,
    }));
  }
  if (abandoned()) await device.files.remove(jobFolder(id));
  return skipped;
};

export const addScan = async (
  picked: PickedFile,
  corners: Corners,
  rotation: Rotation,
): Promise<void> =>
  void (await addFiles([
    { ...picked, kind: 'scan', edit: { corners, crop: null, rotation } },
  ]));

export const reorderDraft = (id: string, order: SourceItem[]): void =>
  change(id, ({ items }) => {
    const place = (item: SourceItem): number =>
      order.includes(item) ? order.indexOf(item) : order.length;
    return { items: [...items].sort((a, b) => place(a) - place(b)) };
  });

export const removeFromDraft = async (
  id: string,
  removed: SourceItem,
): Promise<void> => {
  change(id, ({ items }) => ({
    items: items.filter((item) => item.id !== removed.id),
  }));
  for (const path of filesOfItem(removed)) await device.files.remove(path);
};

export const discardDraft = async (): Promise<void> => {
  const draft = store.get(draftAtom);
  store.set(draftAtom, null);
  // Files that are still arriving remove the folder when they have landed.
  if (draft?.arriving === 0) await device.files.remove(jobFolder(draft.id));
};

/** Replaces a selection of photos. Scanned pages cannot be picked again, so they stay. */
export const startDraft = async (action: DraftAction): Promise<void> => {
  const open = store.get(draftAtom);
  const hasScans = open?.items.some(({ kind }) => kind === 'scan');
  const discarded = hasScans ? null : discardDraft();
  openDraft(action);
  await discarded;
};
