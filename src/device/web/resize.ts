import pica from 'pica/pica_main';
import { outOfMemory } from '@/engine/failure';
import { pixelCount } from '@/engine/picture';
import type { Rect, Size } from '@/engine/picture';
import { penFor, penOf } from './drawing';
import type { Surface } from './drawing';

// A small result is seen enlarged, where the browser's bilinear filter shows.
// Lanczos costs about four times as much, so larger ones go without.
const mostPixelsForLanczos = 1_600_000;

const resizer = pica({ features: ['js', 'wasm'] });

const byLanczos = async (
  surface: Surface,
  { x, y, width, height }: Rect,
  size: Size,
): Promise<OffscreenCanvas> => {
  const { data, colorSpace } = penOf(surface).getImageData(x, y, width, height);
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
  const pen = penFor(size, surface);
  pen.putImageData(result, 0, 0);
  return pen.canvas;
};

// Unlike drawImage, this filters a wide-gamut picture as well as any other.
const byBrowser = (
  { image }: Surface,
  { x, y, width, height }: Rect,
  size: Size,
): Promise<ImageBitmap> =>
  createImageBitmap(image, x, y, width, height, {
    resizeWidth: size.width,
    resizeHeight: size.height,
    resizeQuality: 'high',
  });

export const resized = async (
  surface: Surface,
  size: Size,
  crop?: Rect,
): Promise<Surface> => {
  const { width, height } = surface.image;
  const from = crop ?? { x: 0, y: 0, width, height };
  const small =
    Math.max(pixelCount(from), pixelCount(size)) <= mostPixelsForLanczos;
  const image = await (small ? byLanczos : byBrowser)(
    surface,
    from,
    size,
  ).catch(() => Promise.reject(outOfMemory()));
  return { ...surface, image };
};
