import { useId } from 'react';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type {
  GestureResponderEvent,
  PressableProps,
  StyleProp,
  ViewStyle,
} from 'react-native';
import { touchTarget } from '@/constants';
import { acceptsTap } from '@/helpers/doubleTap';

export interface TappableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Quick taps in a row all count, as on a stepper or a switch. */
  repeatable?: boolean;
}

export const Tappable = ({
  style,
  repeatable = false,
  onPress,
  ...props
}: TappableProps): ReactNode => {
  const control = useId();
  const press = (event?: GestureResponderEvent): void => {
    // The event's own time, since a busy thread can hand it over late.
    const { timeStamp: time = 0, nativeEvent } = event ?? {};
    const tap = { control, time, x: nativeEvent?.pageX, y: nativeEvent?.pageY };
    if (acceptsTap(tap, repeatable)) onPress?.();
  };
  return (
    <Pressable
      role="button"
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  target: { minHeight: touchTarget, minWidth: touchTarget },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
