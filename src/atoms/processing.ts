import pTimeout from 'p-timeout';
import { prefsAfter } from '@/engine/model/settingsForm';
import { nextTurn } from '@/engine/nextTurn';
import { draftJobAtom } from './draft';
import { jobManager } from './jobs';
import { changePrefs, prefsAtom } from './prefs';
import { store } from './store';

/**
 * Turns the selection into a job, and gives its id. Null for the second tap of a
 * double tap; rejects, and keeps the selection, if the job is refused. It waits
 * up to `headStartMs` for the job to end.
 */
export const processDraft = async (headStartMs = 1): Promise<string | null> => {
  const { draft } = jobManager;
  const wasReading = Boolean(draft.current?.arriving);
  await draft.settled();
  // The last pictures are shown, with their warnings, before the job takes them.
  if (wasReading) await nextTurn();
  // Read here, and not as the screen last drew it, so that no late change is lost.
  const job = store.get(draftJobAtom);
  if (!job) return null;
  const { action, settings, items } = job;
  const prefs = store.get(prefsAtom);
  const ownSettings = new Map(items.map(({ id, own }) => [id, own]));
  const id = await jobManager.process(settings, prefs.namePattern, ownSettings);
  if (!id) return null;
  await pTimeout(jobManager.processed(id), {
    milliseconds: headStartMs,
    message: false,
  });
  changePrefs(prefsAfter(prefs, action, settings));
  return id;
};
