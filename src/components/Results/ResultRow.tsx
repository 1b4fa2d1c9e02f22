import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatBytes } from '@/engine/units';
import { changeInSize, dimensionsOf, shortName } from '@/helpers/words';
import { Label } from '../Label';
import { Tappable } from '../Tappable';
import { ownWords } from './madeWithWords';
import { ResultChips } from './ResultChips';
import { ResultFoot, type ResultFootProps } from './ResultFoot';
import { ResultPicture } from './ResultPicture';
import { openCompare, resultName } from './resultProps';
import { RowFrame } from './RowFrame';

export const ResultRow = (props: ResultFootProps): ReactNode => {
  const { record, item, image } = props;
  const own = ownWords(record, item);
  return (
    <RowFrame order={item.order}>
      <Tappable
        accessibilityHint="Compares before and after"
        onPress={() => openCompare(props)}
        style={styles.summary}
      >
        <View style={styles.picture}>
          <ResultPicture image={image} />
        </View>
        <View style={styles.words}>
          <Label strong numberOfLines={1} ellipsizeMode="middle">
            {shortName(resultName(props), 22)}
          </Label>
          <Label small>
            {formatBytes(item.bytes)} → {formatBytes(image.bytes)}
          </Label>
          <Label small tone="muted">
            {changeInSize(item.bytes, image.bytes)} · {dimensionsOf(image)}
          </Label>
          {own !== null && (
            <Label small tone="muted">
              Settings: {own}
            </Label>
          )}
          <ResultChips {...props} />
        </View>
      </Tappable>
      <ResultFoot {...props} />
    </RowFrame>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: 12 },
  picture: { width: 128, height: 128, margin: 1 },
  words: { flex: 1 },
});
