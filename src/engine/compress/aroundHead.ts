import type { Rect, Size } from '../picture';
import { clamp } from '../units';
import type { Framing } from './frame';

/** In shares of the frame's height: a head of two thirds suits most photo rules. */
export const headInFrame = { crown: 0.1, chin: 0.77 };

/**
 * Moves a frame onto the head. A portrait's also closes in on it, as far as
 * the picture has the pixels.
 */
export const aroundHead = (
  head: Rect,
  { size, shown }: Framing,
  picture: Size,
  closesIn: boolean,
): Rect => {
  const { crown, chin } = headInFrame;
  const wanted = Math.max(
    head.height / (chin - crown),
    size.height / picture.height,
  );
  const scale = closesIn ? Math.min(1, wanted / shown.height) : 1;
  const [width, height] = [scale * shown.width, scale * shown.height];
  const top = head.y - crown * height;
  return {
    x: clamp(head.x + (head.width - width) / 2, 0, 1 - width),
    y: clamp(closesIn ? top : Math.min(top, shown.y), 0, 1 - height),
    width,
    height,
  };
};
