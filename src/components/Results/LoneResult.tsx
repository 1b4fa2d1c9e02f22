import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import { sizeOf } from '@/engine/model/lookups';
import { dimensionsOf, shortName } from '@/helpers/words';
import { Label } from '../Label';
import { Row } from '../Row';
import { Tappable } from '../Tappable';
import { ResultChips } from './ResultChips';
import { ResultFoot, type ResultFootProps } from './ResultFoot';
import { ResultPicture } from './ResultPicture';
import { openCompare } from './resultProps';
import { Showcase } from './Showcase';
import { Totals } from './Totals';

/** A job's only result, large, with the totals for its sizes. */
export const LoneResult = (props: ResultFootProps): ReactNode => {
  const { record, item, image } = props;
  return (
    <View testID={`result-${item.order}`} style={styles.parts}>
      <Tappable onPress={() => openCompare(props)} style={styles.parts}>
        <Showcase shape={sizeOf(image)}>
          <ResultPicture image={image} />
        </Showcase>
        <Label small tone="muted" style={styles.hint}>
          Tap to compare before and after
        </Label>
      </Tappable>
      <Totals record={record} />
      <View>
        <Row wrap style={styles.name}>
          <Label strong numberOfLines={1} ellipsizeMode="middle">
            {shortName(image.name, 24)}
          </Label>
          <Label small tone="muted">
            {dimensionsOf(image)}
          </Label>
        </Row>
        <ResultChips {...props} />
      </View>
      <ResultFoot {...props} />
    </View>
  );
};

const styles = StyleSheet.create({
  parts: { gap: space.sm },
  hint: { textAlign: 'center' },
  name: { alignItems: 'baseline', rowGap: 0 },
});
