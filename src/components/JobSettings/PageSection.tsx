import type { ReactNode } from 'react';
import { Section } from '../Section';
import { FormNumber } from './FormNumber';
import { FormPills } from './formParts';
import { optionsOf, pageNames } from './settingsWords';

export const PageSection = (): ReactNode => (
  <Section title="Page">
    <FormPills
      name="pageSize"
      label="Page size"
      options={optionsOf(pageNames)}
    />
    <FormNumber name="marginMm" label="Margin (mm)" />
  </Section>
);
