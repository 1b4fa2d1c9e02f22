import pica from 'pica/pica_main';
import { outOfMemory } from '@/engine/failure';
import { pixelCount } from '@/engine/picture';
import type { Rect, Size } from '@/engine/picture';
import { pixelsIn, surfaceOf, wholeOf } from './drawing';
import type { Surface } from './drawing';

// A small result is seen enlarged, where the browser's bilinear filter shows.
// Lanczos costs about four times as much, so larger ones go without.
const mostPixelsForLanczos = 1_600_000;

// Up to here bilinear skips no pixel, and 'high' would only build unused mipmaps.
const mostForBilinear = 1.4;

const resizer = pica({ features: ['js', 'wasm'] });

const byLanczos = async (
  surface: Surface,
  from: Rect,
  size: Size,
): Promise<Surface> => {
  const { data, width, height, colorSpace } = pixelsIn(surface, from);
  const result = new ImageData(size.width, size.height, { colorSpace });
  await resizer.resizeBuffer({
    src: data,
    width,
    height,
    toWidth: size.width,
    toHeight: size.height,
    dest: new Uint8Array(result.data.buffer),
    filter: 'lanczos3',
  });
  return surfaceOf(result);
};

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
  from = wholeOf(surface.image),
): Promise<Surface> => {
  const most = Math.max(pixelCount(from), pixelCount(size));
  const resize = most <= mostPixelsForLanczos ? byLanczos : byBrowser;
  return resize(surface, from, size).catch(() => Promise.reject(outOfMemory()));
};
