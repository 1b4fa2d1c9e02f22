import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { space } from '@/constants';
import type { Rect, Size } from '@/engine/picture';

export interface StageSize {
  area: Size;
  /** The area within its margin, where handles still have room. */
  box: Rect;
  measured: boolean;
  setArea: (area: Size) => void;
}

const margin = space.lg;

export const useStageSize = (): StageSize => {
  const window = useWindowDimensions();
  const [measured, setArea] = useState<Size | null>(null);
  const area = measured ?? window;
  const box = {
    x: margin,
    y: margin,
    width: Math.max(1, area.width - 2 * margin),
    height: Math.max(1, area.height - 2 * margin),
  };
  return { area, box, measured: measured !== null, setArea };
};
