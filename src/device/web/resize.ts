import { outOfMemory } from '@/engine/failure';
import { sameSize } from '@/engine/picture';
import type { Rect, Size } from '@/engine/picture';
import type { Surface } from './drawing';
import { byLanczos, suitsLanczos } from './lanczos';

// Up to here bilinear skips no pixel, and 'high' would only build unused mipmaps.
const mostForBilinear = 1.4;

// Unlike drawImage, this filters a wide-gamut picture as well as any other.
const byBrowser = async (
  surface: Surface,
  { x, y, width, height }: Rect,
  size: Size,
): Promise<Surface> => {
  const slight = [width / size.width, height / size.height].every(
    (ratio) => ratio >= 1 && ratio <= mostForBilinear,
  );
  const image = await createImageBitmap(surface.image, x, y, width, height, {
    resizeWidth: size.width,
    resizeHeight: size.height,
    resizeQuality: slight ? 'low' : 'high',
  });
  return { ...surface, image };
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
