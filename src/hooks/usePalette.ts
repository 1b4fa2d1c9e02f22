import { useColorScheme } from 'react-native';
import { palettes } from '@/constants';
import type { Palette } from '@/constants';

export const usePalette = (): Palette =>
  palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];
