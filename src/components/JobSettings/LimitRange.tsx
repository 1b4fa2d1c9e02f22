import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SettingsForm } from '@/atoms/settingsForm';
import { space } from '@/constants';
import { pictureCount } from '@/engine/model/defaultFields';
import { outputOf } from '@/engine/model/outputs';
import { limitFieldsOf } from '@/engine/model/settingsFields';
import { Row } from '../Row';
import { Hint } from './formParts';
import { outputNames } from './settingsWords';
import { SizeField } from './SizeField';
import { useSettingsForm } from './useSettingsForm';

/** A picture alone sets a limit of its own. Until then it may have a share of the job's. */
export const limitOf = ({
  fields: { output, targetScope },
  ownerId,
}: SettingsForm): ReturnType<typeof limitFieldsOf> & { isShare: boolean } => ({
  ...limitFieldsOf({ output, targetScope: ownerId ? 'each' : targetScope }),
  isShare: ownerId !== null && targetScope === 'whole',
});

const mostLabel = ({
  draft,
  fields,
  settings,
  ownerId,
}: SettingsForm): string => {
  const { bundle, paged } = outputOf(fields);
  if (ownerId) return 'At most';
  if (fields.targetScope === 'whole') {
    return `${bundle ? outputNames[fields.output] : 'Total'} at most`;
  }
  if (paged && settings.perPage === 1) return 'Page at most';
  return pictureCount(draft) > 1 || bundle ? 'Each at most' : 'At most';
};

/** Reads as a form writes it: 20 to 50 KB. */
export const LimitRange = (): ReactNode => {
  const form = useSettingsForm();
  const { most, least, isShare } = limitOf(form);
  return (
    <Row key={most} style={styles.range}>
      <View style={styles.least}>
        <SizeField
          name={least}
          text={isShare ? '' : form.fields[least]}
          label="At least"
          placeholder="Any"
        />
      </View>
      <Hint>to</Hint>
      <View style={styles.most}>
        <SizeField
          switchable
          name={most}
          text={isShare ? '' : form.fields[most]}
          label={mostLabel(form)}
          placeholder={isShare ? 'Its share' : 'KB'}
        />
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  range: { gap: space.xs },
  least: { flex: 3 },
  most: { flex: 4 },
});
