import type { ComponentProps, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { space } from '@/constants';
import { IconButton } from './IconButton';

export const HeaderButton = (
  props: ComponentProps<typeof IconButton>,
): ReactNode => <IconButton style={styles.button} {...props} />;

// A phone's header brings its own margins.
const styles = StyleSheet.create({
  button: { marginHorizontal: Platform.select({ web: space.xs }) },
});
