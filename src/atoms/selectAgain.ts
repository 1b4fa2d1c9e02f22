import { router } from 'expo-router';
import { device } from '@/device';
import { copyIsGone } from '@/engine/failure';
import { pickAgain } from '@/engine/intake/pickAgain';
import { isReadable, itemLabel } from '@/engine/model/lookups';
import type { JobRecord } from '@/engine/model/record';
import { changedFieldsOf } from '@/engine/model/settingsForm';
import { toast } from '@/helpers/toasts';
import { listOf } from '@/helpers/words';
import { jobManager } from './jobs';
import { beginSelection } from './newSelection';

/** Opens a job's sources, edits and settings as a selection, so no page needs scanning twice. */
export const selectAgain = async ({
  job,
  items,
  settings,
}: JobRecord): Promise<void> => {
  const { draft } = jobManager;
  const sources = items.filter(isReadable);
  const kept = sources.filter(({ gone }) => !gone);
  if (kept.length === 0) throw copyIsGone();
  if (!(await beginSelection(job.action === 'scan' ? 'pdf' : job.action)))
    return;

  // Pictures that were already waiting must not inherit this job's choices.
  const isAlone = draft.current?.items.length === 0;
  const work = [
    isAlone && draft.keepFields(changedFieldsOf(settings)),
    draft.add(kept.map((item) => pickAgain(device.files, item))),
  ];
  router.replace('/selection');
  const lost = sources.filter(({ gone }) => gone).map(itemLabel);
  if (lost.length > 0) {
    toast('warning', `Pick ${listOf(lost)} again: the app's copy is gone.`);
  }
  await Promise.all(work);
};
