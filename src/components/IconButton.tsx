import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from '@/constants';
import { Tappable } from './Tappable';
import type { TappableProps } from './Tappable';

interface Props extends TappableProps {
  icon: IconName;
  label: string;
}

export const IconButton = ({
  icon,
  label,
  style,
  ...props
}: Props): ReactNode => (
  <Tappable aria-label={label} style={[styles.button, style]} {...props}>
    <Icon name={icon} size={24} />
  </Tappable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
