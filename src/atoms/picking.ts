import { device } from '@/device';
import type { PickedFile } from '@/engine/ports';
import { countOf, listOf } from '@/helpers/words';
import { toast } from '@/helpers/toasts';
import { addFiles } from './draft';
import { prefsAtom } from './prefs';
import { store } from './store';

let picking = false;

/** Empty when dismissed, or when a double tap finds the picker already open. */
export const pickPhotos = async (): Promise<PickedFile[]> => {
  if (picking) return [];
  picking = true;
  return device.picker
    .pick(store.get(prefsAtom).batchLimit)
    .finally(() => (picking = false));
};

/** Adds a pick to the selection, and says what was left out of it. */
export const addPick = async (picked: PickedFile[]): Promise<void> => {
  const { batchLimit } = store.get(prefsAtom);
  const extra = picked.slice(batchLimit);
  const overLimit =
    extra.length > 0
      ? [
          `One pick holds ${batchLimit} photos, so ${countOf(extra.length, 'photo')} stayed out. Use Add more for the rest.`,
        ]
      : [];
  if (overLimit[0]) toast('warning', overLimit[0]);
  for (const file of extra) await file.discard();

  const skipped = await addFiles(picked.slice(0, batchLimit));
  if (skipped.length === 0) return;
  const names = listOf(skipped.map(({ name }) => name ?? 'a file'));
  const otherType = `Skipped ${names}: not JPEG, PNG or WebP.`;
  toast('warning', [otherType, ...overLimit].join(' '));
};
