import type { ReactNode } from 'react';
import { Section } from '../Section';
import { SwitchRow } from '../SwitchRow';
import { FormSwitch } from './formParts';

export const CleanSection = (): ReactNode => (
  <Section title="Privacy">
    <SwitchRow
      value
      label="Privacy mode"
      hint="Always on here. Removes location, camera, date, author, previews and embedded video, then checks each file."
    />
    <FormSwitch
      name="keepPixels"
      label="Keep exact pixels"
      hint="Leaves the picture data as it is, rather than encoding it again."
    />
  </Section>
);
