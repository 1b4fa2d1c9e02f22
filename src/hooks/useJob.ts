import { useAtomValue } from 'jotai';
import { jobsAtom } from '@/atoms/jobs';
import type { JobRecord } from '@/engine/model/record';

export const useJob = (id: string): JobRecord | undefined =>
  useAtomValue(jobsAtom).find(({ job }) => job.id === id);
