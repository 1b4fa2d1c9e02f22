import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants';
import { usePalette } from '@/hooks/usePalette';

interface Props {
  children: ReactNode;
  /** The screen's main actions, fixed above the home bar. */
  footer?: ReactNode;
}

export const Screen = ({ children, footer }: Props): ReactNode => {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: palette.ground, paddingBottom: bottom },
      ]}
    >
      <View style={styles.fill}>{children}</View>
      {footer && (
        <View style={[styles.footer, { borderColor: palette.line }]}>
          {footer}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
