import { atom } from 'jotai';
import { device } from '@/device';
import type { JobRecord } from '@/engine/jobs/record';
import { Workshop } from '@/engine/jobs/workshop';
import { store } from './store';

export const jobsAtom = atom<JobRecord[]>([]);

export const anyRunningAtom = atom((get) =>
  get(jobsAtom).some(({ job }) => job.status === 'running'),
);

/** By job, then by item id or `bundle`: how far each part in hand has got. */
export const progressAtom = atom<
  Record<string, Record<string, number | null> | undefined>
>({});

export const workshop = new Workshop(device, {
  onJobs: (records) => store.set(jobsAtom, records),
  onProgress: (jobId, id, fraction) =>
    store.set(progressAtom, (all) => ({
      ...all,
      [jobId]: { ...all[jobId], [id]: fraction },
    })),
});
