import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants';
import { wholeTargetMet } from '@/engine/jobs/verdict';
import { presentBundle } from '@/engine/model/lookups';
import type { JobRecord } from '@/engine/model/record';
import { formatBytes } from '@/engine/units';
import { limitWords } from '@/helpers/verdictWords';
import { changeInSize, outputWords } from '@/helpers/words';
import { usePalette } from '@/hooks/usePalette';
import { Chip } from '../Chip';
import { Heading } from '../Heading';
import { Label } from '../Label';
import { Row } from '../Row';
import { madeWithWords } from './madeWithWords';
import { OutputChips } from './OutputChips';

export const Totals = ({ record }: { record: JobRecord }): ReactNode => {
  const palette = usePalette();
  const { totalInBytes, totalOutBytes } = record.job;
  const bundle = presentBundle(record);
  return (
    <View
      testID="totals"
      style={[styles.card, { backgroundColor: palette.surface }]}
    >
      <Row wrap style={styles.headline}>
        <Heading size="title" tone="accent">
          {formatBytes(totalOutBytes)}
        </Heading>
        <Label strong>{outputWords(record)}</Label>
      </Row>
      <Label>
        Was {formatBytes(totalInBytes)}, now{' '}
        {changeInSize(totalInBytes, totalOutBytes)}
      </Label>
      <Label small tone="muted" testID="made-with">
        {madeWithWords(record)}
      </Label>
      {bundle && <OutputChips output={bundle} before={totalInBytes} />}
      {!bundle && wholeTargetMet(record) && (
        <Chip
          tone="good"
          icon="checkmark-outline"
          label={`Target met: ${limitWords(record.settings.targetKB ?? 0)} in all`}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: 2,
    paddingVertical: 12,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
  },
  headline: { alignItems: 'baseline', rowGap: 0 },
});
