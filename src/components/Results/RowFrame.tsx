import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import { usePalette } from '@/hooks/usePalette';

interface Props {
  order: number;
  children: ReactNode;
}

export const RowFrame = ({ order, children }: Props): ReactNode => {
  const palette = usePalette();
  return (
    <View
      testID={`result-${order}`}
      style={[styles.frame, { borderColor: palette.line }]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    gap: space.xs,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
