import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { changeFields } from '@/atoms/changeSettings';
import { pictureCount } from '@/engine/model/defaultFields';
import { outputOf } from '@/engine/model/outputs';
import { withOutput } from '@/engine/model/settingsForm';
import { Row } from '../../Row';
import { FormNumber, NumberProblem } from '../FormNumber';
import { FormPills, Hint } from '../formParts';
import {
  optionsOf,
  outputNames,
  pageNames,
  scopeNames,
} from '../settingsWords';
import { useSettingsForm } from '../useSettingsForm';

const PageChoices = (): ReactNode => {
  const { pageSize } = useSettingsForm().fields;
  const { fontScale } = useWindowDimensions();
  return (
    <>
      <Row wrap>
        <View style={[styles.part, { flexBasis: 210 * fontScale }]}>
          <FormPills
            name="pageSize"
            label="Page size"
            options={optionsOf(pageNames)}
          />
        </View>
        <View style={[styles.part, { flexBasis: 104 * fontScale }]}>
          <FormNumber name="marginMm" label="Margin (mm)" />
        </View>
      </Row>
      <NumberProblem of={['marginMm']} />
      {pageSize !== 'fit' && (
        <FormPills
          name="perPage"
          label="Pictures on a page"
          options={([1, 2, 4] as const).map((n) => [n, `${n} a page`])}
        />
      )}
    </>
  );
};

export const OutputChoices = (): ReactNode => {
  const { draft, fields, settings } = useSettingsForm();
  const { bundle, paged } = outputOf(fields);
  const hasWhole =
    bundle !== null ||
    pictureCount(draft) > 1 ||
    fields.targetScope === 'whole';
  return (
    <>
      {draft.action !== 'pdf' && (
        <FormPills
          name="output"
          label="Output"
          options={optionsOf(outputNames)}
          onChange={(to) => changeFields(withOutput(draft, to))}
        />
      )}
      {paged && <PageChoices />}
      {fields.mode === 'target' && hasWhole && (
        <>
          <Hint>The size limit applies to</Hint>
          <FormPills
            name="targetScope"
            label="Limit applies to"
            options={optionsOf(scopeNames(settings))}
          />
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  part: { flexGrow: 1, flexShrink: 1 },
});
