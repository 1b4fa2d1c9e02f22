import type { ChosenSettings } from '@/engine/model/settings';
import { prefsAfter } from '@/engine/model/settingsForm';
import { nextTurn } from '@/engine/nextTurn';
import { jobManager } from './jobs';
import { changePrefs, prefsAtom } from './prefs';
import { store } from './store';

/**
 * Turns the selection into a job, and gives its id. Null for the second tap of a
 * double tap; rejects, and keeps the selection, if the job is refused.
 */
export const processDraft = async (
  settings: ChosenSettings,
): Promise<string | null> => {
  if (jobManager.draft.current?.arriving) {
    // The last pictures are shown, with their warnings, before the job takes them.
    await jobManager.draft.settled();
    await nextTurn();
  }
  const prefs = store.get(prefsAtom);
  const action = jobManager.draft.current?.action;
  const id = await jobManager.process(settings, prefs.namePattern);
  if (!id || !action) return null;
  // Lets the first photos reach the codec before the next screen is drawn.
  await nextTurn();
  changePrefs(prefsAfter(prefs, action, settings));
  return id;
};
