import type { ReactNode } from 'react';
import { Section } from '../Section';
import { FormNumber, FormPills } from './formParts';

export const PageSection = (): ReactNode => (
  <Section title="Page">
    <FormPills
      name="pageSize"
      label="Page size"
      options={[
        ['a4', 'A4'],
        ['letter', 'Letter'],
        ['fit', 'Fit image'],
      ]}
    />
    <FormNumber name="marginMm" label="Margin (mm)" />
  </Section>
);
