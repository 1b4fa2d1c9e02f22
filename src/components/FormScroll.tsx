import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { space } from '@/constants';

// Room under the focused field for its error line.
const keyboardGap = 64;

export const FormScroll = ({
  contentContainerStyle = styles.content,
  ...props
}: ComponentProps<typeof KeyboardAwareScrollView>): ReactNode => (
  <KeyboardAwareScrollView
    bottomOffset={keyboardGap}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={contentContainerStyle}
    {...props}
  />
);

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: space.md },
});
