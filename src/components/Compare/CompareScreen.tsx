import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import { imageOf, isReadable } from '@/engine/model/lookups';
import { formatBytes } from '@/engine/units';
import { dimensionsOf } from '@/helpers/words';
import { useJob } from '@/hooks/useJob';
import { Label } from '../Label';
import { PillGroup } from '../PillGroup';
import { Screen } from '../Screen';
import { GoHome } from '../Shell/GoHome';
import { Versions } from './Versions';

export const CompareScreen = (): ReactNode => {
  const params = useLocalSearchParams<{ job: string; item: string }>();
  const [after, setAfter] = useState(true);
  const record = useJob(params.job);
  const item = record?.items
    .filter(isReadable)
    .find(({ id }) => id === params.item);
  const image = record && item && imageOf(record, item);
  if (!item || !image) return <GoHome />;

  const footer = (
    <View style={styles.controls}>
      <PillGroup
        label="Version"
        value={after}
        onChange={setAfter}
        options={[
          [false, `Before · ${formatBytes(item.bytes)}`],
          [true, `After · ${formatBytes(image.bytes)}`],
        ]}
      />
      <Label small tone="muted">
        {dimensionsOf(after ? image : item.facts)} · Pinch or double-tap to zoom
      </Label>
    </View>
  );
  return (
    <Screen footer={footer}>
      <Versions {...{ item, image, after }} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  controls: { alignItems: 'center', gap: space.sm },
});
