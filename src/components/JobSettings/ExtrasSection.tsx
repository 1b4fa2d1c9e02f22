import type { ReactNode } from 'react';
import type { SettingsFields } from '@/engine/jobs/settingsForm';
import { Section } from '../Section';
import { FormSwitch, useFields } from './formParts';

const privacyHint = ({ stripMeta, output }: SettingsFields): string => {
  if (stripMeta)
    return 'Removes location, camera and date, then checks the file.';
  return output === 'pdf'
    ? 'Off, but a PDF never carries location, camera or date.'
    : 'Off: location, camera and date stay in each photo.';
};

export const ExtrasSection = (): ReactNode => (
  <Section title="Privacy and detail">
    <FormSwitch
      name="stripMeta"
      label="Privacy mode"
      hint={privacyHint(useFields())}
    />
    <FormSwitch
      name="enhance"
      label="Detail enhancement"
      hint="Lightly sharpens photos saved below quality 50."
    />
  </Section>
);
