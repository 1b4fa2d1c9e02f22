import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { itemLabel } from '@/engine/model/lookups';
import type { SourceItem } from '@/engine/model/sourceItem';
import { Label } from '../Label';
import { Row } from '../Row';
import { Thumbnail } from '../Thumbnail';
import { RowFrame } from './RowFrame';

export const UnfinishedRow = ({ item }: { item: SourceItem }): ReactNode => (
  <RowFrame order={item.order}>
    <Row style={styles.row}>
      <Thumbnail item={item} width={64} />
      <View style={styles.words}>
        <Label strong numberOfLines={2} ellipsizeMode="middle">
          {itemLabel(item)}
        </Label>
        <Label small tone={item.error ? 'danger' : 'muted'} testID="reason">
          {item.error ?? 'Not processed'}
        </Label>
      </View>
    </Row>
  </RowFrame>
);

const styles = StyleSheet.create({
  row: { gap: 12 },
  words: { flex: 1 },
});
