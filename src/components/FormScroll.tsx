import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { space } from '@/constants';

// Room under the focused field for its error line.
const keyboardGap = 64;

export const FormScroll = ({
  children,
}: {
  children: ReactNode;
}): ReactNode => (
  <KeyboardAwareScrollView
    bottomOffset={keyboardGap}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
  >
    {children}
  </KeyboardAwareScrollView>
);

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: space.md },
});
