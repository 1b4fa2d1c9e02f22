import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { TextProps } from 'react-native';
import { fonts, typeScale } from '@/constants';
import type { Palette } from '@/constants';
import { usePalette } from '@/hooks/usePalette';

interface Props extends TextProps {
  size?: keyof typeof typeScale;
  tone?: keyof Palette;
}

export const Heading = ({
  size = 'subhead',
  tone = 'text',
  style,
  ...props
}: Props): ReactNode => {
  const palette = usePalette();
  const look = {
    color: palette[tone],
    fontFamily: fonts.heading,
    fontSize: typeScale[size],
  };
  return (
    <Text
      role="heading"
      aria-level={2}
      maxFontSizeMultiplier={1.6}
      style={[look, style]}
      {...props}
    />
  );
};
