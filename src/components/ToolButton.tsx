import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants';
import { Icon } from './Icon';
import type { IconName } from '@/constants';
import { Label } from './Label';
import { Tappable } from './Tappable';
import type { TappableProps } from './Tappable';

interface Props extends TappableProps {
  icon: IconName;
  label: string;
}

/** One of a row of lesser actions, with its icon above its name. */
export const ToolButton = ({ icon, label, ...props }: Props): ReactNode => (
  <Tappable style={styles.tool} {...props}>
    <Icon name={icon} size={24} />
    <Label
      small
      strong
      tone="accent"
      maxFontSizeMultiplier={1.4}
      style={styles.label}
    >
      {label}
    </Label>
  </Tappable>
);

const styles = StyleSheet.create({
  tool: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.xs },
  label: { textAlign: 'center' },
});
