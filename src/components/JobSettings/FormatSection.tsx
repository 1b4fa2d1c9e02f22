import type { ReactNode } from 'react';
import { device } from '@/device';
import { Section } from '../Section';
import { ConvertOffer } from './ConvertOffer';
import { FormPills, Hint } from './formParts';
import { formatNames, optionsOf } from './settingsWords';
import { useJobSettings } from './useSettingsForm';

export const FormatSection = (): ReactNode => {
  const { format, paper } = useJobSettings().fields;
  const options = optionsOf(formatNames).filter(
    ([option]) => option !== 'webp' || device.codec.encodesWebp,
  );
  return (
    <Section title="Format">
      <FormPills name="format" label="Format" options={options} />
      {format === 'auto' && (
        <Hint>
          Picks the format that suits each picture
          {paper === 'original' && ', and keeps transparency'}.
        </Hint>
      )}
      {format === 'keep' && <ConvertOffer />}
    </Section>
  );
};
