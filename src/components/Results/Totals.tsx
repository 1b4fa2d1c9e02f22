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
      <Label small tone="muted">
        {outputWords(record)}
      </Label>
      <Heading size="display" tone="accent">
        {formatBytes(totalOutBytes)}
      </Heading>
      <Label>
        Was {formatBytes(totalInBytes)}, now{' '}
        {changeInSize(totalInBytes, totalOutBytes)}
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
  card: { gap: 2, padding: space.md, borderRadius: radius.lg },
});
