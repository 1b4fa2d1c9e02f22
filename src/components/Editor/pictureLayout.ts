'worklet';

import type { ViewStyle } from 'react-native';
import type { Rect, Size } from '@/engine/picture';

const layoutSide = 1024;

/** A picture is laid out once at this size, and then only transformed. */
export const layoutSizeOf = ({ width, height }: Size): Size => {
  const scale = layoutSide / Math.max(width, height);
  return { width: width * scale, height: height * scale };
};

export const transformTo = (
  laidOut: Size,
  placed: Rect,
): Pick<ViewStyle, 'transform'> => ({
  transform: [
    { translateX: placed.x + (placed.width - laidOut.width) / 2 },
    { translateY: placed.y + (placed.height - laidOut.height) / 2 },
    { scale: placed.width / laidOut.width },
  ],
});
