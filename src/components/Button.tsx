import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/constants';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from './Icon';
import type { IconName } from '@/constants';
import { Label } from './Label';
import { Tappable } from './Tappable';
import type { TappableProps } from './Tappable';

const looks = {
  primary: { fill: 'accentFill', ink: 'onAccent' },
  secondary: { fill: 'accentTint', ink: 'accent' },
  danger: { fill: 'dangerTint', ink: 'danger' },
  quiet: { fill: null, ink: 'accent' },
} as const;

interface Props extends TappableProps {
  label: string;
  icon?: IconName;
  kind?: keyof typeof looks;
}

export const Button = ({
  label,
  icon,
  kind = 'secondary',
  style,
  ...props
}: Props): ReactNode => {
  const palette = usePalette();
  const { fill, ink } = looks[kind];
  return (
    <Tappable
      style={[
        styles.button,
        fill && [styles.filled, { backgroundColor: palette[fill] }],
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} tone={ink} />}
      <Label strong tone={ink} maxFontSizeMultiplier={1.6} style={styles.label}>
        {label}
      </Label>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  filled: { minHeight: 50, paddingHorizontal: space.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
