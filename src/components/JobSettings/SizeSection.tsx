import type { ReactNode } from 'react';
import { commonLimitsKB, pictureCount } from '@/engine/model/defaultFields';
import { qualityRange } from '@/engine/model/settings';
import { limitFieldsOf } from '@/engine/model/settingsFields';
import { limitWords } from '@/helpers/verdictWords';
import { Section } from '../Section';
import { SliderRow } from '../SliderRow';
import { Columns } from './Columns';
import { FormNumber } from './FormNumber';
import { FormPills } from './formParts';
import { optionsOf, scopeNames } from './settingsWords';
import { SideScroll } from './SideScroll';
import { useJobSettings } from './useSettingsForm';

const LimitFields = (): ReactNode => {
  const { fields, draft } = useJobSettings();
  const { output, targetScope } = fields;
  const { most, least } = limitFieldsOf(fields);
  const scopes = scopeNames(output);

  const oneFile = pictureCount(draft) === 1 && output === 'files';
  return (
    <>
      <Columns key={most} shares={[3, 2]}>
        <FormNumber name={most} label={`${scopes[targetScope]} at most (KB)`} />
        <FormNumber name={least} label="At least (KB)" placeholder="Optional" />
      </Columns>
      <SideScroll>
        <FormPills
          name={most}
          label="Common limits"
          fill={false}
          options={commonLimitsKB[most].map((limit) => [
            String(limit),
            limitWords(limit),
          ])}
        />
      </SideScroll>
      {(!oneFile || targetScope === 'whole') && (
        <FormPills
          name="targetScope"
          label="Limit applies to"
          options={optionsOf(scopes)}
        />
      )}
    </>
  );
};

export const SizeSection = (): ReactNode => {
  const { fields, change } = useJobSettings();
  return (
    <Section title="File size">
      <FormPills
        name="mode"
        label="Mode"
        options={optionsOf({ target: 'Target size', quality: 'Quality' })}
      />
      {fields.mode === 'target' ? (
        <LimitFields />
      ) : (
        <SliderRow
          label="Quality"
          range={qualityRange}
          value={fields.quality}
          onChange={(quality) => change({ quality })}
        />
      )}
    </Section>
  );
};
