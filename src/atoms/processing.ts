import { atom } from 'jotai';
import { newRecord } from '@/engine/jobs/newRecord';
import type { Draft } from '@/engine/model/draft';
import type { ChosenSettings } from '@/engine/model/settings';
import { defaultFields } from '@/engine/model/settingsForm';
import type { SettingsFields } from '@/engine/model/settingsForm';
import { draftAtom } from './draft';
import { jobManager } from './jobs';
import { changePrefs, prefsAtom } from './prefs';
import { store } from './store';

const keptAtom = atom<{ draft: Draft; fields: SettingsFields } | null>(null);

export const keepFields = (draft: Draft, fields: SettingsFields): void =>
  store.set(keptAtom, { draft, fields });

export const startingFields = ({ id, action }: Draft): SettingsFields => {
  const kept = store.get(keptAtom);
  return kept?.draft.id === id && kept.draft.action === action
    ? kept.fields
    : defaultFields(action, store.get(prefsAtom));
};

/**
 * Turns the selection into a running job. False for the second tap of a double
 * tap; rejects, and keeps the selection, if the job is refused.
 */
export const processDraft = async (
  draft: Draft,
  settings: ChosenSettings,
): Promise<boolean> => {
  const { namePattern, lastTargetKB } = store.get(prefsAtom);
  const record = newRecord(draft, settings, namePattern);
  if (!(await jobManager.start(record))) return false;
  // Lets the first photos reach the codec before the next screen is drawn.
  await new Promise((resolve) => setTimeout(resolve));
  store.set(draftAtom, null);
  if (draft.action === 'compress') {
    const { mode, targetKB, targetScope } = settings;
    const ownTarget = targetScope === 'each' ? targetKB : null;
    changePrefs({ lastMode: mode, lastTargetKB: ownTarget ?? lastTargetKB });
  }
  return true;
};
