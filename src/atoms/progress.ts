import { atom } from 'jotai';
import { store } from './store';

/** By job, then by item id or `bundle`: how far each part in hand has got. */
type Progress = Record<string, Record<string, number | null> | undefined>;

export const progressAtom = atom<Progress>({});

// Drawing every report would take processor time from the job itself.
const redrawMs = 100;
let unshown: Progress | null = null;

const showProgress = (): void => {
  store.set(progressAtom, unshown ?? {});
  unshown = null;
};

export const reportProgress = (
  jobId: string,
  id: string,
  fraction: number | null,
): void => {
  if (!unshown) setTimeout(showProgress, redrawMs);
  const all = unshown ?? store.get(progressAtom);
  unshown = { ...all, [jobId]: { ...all[jobId], [id]: fraction } };
};
