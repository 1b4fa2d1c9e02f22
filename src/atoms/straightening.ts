import { atom } from 'jotai';
import { device } from '@/device';
import {
  straightenAll,
  undoStraightening,
} from '@/engine/jobs/draft/straightenAll';
import type { Straightened } from '@/engine/jobs/draft/straightenAll';
import { attempt } from '@/helpers/toasts';
import { jobManager } from './jobs';
import { store } from './store';

interface Straightening {
  draftId: string;
  /** Null once it has ended. */
  fraction: number | null;
  made: Straightened;
}

export const straighteningAtom = atom<Straightening | null>(null);

export const straightenDraft = (draftId: string): void => {
  const earlier = store.get(straighteningAtom);
  let made = earlier?.draftId === draftId ? earlier.made : {};
  const show = (fraction: number | null, more: Straightened = {}): void => {
    made = { ...made, ...more };
    if (jobManager.draft.current?.id !== draftId) {
      return store.set(straighteningAtom, (shown) =>
        shown?.draftId === draftId ? null : shown,
      );
    }
    store.set(straighteningAtom, { draftId, fraction, made });
  };
  show(0);
  attempt(
    straightenAll(device, jobManager.draft, show).finally(() => show(null)),
  );
};

export const undoStraightenDraft = (made: Straightened): void => {
  store.set(straighteningAtom, null);
  attempt(undoStraightening(jobManager.draft, made));
};
