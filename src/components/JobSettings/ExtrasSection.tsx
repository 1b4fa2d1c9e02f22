import type { ReactNode } from 'react';
import type { SettingsFields } from '@/engine/model/settingsForm';
import { useFormContext } from 'react-hook-form';
import { SwitchRow } from '../SwitchRow';
import { Section } from '../Section';
import { FormSwitch, useFields } from './formParts';

const privacyHint = ({ privacy, output }: SettingsFields): string => {
  if (privacy !== 'off')
    return 'Removes location, camera and date, then checks the file.';
  return output === 'pdf'
    ? 'Off, but a PDF never carries location, camera or date.'
    : 'Off: location, camera and date stay in each photo.';
};

const PrivacySwitch = (): ReactNode => {
  const { setValue } = useFormContext<SettingsFields>();
  const fields = useFields();
  return (
    <SwitchRow
      label="Privacy mode"
      hint={privacyHint(fields)}
      value={fields.privacy !== 'off'}
      onChange={(on) => setValue('privacy', on ? 'full' : 'off')}
    />
  );
};

export const ExtrasSection = (): ReactNode => (
  <Section title="Privacy and detail">
    <PrivacySwitch />
    <FormSwitch
      name="enhance"
      label="Detail enhancement"
      hint="Lightly sharpens photos saved below quality 50."
    />
  </Section>
);
