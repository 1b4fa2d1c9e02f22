import { atom } from 'jotai';
import type { Draft } from '@/engine/model/draft';
import { choicesOf } from '@/engine/model/ownFields';
import { readFields } from '@/engine/model/readFields';
import type { Problems } from '@/engine/model/readFields';
import type { ChosenSettings } from '@/engine/model/settings';
import type { SettingsFields, TypedField } from '@/engine/model/settingsFields';
import { fieldsFor, settingsFor } from '@/engine/model/settingsForm';
import { draftAtom, jobOf, workable } from './draft';
import type { DraftJob } from './draft';
import { prefsAtom } from './prefs';
import { store } from './store';

export type SheetName = 'presets' | 'resize' | 'format' | 'output' | 'privacy';

/** Where the user is on the settings screen. The settings themselves are the draft's. */
export interface SettingsView {
  itemId?: string;
  /** Whom changes reach: `picture` stays until the user leaves it, and `visit` until the next picture. */
  reach?: 'job' | 'picture' | 'visit';
  sheet?: SheetName | null;
  /** The preset that was tapped last. */
  presetId?: string;
  /** A number is not called wrong while it is still being typed. */
  typing?: boolean;
  /** Set anew each time that a number stops Process, which then takes the cursor. */
  refused?: { field: TypedField } | null;
}

export const settingsViewAtom = atom<SettingsView>({});

export const changeView = (change: SettingsView): void =>
  store.set(settingsViewAtom, (view) => ({ ...view, ...change }));

// Process uses the selection up while its screen is still sliding away.
const lastDraftAtom = atom(store.get(draftAtom));
store.sub(draftAtom, () =>
  store.set(lastDraftAtom, (last) => store.get(draftAtom) ?? last),
);

const shownDraftAtom = atom((get) => {
  const draft = get(lastDraftAtom);
  if (!draft) throw new Error('The settings need a selection.');
  return draft;
});

export const shownJobAtom = atom((get) =>
  jobOf(get(shownDraftAtom), get(prefsAtom)),
);

/** What the controls show: the job's settings, or those of one picture. */
export interface SettingsForm {
  draft: Draft;
  job: DraftJob;
  shownId: string | undefined;
  /** The picture that changes reach; null for the whole job. */
  ownerId: string | null;
  fields: SettingsFields;
  /** As they would be processed, with defaults in place of invalid numbers. */
  settings: ChosenSettings;
  problems: Problems;
}

export const settingsFormAtom = atom((get): SettingsForm => {
  const [draft, job] = [workable(get(shownDraftAtom)), get(shownJobAtom)];
  const { itemId, reach = 'job' } = get(settingsViewAtom);
  const prefs = get(prefsAtom);
  const shown = job.items.find(({ id }) => id === itemId) ?? job.items[0];
  const ownerId = reach !== 'job' && shown ? shown.id : null;
  const choices = ownerId ? choicesOf(draft, ownerId) : draft;
  const fields = fieldsFor(choices, prefs);
  return {
    draft,
    job,
    shownId: shown?.id,
    ownerId,
    fields,
    settings: settingsFor(choices, prefs),
    problems: readFields(fields).problems,
  };
});
