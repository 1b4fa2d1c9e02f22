import { router } from 'expo-router';
import pTimeout from 'p-timeout';
import { device } from '@/device';
import type { Incoming } from '@/engine/intake/importPhoto';
import type { DraftAction } from '@/engine/model/record';
import type { PickedFile } from '@/engine/ports';
import { toast } from '@/helpers/toasts';
import { countOf, listOf } from '@/helpers/words';
import { jobManager } from './jobs';
import { beginSelection } from './newSelection';
import { prefsAtom } from './prefs';
import { store } from './store';

const headStartMs = 160;

let picking = false;

/** Empty when dismissed, or when a double tap finds the picker already open. */
export const pickPhotos = async (): Promise<PickedFile[]> => {
  if (picking) return [];
  picking = true;
  return device.picker
    .pick(store.get(prefsAtom).batchLimit)
    .finally(() => (picking = false));
};

export const discardPick = (files: PickedFile[]): Promise<unknown> =>
  Promise.all(files.map((file) => file.discard()));

/** Adds a pick to the selection, and says what was left out of it. */
export const addPick = async (picked: Incoming[]): Promise<void> => {
  if (picked.length === 0) return;
  const { draft } = jobManager;
  if (!draft.current) await draft.open('compress');
  const { batchLimit } = store.get(prefsAtom);
  const extra = picked.slice(batchLimit);
  const overLimit =
    extra.length > 0
      ? [
          `One pick holds ${batchLimit} photos, so ${countOf(extra.length, 'photo')} stayed out. Use Add more for the rest.`,
        ]
      : [];
  if (overLimit[0]) toast('warning', overLimit[0]);

  const [skipped] = await Promise.all([
    draft.add(picked.slice(0, batchLimit)),
    discardPick(extra),
  ]);
  if (skipped.length === 0) return;
  const names = listOf(skipped.map(({ name }) => name ?? 'a file'));
  const otherType = `Skipped ${names}: not JPEG, PNG or WebP.`;
  toast('warning', [otherType, ...overLimit].join(' '));
};

/** Opens Selection on these files, after asking about one that is waiting. */
export const receiveFiles = async (
  picked: PickedFile[],
  action: DraftAction = 'compress',
): Promise<void> => {
  if (picked.length === 0) return;
  if (!(await beginSelection(action))) return void (await discardPick(picked));
  const isNew = jobManager.draft.current?.items.length === 0;
  const added = addPick(picked);
  // The first files reach the codec, which then works while Selection is drawn.
  // One that has pictures may be on screen already, where a late move would undo a tap.
  if (isNew)
    await pTimeout(added, { milliseconds: headStartMs, message: false });
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/selection');
  await added;
};
