import type { ReactNode } from 'react';
import { FormNumber, NumberProblem } from '../FormNumber';
import { FormPills, Hint } from '../formParts';
import { optionsOf, resizeNames } from '../settingsWords';
import { useSettingsForm } from '../useSettingsForm';
import { ExactFields } from './ExactFields';

export const ResizeChoices = (): ReactNode => {
  const { mode, resize } = useSettingsForm().fields;
  const limited = mode === 'target';
  const options = optionsOf(resizeNames).filter(
    ([option]) => limited || option !== 'auto',
  );
  return (
    <>
      <FormPills name="resize" label="Resize" options={options} />
      {resize === 'auto' && (
        <Hint>Picks the dimensions that look best at this file size.</Hint>
      )}
      {resize === 'none' && (
        <Hint>
          Keeps the dimensions
          {limited && ', unless the lowest quality is still too large'}.
        </Hint>
      )}
      {resize === 'longest' && (
        <>
          <FormNumber name="longestPx" label="Longest side (px)" />
          <NumberProblem of={['longestPx']} />
          <Hint>A smaller picture is never enlarged.</Hint>
        </>
      )}
      {resize === 'exact' && <ExactFields />}
    </>
  );
};
