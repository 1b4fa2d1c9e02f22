import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import { space } from '@/constants';

/** One row that scrolls out to the screen's edges. */
export const SideScroll = ({
  style,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={[styles.bleed, style]}
    contentContainerStyle={styles.content}
    {...props}
  />
);

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, marginHorizontal: -space.md },
  content: { paddingHorizontal: space.md },
});
