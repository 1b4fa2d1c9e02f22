import { Children } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../Row';

interface Props {
  /** How the width is shared; evenly if left out. */
  shares?: number[];
  children: ReactNode;
}

export const Columns = ({ shares, children }: Props): ReactNode => (
  <Row style={styles.row}>
    {Children.map(children, (child, index) => (
      <View style={{ flex: shares?.[index] ?? 1 }}>{child}</View>
    ))}
  </Row>
);

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
