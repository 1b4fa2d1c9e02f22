import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { touchTarget } from '@/constants';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

export const Tappable = ({ style, ...props }: TappableProps): ReactNode => (
  <Pressable
    role="button"
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      props.disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: touchTarget, minWidth: touchTarget },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
