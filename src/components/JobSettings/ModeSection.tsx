import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { qualityRange } from '@/engine/model/settings';
import type { SettingsFields } from '@/engine/model/settingsForm';
import { formatBytes, kilobyte } from '@/engine/units';
import { Section } from '../Section';
import { SliderRow } from '../SliderRow';
import { FormNumber, FormPills, useFields } from './formParts';

const pillsFor = (sizesKB: number[]): [string, string][] =>
  sizesKB.map((size) => [String(size), formatBytes(size * kilobyte)]);

const photoSizes = pillsFor([20, 50, 100, 200, 500, 1000, 2000]);
const archiveSizes = pillsFor([5000, 10_000, 18_000]);

export const ModeSection = (): ReactNode => {
  const { setValue } = useFormContext<SettingsFields>();
  const fields = useFields();
  const wholeZip = fields.targetScope === 'whole';
  return (
    <Section title="Size">
      <FormPills
        name="mode"
        label="Mode"
        options={[
          ['quality', 'Quality'],
          ['target', 'Target size'],
        ]}
        onChange={(mode) =>
          setValue('resize', mode === 'target' ? 'auto' : 'none')
        }
      />
      {fields.mode === 'quality' ? (
        <SliderRow
          label="Quality"
          range={qualityRange}
          value={fields.quality}
          onChange={(quality) => setValue('quality', quality)}
        />
      ) : (
        <>
          <FormNumber
            name="targetKB"
            label={
              wholeZip ? 'Whole ZIP at most (KB)' : 'Each photo at most (KB)'
            }
          />
          <FormPills
            name="targetKB"
            label="Common limits"
            options={wholeZip ? archiveSizes : photoSizes}
          />
        </>
      )}
    </Section>
  );
};
