import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ToastConfigParams } from 'react-native-toast-message';
import { radius, space } from '@/constants';
import type { ToastTone } from '@/helpers/toasts';
import { Notice } from '../Notice';

// A phone's screen reader does not speak an alert that merely appears.
const Card = ({
  tone,
  message,
}: {
  tone: ToastTone;
  message: string;
}): ReactNode => {
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message],
  );
  return (
    <View style={styles.card}>
      <Notice tone={tone} message={message} />
    </View>
  );
};

const card = ({
  type,
  text1,
  isVisible,
}: ToastConfigParams<unknown>): ReactNode =>
  isVisible && <Card tone={type as ToastTone} message={text1 ?? ''} />;

const config = { success: card, good: card, warning: card, danger: card };

// Clear of a screen's footer, so that a toast never covers its buttons.
const aboveFooter = 96;

export const Toasts = (): ReactNode => {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={bottom + aboveFooter}
    />
  );
};

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    pointerEvents: 'none',
    marginHorizontal: space.md,
    borderRadius: radius.md,
    boxShadow: '0 4px 16px #00000040',
  },
});
