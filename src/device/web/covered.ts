import type { Rect } from '@/engine/picture';
import { penFor } from './canvas';
import { discard, pixelsIn, surfaceOf } from './drawing';
import type { Surface } from './drawing';

/** A copy with these boxes of whole pixels painted opaque black. */
export const covered = (surface: Surface, boxes: Rect[]): Surface => {
  const pen = penFor(surface.image, surface);
  pen.drawImage(surface.image, 0, 0);
  for (const { x, y, width, height } of boxes) {
    pen.fillRect(x, y, width, height);
  }
  const painted = { ...surface, image: pen.canvas };
  if (!surface.alpha) return painted;
  // The boxes may have hidden the only clear pixels.
  const pixels = pixelsIn(painted);
  discard(painted);
  return surfaceOf(pixels);
};
