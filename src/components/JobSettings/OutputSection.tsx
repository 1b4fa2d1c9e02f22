import type { ReactNode } from 'react';
import { withOutput } from '@/engine/model/settingsForm';
import { limitWords } from '@/helpers/verdictWords';
import { Section } from '../Section';
import { FormPills, Hint } from './formParts';
import { optionsOf, outputNames, scopeNames } from './settingsWords';
import { useJobSettings } from './useSettingsForm';

export const OutputSection = (): ReactNode => {
  const { draft, settings, change } = useJobSettings();
  const { output, targetScope, targetKB } = settings;
  return (
    <Section title="Output">
      <FormPills
        name="output"
        label="Output"
        options={optionsOf(outputNames)}
        onChange={(to) => change(withOutput(draft, to))}
      />
      {/* The limit can follow the output, and is out of sight from here. */}
      {targetKB !== null && output !== 'files' && (
        <Hint>
          {scopeNames(output)[targetScope]}: at most {limitWords(targetKB)}.
        </Hint>
      )}
    </Section>
  );
};
