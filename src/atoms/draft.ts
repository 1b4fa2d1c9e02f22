import { atom } from 'jotai';
import type { Draft } from '@/engine/model/draft';
import { settingsFor } from '@/engine/model/settingsForm';
import { noEdit, type PictureEdit } from '@/engine/model/edit';
import type { Corners, Rotation } from '@/engine/picture';
import type { PickedFile } from '@/engine/ports';
import { attempt, toast, undoMs } from '@/helpers/toasts';
import { jobManager, openDraftAtom } from './jobs';
import { prefsAtom } from './prefs';

const { draft: selection } = jobManager;

export const draftAtom = atom((get) => get(openDraftAtom));

/** What Process would use now. */
export const draftSettingsAtom = atom((get) => {
  const draft = get(draftAtom);
  return draft && settingsFor(draft, get(prefsAtom));
});

export const keepChangedFields = (fields: Draft['changedFields']): void =>
  attempt(selection.keepFields(fields));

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
