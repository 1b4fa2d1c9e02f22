import type { ReactNode } from 'react';
import { Section } from '../Section';
import { FormSwitch, useFields } from './formParts';

export const ExtrasSection = (): ReactNode => (
  <Section title="Privacy and detail">
    <FormSwitch
      name="stripMeta"
      label="Privacy mode"
      hint={
        useFields().stripMeta
          ? 'Removes location, camera and date, then checks the file.'
          : 'Off: location, camera and date stay in each photo.'
      }
    />
    <FormSwitch
      name="enhance"
      label="Detail enhancement"
      hint="Lightly sharpens photos saved below quality 50."
    />
  </Section>
);
