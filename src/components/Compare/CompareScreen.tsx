import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import { imageOf, isReadable } from '@/engine/model/lookups';
import { formatBytes } from '@/engine/units';
import { dimensionsOf } from '@/helpers/words';
import { useJob } from '@/hooks/useJob';
import { usePalette } from '@/hooks/usePalette';
import { Label } from '../Label';
import { PillGroup } from '../PillGroup';
import { Screen } from '../Screen';
import { GoHome } from '../Shell/GoHome';
import { Layer } from './Layer';

/** Both pictures share one zoom, so switching shows the same spot in each. */
export const CompareScreen = (): ReactNode => {
  const palette = usePalette();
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
      <View style={[styles.stage, { backgroundColor: palette.surface }]}>
        <Zoomable isDoubleTapEnabled doubleTapScale={4} maxScale={12}>
          <Layer name="Before" file={item} shown={!after} />
          <Layer name="After" file={image} shown={after} />
        </Zoomable>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  controls: { alignItems: 'center', gap: space.sm },
});
