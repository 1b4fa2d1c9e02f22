import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants';
import type { JobRecord } from '@/engine/model/record';
import { formatBytes } from '@/engine/units';
import { changeInSize, countOf } from '@/helpers/words';
import { usePalette } from '@/hooks/usePalette';
import { Heading } from '../Heading';
import { Label } from '../Label';
import { OutputChips } from './OutputChips';

export const Totals = ({ record }: { record: JobRecord }): ReactNode => {
  const palette = usePalette();
  const { job, images, bundle, settings } = record;
  const { totalInBytes, totalOutBytes } = job;
  const isPdf = bundle && settings.output === 'pdf';
  const contents = countOf(images.length, isPdf ? 'page' : 'photo');
  return (
    <View
      testID="totals"
      style={[styles.card, { backgroundColor: palette.surface }]}
    >
      <Label small tone="muted">
        {bundle ? `${settings.output.toUpperCase()} of ${contents}` : contents}
      </Label>
      <Heading size="display" tone="accent">
        {formatBytes(totalOutBytes)}
      </Heading>
      <Label>
        Was {formatBytes(totalInBytes)}, now{' '}
        {changeInSize(totalInBytes, totalOutBytes)}
      </Label>
      {bundle && <OutputChips output={bundle} />}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { gap: 2, padding: space.md, borderRadius: radius.lg },
});
