import { useAtomValue } from 'jotai';
import { tasksAtom } from '@/atoms/jobs';
import type { Task } from '@/engine/jobs/tasks';

/** Whether the job has work of this kind in hand. */
export const useTask = (jobId: string, kind: Task['kind']): boolean =>
  useAtomValue(tasksAtom).some(
    (task) => task.jobId === jobId && task.kind === kind,
  );
