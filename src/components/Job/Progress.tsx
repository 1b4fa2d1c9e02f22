import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { jobManager } from '@/atoms/jobs';
import { progressAtom } from '@/atoms/progress';
import { space } from '@/constants';
import { isFinished, itemLabel } from '@/engine/model/lookups';
import { outputOf } from '@/engine/model/outputs';
import type { JobRecord } from '@/engine/model/record';
import { attempt } from '@/helpers/toasts';
import { Button } from '../Button';
import { Heading } from '../Heading';
import { Label } from '../Label';
import { ProgressBar } from '../ProgressBar';
import { Screen } from '../Screen';

export const Progress = ({ record }: { record: JobRecord }): ReactNode => {
  const { job, items, settings } = record;
  const inHand = useAtomValue(progressAtom)[job.id] ?? {};
  const packing = inHand.bundle ?? null;
  const done = items.filter((item) => item.error ?? isFinished(record, item));
  const packingWords = outputOf(settings).paged
    ? 'Building the PDF'
    : 'Packing the ZIP';
  const footer = (
    <Button label="Cancel" onPress={() => attempt(jobManager.cancel(job.id))} />
  );
  return (
    <Screen footer={footer}>
      <ScrollView focusable contentContainerStyle={styles.content}>
        <Heading size="display" tone="accent" testID="count">
          {done.length}/{items.length}
        </Heading>
        <ProgressBar
          label="Whole job"
          fraction={packing ?? done.length / items.length}
        />
        <Label tone="muted">
          {packing === null
            ? 'Finished files are kept if you cancel.'
            : `${packingWords}…`}
        </Label>
        {items.map((item) => {
          const fraction = inHand[item.id];
          if (!fraction) return null;
          return (
            <View key={item.id} style={styles.file}>
              <Label small numberOfLines={1}>
                {itemLabel(item)}
              </Label>
              <ProgressBar label={itemLabel(item)} fraction={fraction} />
            </View>
          );
        })}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.md },
  file: { gap: space.xs },
});
