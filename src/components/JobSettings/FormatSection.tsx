import type { ReactNode } from 'react';
import { Section } from '../Section';
import { FormPills, useFields } from './formParts';

// A PDF's pages are always JPEG.
export const FormatSection = (): ReactNode =>
  useFields().output !== 'pdf' && (
    <Section title="Format">
      <FormPills
        name="format"
        label="Format"
        options={[
          ['keep', 'Keep'],
          ['jpeg', 'JPEG'],
          ['webp', 'WebP'],
        ]}
      />
    </Section>
  );
