import type { ReactNode } from 'react';
import { applyPreset } from '@/atoms/changeSettings';
import { changeView } from '@/atoms/settingsForm';
import { Radio } from '../../Radio';
import type { TappableProps } from '../../Tappable';
import type { OfferedPreset } from './usePresets';

/** A tap applies the preset, and shows the picture that it makes. */
export const PresetChoiceButton = ({
  preset,
  ...props
}: TappableProps & { preset: OfferedPreset }): ReactNode => (
  <Radio
    chosen={preset.chosen}
    aria-label={`${preset.name}, ${preset.summary}`}
    onPress={() => {
      applyPreset(preset);
      changeView({ sheet: null });
    }}
    {...props}
  />
);
