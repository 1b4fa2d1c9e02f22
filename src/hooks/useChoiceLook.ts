import type { ViewStyle } from 'react-native';
import { usePalette } from './usePalette';

/** The border and fill of one of several choices. */
export const useChoiceLook = (): ((chosen: boolean) => ViewStyle) => {
  const palette = usePalette();
  return (chosen) =>
    chosen
      ? {
          borderColor: palette.accent,
          backgroundColor: palette.accentTint,
          boxShadow: `inset 0 0 0 1px ${palette.accent}`,
        }
      : { borderColor: palette.outline };
};
