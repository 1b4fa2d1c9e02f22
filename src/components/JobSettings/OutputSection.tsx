import type { ReactNode } from 'react';
import { Label } from '../Label';
import { Section } from '../Section';
import { FormPills, useFields } from './formParts';
import { PageSection } from './PageSection';

export const OutputSection = (): ReactNode => {
  const { mode, output } = useFields();
  return (
    <>
      <Section title="Output">
        <FormPills
          name="output"
          label="Output"
          options={[
            ['files', 'Separate files'],
            ['zip', 'ZIP'],
            ['pdf', 'PDF'],
          ]}
        />
        {output === 'zip' && mode === 'target' && (
          <>
            <Label small tone="muted">
              The target size applies to
            </Label>
            <FormPills
              name="targetScope"
              label="Target applies to"
              options={[
                ['each', 'Each photo'],
                ['whole', 'Whole ZIP'],
              ]}
            />
          </>
        )}
      </Section>
      {output === 'pdf' && <PageSection />}
    </>
  );
};
