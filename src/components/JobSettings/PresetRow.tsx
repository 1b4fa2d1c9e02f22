import { useAtomValue } from 'jotai';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { prefsAtom } from '@/atoms/prefs';
import { presetsFor, withPreset } from '@/engine/model/presets';
import type { ChosenSettings } from '@/engine/model/settings';
import { settingsFor } from '@/engine/model/settingsForm';
import { Row } from '../Row';
import { PresetCard } from './PresetCard';
import { summaryOf } from './settingsWords';
import { SideScroll } from './SideScroll';
import { useJobSettings, writableFields } from './useSettingsForm';

const fileMadeBy = (settings: ChosenSettings): string =>
  JSON.stringify({ ...settings, privacy: null });

export const PresetRow = (): ReactNode => {
  const prefs = useAtomValue(prefsAtom);
  const { draft, settings, replace } = useJobSettings();
  const [tapped, setTapped] = useState<string | null>(null);

  const { action, items, arriving } = draft;
  const presets = presetsFor(action, prefs).map((preset) => {
    const fields = writableFields(preset.fields);
    const gives = settingsFor(
      { action, items, arriving, changedFields: fields },
      prefs,
    );
    return { ...preset, fields, gives };
  });
  // Several can be alike, as Last used is after a preset.
  const alike = presets.filter(
    ({ gives }) => fileMadeBy(gives) === fileMadeBy(settings),
  );
  const chosen =
    alike.find(({ id }) => id === tapped) ??
    alike.find(({ id }) => id !== 'lastUsed');

  return (
    <SideScroll>
      <Row role="radiogroup" aria-label="Presets">
        {presets.map((preset) => (
          <PresetCard
            key={preset.id}
            name={preset.name}
            summary={summaryOf(preset.gives)}
            chosen={preset === chosen}
            onPress={() => {
              setTapped(preset.id);
              replace(withPreset(draft, preset.fields));
            }}
          />
        ))}
      </Row>
    </SideScroll>
  );
};
