import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { space } from '@/constants';

interface Props extends ViewProps {
  wrap?: boolean;
}

export const Row = ({ wrap, style, ...props }: Props): ReactNode => (
  <View style={[styles.row, wrap && styles.wrap, style]} {...props} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
});
