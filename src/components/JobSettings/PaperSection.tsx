import type { ReactNode } from 'react';
import { Section } from '../Section';
import { FormPills, Hint } from './formParts';
import { optionsOf, paperNames } from './settingsWords';
import { useJobSettings } from './useSettingsForm';

const hints = {
  original:
    'For scans and photographed pages. Original leaves the colours alone.',
  white: 'Takes away shadows and tint, and keeps the colour of the ink.',
  bw: 'Black ink on white, for the smallest pages. Not for photos.',
};

export const PaperSection = (): ReactNode => (
  <Section title="Paper">
    <FormPills name="paper" label="Paper" options={optionsOf(paperNames)} />
    <Hint>{hints[useJobSettings().fields.paper]}</Hint>
  </Section>
);
