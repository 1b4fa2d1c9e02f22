import { atom } from 'jotai';
import { device } from '@/device';
import { JobManager } from '@/engine/jobs/jobManager';
import type { Task } from '@/engine/jobs/tasks';
import type { Draft } from '@/engine/model/draft';
import type { JobRecord } from '@/engine/model/record';
import { reportProgress } from './progress';
import { store } from './store';

export const jobsAtom = atom<JobRecord[]>([]);

export const openDraftAtom = atom<Draft | null>(null);

export const tasksAtom = atom<Task[]>([]);

export const anyRunningAtom = atom((get) =>
  get(jobsAtom).some(({ job }) => job.status === 'running'),
);

export const jobManager = new JobManager(device, {
  onJobs: (records) => store.set(jobsAtom, records),
  onDraft: (draft) => store.set(openDraftAtom, draft),
  onTasks: (tasks) => store.set(tasksAtom, tasks),
  onProgress: reportProgress,
});
