import { Children } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Row';

/** Buttons that share a line, and stack when large text needs the room. */
export const ButtonRow = ({ children }: { children: ReactNode }): ReactNode => (
  <Row wrap>
    {Children.map(
      children,
      (button) => button && <View style={styles.place}>{button}</View>,
    )}
  </Row>
);

const styles = StyleSheet.create({
  place: { flexGrow: 1, maxWidth: '100%' },
});
