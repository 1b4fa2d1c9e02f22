import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ToastConfigParams } from 'react-native-toast-message';
import { radius, space } from '@/constants';
import { hideScreenToast } from '@/helpers/toasts';
import type { ToastAction, ToastTone } from '@/helpers/toasts';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface Props {
  tone: ToastTone;
  message: string;
  action?: ToastAction;
}

// A phone's screen reader does not speak an alert that merely appears.
const Card = ({ tone, message, action }: Props): ReactNode => {
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message],
  );
  const button = action && (
    <Button
      kind="quiet"
      label={action.label}
      onPress={() => {
        Toast.hide();
        action.onPress();
      }}
    />
  );
  return (
    <View style={[styles.card, !action && styles.untouchable]}>
      <Notice tone={tone} message={message} trailing={button} />
    </View>
  );
};

const card = ({
  type,
  text1,
  isVisible,
  props,
}: ToastConfigParams<Pick<Props, 'action'> | undefined>): ReactNode =>
  isVisible && (
    <Card tone={type as ToastTone} message={text1 ?? ''} {...props} />
  );

const config = {
  success: card,
  muted: card,
  good: card,
  warning: card,
  danger: card,
};

// Clear of a screen's footer, so that a toast never covers its buttons.
const aboveFooter = 96;

export const Toasts = (): ReactNode => {
  const { bottom } = useSafeAreaInsets();
  const pathname = usePathname();
  useEffect(() => hideScreenToast, [pathname]);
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
    marginHorizontal: space.md,
    borderRadius: radius.md,
    boxShadow: '0 4px 16px #00000040',
  },
  untouchable: { pointerEvents: 'none' },
});
