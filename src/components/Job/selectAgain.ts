import { router } from 'expo-router';
import { addFiles, startDraft } from '@/atoms/draft';
import { device } from '@/device';
import { pickAgain } from '@/engine/intake/pickAgain';
import { isReadable } from '@/engine/model/lookups';
import type { JobRecord } from '@/engine/model/record';

/** Opens a job's sources as a new selection, so that no page needs scanning twice. */
export const selectAgain = async ({ job, items }: JobRecord): Promise<void> => {
  const sources = items
    .filter(isReadable)
    .map((item) => pickAgain(device.files, item));
  const work = [
    startDraft(job.action === 'scan' ? 'pdf' : job.action),
    addFiles(sources),
  ];
  router.replace('/selection');
  await Promise.all(work);
};
