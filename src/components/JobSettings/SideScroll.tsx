import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import { space } from '@/constants';

/** One row that scrolls out to the screen's edges. */
export const SideScroll = ({
  children,
  style,
}: Pick<ScrollViewProps, 'children' | 'style'>): ReactNode => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={[styles.bleed, style]}
    contentContainerStyle={styles.content}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, marginHorizontal: -space.md },
  content: { paddingHorizontal: space.md },
});
