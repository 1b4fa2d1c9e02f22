import { outOfMemory } from '@/engine/failure';
import { sameSize } from '@/engine/picture';
import type { Rect, Size } from '@/engine/picture';
import { replaced } from './drawing';
import type { Surface } from './drawing';
import { byLanczos, suitsLanczos } from './lanczos';

// Up to here bilinear skips no pixel, and 'high' would only build unused mipmaps.
const mostForBilinear = 1.4;

/** Some browsers skip pixels past a half, whatever quality is asked for. */
export const halfwayTo = (from: Size, to: Size): Size => ({
  width: Math.max(to.width, Math.ceil(from.width / 2)),
  height: Math.max(to.height, Math.ceil(from.height / 2)),
});

// Unlike drawImage, this filters a wide-gamut picture as well as any other.
const byBrowser = async (
  surface: Surface,
  from: Rect,
  size: Size,
): Promise<Surface> => {
  const { x, y, width, height } = from;
  const step = halfwayTo(from, size);
  const isLast = sameSize(step, size);
  const slight = [width / size.width, height / size.height].every(
    (ratio) => ratio >= 1 && ratio <= mostForBilinear,
  );
  const image = await createImageBitmap(surface.image, x, y, width, height, {
    resizeWidth: step.width,
    resizeHeight: step.height,
    resizeQuality: slight || !isLast ? 'low' : 'high',
  });
  if (isLast) return { ...surface, image };
  return replaced({ ...surface, image }, (half) =>
    byBrowser(half, { x: 0, y: 0, ...step }, size),
  );
};

export const resized = (
  surface: Surface,
  size: Size,
  crop?: Rect,
): Promise<Surface> => {
  const { width, height } = crop ?? surface.image;
  const from = {
    x: Math.round(crop?.x ?? 0),
    y: Math.round(crop?.y ?? 0),
    width: Math.floor(width),
    height: Math.floor(height),
  };
  const resize =
    !sameSize(from, size) && suitsLanczos(surface, from, size)
      ? byLanczos
      : byBrowser;
  return resize(surface, from, size).catch(() => Promise.reject(outOfMemory()));
};
