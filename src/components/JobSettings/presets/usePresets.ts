import { useAtomValue } from 'jotai';
import { underPreset } from '@/atoms/changeSettings';
import { writableFields } from '@/atoms/draft';
import { prefsAtom } from '@/atoms/prefs';
import { settingsViewAtom } from '@/atoms/settingsForm';
import type { IconName } from '@/constants';
import type { PresetChoice } from '@/engine/model/builtInPresets';
import { picturePresets, presetsFor } from '@/engine/model/presets';
import { ownSettingsSchema } from '@/engine/model/settings';
import type { ChosenSettings } from '@/engine/model/settings';
import { settingsFor } from '@/engine/model/settingsForm';
import { summaryOf } from '../settingsWords';
import { useSettingsForm } from '../useSettingsForm';

export interface OfferedPreset extends PresetChoice {
  icon: IconName;
  summary: string;
  chosen: boolean;
}

const icons: Record<string, IconName | undefined> = {
  email: 'mail-outline',
  storage: 'phone-portrait-outline',
  formPhoto: 'person-outline',
  signature: 'pencil-outline',
  documentPdf: 'document-text-outline',
  visaSquare: 'airplane-outline',
  passportPrint: 'print-outline',
  lastUsed: 'time-outline',
};

/** The presets that suit the job, or the picture that is set alone. */
export const usePresets = (): OfferedPreset[] => {
  const prefs = useAtomValue(prefsAtom);
  const { presetId } = useAtomValue(settingsViewAtom);
  const form = useSettingsForm();
  const { draft, ownerId, settings } = form;
  const presets = ownerId
    ? picturePresets(prefs)
    : presetsFor(draft.action, prefs);

  const fileMadeBy = (made: ChosenSettings): string =>
    JSON.stringify(
      ownerId ? ownSettingsSchema.parse(made) : { ...made, privacy: null },
    );
  // Several can be alike, as Last used is after a preset.
  const alike = presets.filter(
    (preset) =>
      fileMadeBy(settingsFor(underPreset(form, preset), prefs)) ===
      fileMadeBy(settings),
  );
  const chosen =
    alike.find(({ id }) => id === presetId) ??
    alike.find(({ id }) => id !== 'lastUsed');

  return presets.map((preset) => ({
    ...preset,
    icon: icons[preset.id] ?? 'bookmark-outline',
    summary: summaryOf(
      settingsFor(
        {
          action: 'compress',
          items: [],
          changedFields: writableFields(preset.fields),
        },
        prefs,
      ),
    ),
    chosen: preset === chosen,
  }));
};
