import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { TextProps } from 'react-native';
import { fonts, typeScale } from '@/constants';
import type { Palette } from '@/constants';
import { usePalette } from '@/hooks/usePalette';

interface Props extends TextProps {
  tone?: keyof Palette;
  small?: boolean;
  strong?: boolean;
}

export const Label = ({
  tone = 'text',
  small,
  strong,
  style,
  ...props
}: Props): ReactNode => {
  const palette = usePalette();
  const fontSize = small ? typeScale.small : typeScale.body;
  const look = {
    color: palette[tone],
    fontFamily: strong ? fonts.medium : fonts.regular,
    fontSize,
    lineHeight: Math.round(fontSize * 1.4),
  };
  return <Text style={[look, style]} {...props} />;
};
