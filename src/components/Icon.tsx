import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { IconName, Palette } from '@/constants';
import { usePalette } from '@/hooks/usePalette';

interface Props {
  name: IconName;
  size?: number;
  tone?: keyof Palette;
}

export const Icon = ({
  name,
  size = 22,
  tone = 'accent',
}: Props): ReactNode => {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[tone]} />;
};
