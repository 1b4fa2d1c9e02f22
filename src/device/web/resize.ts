import { outOfMemory } from '@/engine/failure';
import { sameSize } from '@/engine/picture';
import type { Rect, Size } from '@/engine/picture';
import type { Content } from '@/engine/ports';
import { replaced } from './drawing';
import type { Surface } from './drawing';
import { byLanczos, suitsLanczos } from './lanczos';

// Up to here bilinear skips no pixel, and 'high' would only build unused mipmaps.
const mostForBilinear = 1.4;

/** Bilinear halving is a plain average, which is quick and as good as any. */
const isByHalves = (from: Size, to: Size): boolean => {
  const factor = 2 ** Math.max(0, Math.round(Math.log2(from.width / to.width)));
  return (['width', 'height'] as const).every(
    (side) => Math.abs(from[side] / factor - to[side]) < 1,
  );
};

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
  const slight = [width / size.width, height / size.height].every(
    (ratio) => ratio >= 1 && ratio <= mostForBilinear,
  );
  const image = await createImageBitmap(surface.image, x, y, width, height, {
    resizeWidth: size.width,
    resizeHeight: size.height,
    resizeQuality: slight || isByHalves(from, size) ? 'low' : 'high',
  });
  return { ...surface, image };
};

const inSteps = async (
  surface: Surface,
  from: Rect,
  size: Size,
  content: Content,
): Promise<Surface> => {
  if (!isByHalves(from, size) && suitsLanczos(surface, from, size, content)) {
    return byLanczos(surface, from, size);
  }
  const step = halfwayTo(from, size);
  const stepped = await byBrowser(surface, from, step);
  return sameSize(step, size)
    ? stepped
    : replaced(stepped, (half) =>
        inSteps(half, { x: 0, y: 0, ...step }, size, content),
      );
};

export const resized = (
  surface: Surface,
  size: Size,
  crop?: Rect,
  content: Content = 'any',
): Promise<Surface> => {
  const { width, height } = crop ?? surface.image;
  const from = {
    x: Math.round(crop?.x ?? 0),
    y: Math.round(crop?.y ?? 0),
    width: Math.floor(width),
    height: Math.floor(height),
  };
  return inSteps(surface, from, size, content).catch(() =>
    Promise.reject(outOfMemory()),
  );
};
