import type { PresetChoice } from '@/engine/model/builtInPresets';
import type { DraftChoices } from '@/engine/model/defaultFields';
import {
  asOwnFields,
  hasOwnFields,
  ownSettingsAsFields,
  withOwnChange,
} from '@/engine/model/ownFields';
import { withPreset } from '@/engine/model/presets';
import type { OwnSettings } from '@/engine/model/settings';
import { validFields } from '@/engine/model/settingsFields';
import type { ChangedFields } from '@/engine/model/settingsFields';
import { asFields, fieldsFor, withChange } from '@/engine/model/settingsForm';
import { attempt, toast } from '@/helpers/toasts';
import { writableFields } from './draft';
import { jobManager } from './jobs';
import { prefsAtom } from './prefs';
import { changeView, settingsFormAtom, settingsViewAtom } from './settingsForm';
import type { SettingsForm } from './settingsForm';
import { store } from './store';

const form = (): SettingsForm => store.get(settingsFormAtom);

const keep = (ownerId: string | null, fields: ChangedFields): void =>
  attempt(
    ownerId
      ? jobManager.draft.keepOwnFields({
          ...form().draft.ownFields,
          [ownerId]: fields,
        })
      : jobManager.draft.keepFields(fields),
  );

/** Changes the job, or the shown picture while it is set alone. */
export const changeFields = (
  change: ChangedFields,
  ownerId = form().ownerId,
): void => {
  const [{ draft }, prefs] = [form(), store.get(prefsAtom)];
  keep(
    ownerId,
    ownerId
      ? withOwnChange(draft, prefs, ownerId, change)
      : withChange(draft, prefs, change),
  );
};

/** The job's choices, had this preset been tapped. */
export const underPreset = (
  { draft, ownerId }: SettingsForm,
  { fields }: PresetChoice,
): DraftChoices => {
  const preset = writableFields(fields);
  const changedFields = ownerId
    ? { ...preset, targetScope: 'each' }
    : withPreset(draft, preset);
  return { ...draft, changedFields };
};

export const applyPreset = (preset: PresetChoice): void => {
  const { ownerId } = form();
  const choices = underPreset(form(), preset);
  keep(
    ownerId,
    ownerId
      ? asOwnFields(fieldsFor(choices, store.get(prefsAtom)))
      : validFields(choices.changedFields),
  );
  changeView({ presetId: preset.id });
};

export const dropOwnSettings = (): void => {
  const { ownFields } = form().draft;
  attempt(jobManager.draft.keepOwnFields({}));
  toast('muted', 'All now have the same settings.', {
    label: 'Undo',
    onPress: () => attempt(jobManager.draft.keepOwnFields(ownFields)),
  });
};

/** The picture follows the job again, or the job its defaults. Privacy stays as it is. */
export const resetSettings = (): void => {
  const { draft, ownerId } = form();
  const { privacy } = draft.changedFields;
  keep(ownerId, ownerId ? {} : validFields({ privacy }));
  changeView({ presetId: undefined });
};

/** A picture that has settings of its own opens on them. */
export const showPicture = (itemId: string): void => {
  const reach = hasOwnFields(form().draft, itemId) ? 'visit' : 'job';
  const stays = store.get(settingsViewAtom).reach === 'picture';
  changeView(stays ? { itemId } : { itemId, reach });
};

/** For that picture alone, unless it is the whole job. */
export const applyRemedy = (itemId: string, change: OwnSettings): void => {
  const { draft, job } = form();
  if (job.items.length === 1 && !hasOwnFields(draft, itemId)) {
    return changeFields(asFields(change, { ...job.settings, ...change }), null);
  }
  changeFields(ownSettingsAsFields(change), itemId);
  showPicture(itemId);
};
