import { atom } from 'jotai';
import { attempt } from '@/helpers/toasts';
import { jobManager } from './jobs';
import { store } from './store';

/** Why a page's text could not be read, by item id. */
export const textErrorsAtom = atom<Record<string, string | undefined>>({});

export const extractText = (jobId: string): void => {
  store.set(textErrorsAtom, {});
  attempt(
    jobManager.extractText(jobId, ({ id }, reason) =>
      store.set(textErrorsAtom, (errors) => ({ ...errors, [id]: reason })),
    ),
  );
};
