import { atom } from 'jotai';
import { device } from '@/device';
import type { Draft } from '@/engine/model/draft';
import { isReadable } from '@/engine/model/lookups';
import { ownSettingsFor } from '@/engine/model/ownFields';
import type { Prefs } from '@/engine/model/prefs';
import type { ChosenSettings } from '@/engine/model/settings';
import { validFields } from '@/engine/model/settingsFields';
import type { ChangedFields } from '@/engine/model/settingsFields';
import type { SourceImage } from '@/engine/model/sourceItem';
import { settingsFor } from '@/engine/model/settingsForm';
import { noEdit, type PictureEdit } from '@/engine/model/edit';
import type { Corners, Rotation } from '@/engine/picture';
import type { PickedFile } from '@/engine/ports';
import { attempt, toast, undoMs } from '@/helpers/toasts';
import { jobManager, openDraftAtom } from './jobs';
import { prefsAtom } from './prefs';

const { draft: selection } = jobManager;

/** A stored choice of WebP falls back to the default where it cannot be written. */
export const writableFields = (stored: Draft['changedFields']): ChangedFields =>
  Object.fromEntries(
    Object.entries(validFields(stored)).filter(
      ([name, value]) =>
        device.codec.encodesWebp ||
        value !== 'webp' ||
        !['format', 'convertPng'].includes(name),
    ),
  );

export const draftAtom = atom((get) => get(openDraftAtom));

/** The selection, with only the choices that this device can carry out. */
export const workable = (draft: Draft): Draft => ({
  ...draft,
  changedFields: writableFields(draft.changedFields),
  ownFields: Object.fromEntries(
    Object.entries(draft.ownFields).map(([id, own]) => [
      id,
      writableFields(own),
    ]),
  ),
});

export interface DraftJob {
  action: Draft['action'];
  settings: ChosenSettings;
  /** The readable ones, each with its `own` settings. */
  items: SourceImage[];
}

export const jobOf = (stored: Draft, prefs: Prefs): DraftJob => {
  const draft = workable(stored);
  const items = draft.items
    .map((item, order) => ({ ...item, order }))
    .filter(isReadable)
    .map((item) => ({ ...item, own: ownSettingsFor(draft, prefs, item.id) }));
  return { action: draft.action, settings: settingsFor(draft, prefs), items };
};

/** What Process would make now. */
export const draftJobAtom = atom((get) => {
  const draft = get(draftAtom);
  return draft && jobOf(draft, get(prefsAtom));
});

export const editDraftItem = (
  itemId: string,
  edit: PictureEdit,
): Promise<void> => selection.edit(itemId, edit);

export const addScan = async (
  shot: PickedFile,
  corners: Corners,
  rotation: Rotation,
): Promise<void> => {
  if (!selection.current) await selection.open('pdf');
  await selection.addScan(shot, { ...noEdit, corners, rotation });
};

let finalising: ReturnType<typeof setTimeout> | undefined;

const offerUndo = (removal: Promise<void>, message: string): void => {
  attempt(removal);
  clearTimeout(finalising);
  finalising = setTimeout(() => attempt(selection.finaliseRemoval()), undoMs);
  toast('muted', message, {
    label: 'Undo',
    onPress: () => attempt(selection.undoRemoval()),
  });
};

export const removeFromDraft = (itemId: string, label: string): void =>
  offerUndo(selection.remove(itemId), `Removed ${label}.`);

export const discardDraft = (): void =>
  offerUndo(selection.discard(), 'Selection discarded.');
