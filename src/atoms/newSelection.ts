import { atom } from 'jotai';
import type { DraftAction } from '@/engine/model/record';
import { attempt } from '@/helpers/toasts';
import { jobManager } from './jobs';
import { store } from './store';

export type WaitingChoice = 'add' | 'replace' | null;

/** Set while the user is asked what becomes of a waiting selection. */
export const waitingQuestionAtom = atom<{
  answer(choice: WaitingChoice): void;
} | null>(null);

const ask = (): Promise<WaitingChoice> =>
  new Promise((resolve) => {
    store.get(waitingQuestionAtom)?.answer(null);
    const question = {
      answer(choice: WaitingChoice): void {
        store.set(waitingQuestionAtom, (open) =>
          open === question ? null : open,
        );
        resolve(choice);
      },
    };
    store.set(waitingQuestionAtom, question);
  });

/** Every way to a new selection passes here. False if the user backed out. */
export const beginSelection = async (action: DraftAction): Promise<boolean> => {
  const { draft } = jobManager;
  const { items = [], arriving = 0 } = draft.current ?? {};
  const choice = items.length + arriving > 0 ? await ask() : 'replace';
  if (!choice) return false;
  if (choice === 'replace') attempt(draft.discard());
  attempt(draft.open(action));
  return true;
};
