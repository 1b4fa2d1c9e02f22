import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAdBanner } from '@/hooks/useAdBanner';
import { usePalette } from '@/hooks/usePalette';

export const Banner = (): ReactNode => {
  const palette = usePalette();
  const banner = useAdBanner('home');
  if (!banner) return null;
  return (
    <View
      role="complementary"
      aria-label="Advertisement"
      style={{ height: banner.height, backgroundColor: palette.surface }}
    >
      {banner.view}
    </View>
  );
};
