import { atom } from 'jotai';
import { device } from '@/device';
import type { JobRecord } from '@/engine/model/record';
import { JobManager } from '@/engine/jobs/jobManager';
import { store } from './store';

export const jobsAtom = atom<JobRecord[]>([]);

export const anyRunningAtom = atom((get) =>
  get(jobsAtom).some(({ job }) => job.status === 'running'),
);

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

export const jobManager = new JobManager(device, {
  onJobs: (records) => store.set(jobsAtom, records),
  onProgress(jobId, id, fraction) {
    if (!unshown) setTimeout(showProgress, redrawMs);
    const all = unshown ?? store.get(progressAtom);
    unshown = { ...all, [jobId]: { ...all[jobId], [id]: fraction } };
  },
});
