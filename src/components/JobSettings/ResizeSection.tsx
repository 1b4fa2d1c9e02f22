import type { ReactNode } from 'react';
import { Section } from '../Section';
import { ExactFields } from './ExactFields';
import { FormNumber } from './FormNumber';
import { FormPills, Hint } from './formParts';
import { optionsOf } from './settingsWords';
import { useJobSettings } from './useSettingsForm';

const choices = optionsOf({
  auto: 'Auto',
  none: 'None',
  longest: 'Longest side',
  exact: 'Exact W×H',
});

export const ResizeSection = (): ReactNode => {
  const { mode, resize } = useJobSettings().fields;
  const limited = mode === 'target';
  return (
    <Section title="Resize">
      <FormPills
        name="resize"
        label="Resize"
        options={limited ? choices : choices.slice(1)}
      />
      {resize === 'auto' && (
        <Hint>Picks the dimensions that look best at this file size.</Hint>
      )}
      {resize === 'none' && limited && (
        <Hint>
          Keeps the dimensions, unless the lowest quality is still too large.
        </Hint>
      )}
      {resize === 'longest' && (
        <FormNumber name="longestPx" label="Longest side (px)" />
      )}
      {resize === 'exact' && <ExactFields />}
    </Section>
  );
};
