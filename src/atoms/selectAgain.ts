import { router } from 'expo-router';
import { device } from '@/device';
import { copyIsGone } from '@/engine/failure';
import { pickAgain } from '@/engine/intake/pickAgain';
import { isReadable, itemLabel } from '@/engine/model/lookups';
import { ownSettingsAsFields } from '@/engine/model/ownFields';
import type { JobRecord } from '@/engine/model/record';
import { changedFieldsOf } from '@/engine/model/settingsForm';
import { attempt, toast } from '@/helpers/toasts';
import { listOf } from '@/helpers/words';
import { jobManager } from './jobs';
import { beginSelection } from './newSelection';
import { addPick, discardPick, pickPhotos } from './picking';

/** Opens a selection with the job's action and settings. False if the user backed out. */
const beginLike = async ({ job, settings }: JobRecord): Promise<boolean> => {
  const { draft } = jobManager;
  const action = job.action === 'scan' ? 'pdf' : job.action;
  if (!(await beginSelection(action))) return false;
  // Pictures that were already waiting must not inherit this job's choices.
  if (draft.current?.items.length === 0) {
    attempt(draft.keepFields(changedFieldsOf(settings)));
  }
  return true;
};

/** Opens a job's sources, edits and settings as a selection, so no page needs scanning twice. */
export const selectAgain = async (record: JobRecord): Promise<void> => {
  const sources = record.items.filter(isReadable);
  const kept = sources.filter(({ gone }) => !gone);
  if (kept.length === 0) throw copyIsGone();
  if (!(await beginLike(record))) return;

  const added = jobManager.draft.add(
    kept.map((item) => pickAgain(device.files, item)),
  );
  router.replace('/selection');
  const lost = sources.filter(({ gone }) => gone).map(itemLabel);
  if (lost.length > 0) {
    toast('warning', `Pick ${listOf(lost)} again: the app's copy is gone.`);
  }
  await added;
};

/** The job's settings on a new pick. One of the same length also gets each picture's own, in order. */
export const pickLike = async (record: JobRecord): Promise<void> => {
  const picked = await pickPhotos();
  if (picked.length === 0) return;
  if (!(await beginLike(record))) return void (await discardPick(picked));

  const sources = record.items.filter(isReadable);
  const models = sources.length === picked.length ? sources : [];
  const added = addPick(
    picked.map((file, at) => ({
      ...file,
      ownFields: ownSettingsAsFields(models[at]?.own ?? {}),
    })),
  );
  router.replace('/selection');
  await added;
};

export const scanLike = async (record: JobRecord): Promise<void> => {
  if (await beginLike(record)) router.replace('/scanner');
};
