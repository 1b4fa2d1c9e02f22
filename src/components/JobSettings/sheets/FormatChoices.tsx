import type { ReactNode } from 'react';
import { device } from '@/device';
import { outputOf } from '@/engine/model/outputs';
import { FormPills, FormSwitch, Hint } from '../formParts';
import { formatNames, optionsOf, paperNames } from '../settingsWords';
import { useSettingsForm } from '../useSettingsForm';
import { ConvertOffer } from './ConvertOffer';

const paperHints = {
  original: 'The other two are for photographed pages.',
  white: 'Takes away shadows and tint, and keeps the colour of the ink.',
  bw: 'Black ink on white, for the smallest pages. Not for photos.',
};

export const FormatChoices = (): ReactNode => {
  const { fields } = useSettingsForm();
  const { format, paper } = fields;
  const formats = optionsOf(formatNames).filter(
    ([option]) => option !== 'webp' || device.codec.encodesWebp,
  );
  return (
    <>
      {!outputOf(fields).paged && (
        <>
          <FormPills name="format" label="Format" options={formats} />
          {format === 'auto' && (
            <Hint>Picks the format that suits each picture.</Hint>
          )}
          {format === 'keep' && <ConvertOffer />}
        </>
      )}
      <FormPills name="paper" label="Paper" options={optionsOf(paperNames)} />
      <Hint>{paperHints[paper]}</Hint>
      <FormSwitch
        name="enhance"
        label="Detail enhancement"
        hint="Lightly sharpens photos saved below quality 50."
      />
    </>
  );
};
