import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import { formatBytes } from '@/engine/units';
import { dimensionsOf, formatWords } from '@/helpers/words';
import { Label } from '../Label';
import { PillGroup } from '../PillGroup';
import { Screen } from '../Screen';
import { Versions, type Compared } from './Versions';

/** A whole screen: a picture before and after, whether or not a job made the result. */
export const Comparison = ({ item, result }: Compared): ReactNode => {
  const [after, setAfter] = useState(true);
  const footer = (
    <View style={styles.controls}>
      <PillGroup
        label="Version"
        value={after}
        onChange={setAfter}
        options={[
          [false, `Before · ${formatBytes(item.bytes)}`],
          [true, `After · ${formatBytes(result.bytes)}`],
        ]}
      />
      <Label small tone="muted" style={styles.hint}>
        {dimensionsOf(after ? result : item.facts)}{' '}
        {formatWords(after ? result : item)} · Pinch or double-tap to zoom
      </Label>
    </View>
  );
  return (
    <Screen footer={footer}>
      <Versions {...{ item, result, after }} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  controls: { alignItems: 'center', gap: space.sm },
  hint: { textAlign: 'center' },
});
