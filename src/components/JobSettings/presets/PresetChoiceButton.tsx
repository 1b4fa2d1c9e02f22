import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { applyPreset } from '@/atoms/changeSettings';
import { changeView } from '@/atoms/settingsForm';
import { Tappable } from '../../Tappable';
import type { TappableProps } from '../../Tappable';
import type { OfferedPreset } from './usePresets';

/** A tap applies the preset, and shows the picture that it makes. */
export const PresetChoiceButton = ({
  preset,
  ...props
}: TappableProps & { preset: OfferedPreset }): ReactNode => (
  <Tappable
    role="radio"
    aria-checked={preset.chosen}
    aria-label={`${preset.name}, ${preset.summary}`}
    onPress={() => {
      void selectionAsync();
      applyPreset(preset);
      changeView({ sheet: null });
    }}
    {...props}
  />
);
