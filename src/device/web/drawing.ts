import { outOfMemory } from '@/engine/failure';
import { orientSize } from '@/engine/picture';
import type { Orientation, Size } from '@/engine/picture';

export interface Surface {
  image: ImageBitmap | OffscreenCanvas;
  colorSpace: PredefinedColorSpace;
  alpha: boolean;
}

type Pen = OffscreenCanvasRenderingContext2D;

export const penFor = (
  { width, height }: Size,
  { colorSpace, alpha }: Omit<Surface, 'image'>,
): Pen => {
  // Pixels go straight to an encoder, so a trip through the GPU only costs.
  const pen = new OffscreenCanvas(width, height).getContext('2d', {
    colorSpace,
    alpha,
    willReadFrequently: true,
  });
  if (!pen) throw outOfMemory();
  return pen;
};

export const discard = ({ image }: Surface): void => {
  if (image instanceof ImageBitmap) image.close();
  else image.width = 0;
};

/** Moves a decoded bitmap onto a canvas the first time that one is needed. */
export const penOf = (surface: Surface): Pen => {
  if (surface.image instanceof OffscreenCanvas) {
    return surface.image.getContext('2d') as Pen;
  }
  const pen = penFor(surface.image, surface);
  pen.drawImage(surface.image, 0, 0);
  discard(surface);
  surface.image = pen.canvas;
  return pen;
};

export const pixelsIn = (surface: Surface): ImageData =>
  penOf(surface).getImageData(0, 0, surface.image.width, surface.image.height);

export const hasTransparentPixel = (surface: Surface): boolean => {
  const { data } = pixelsIn(surface);
  for (let at = 3; at < data.length; at += 4) {
    if (data[at] !== 255) return true;
  }
  return false;
};

const uprightMatrices = {
  1: [1, 0, 0, 1],
  2: [-1, 0, 0, 1],
  3: [-1, 0, 0, -1],
  4: [1, 0, 0, -1],
  5: [0, 1, 1, 0],
  6: [0, 1, -1, 0],
  7: [0, -1, -1, 0],
  8: [0, -1, 1, 0],
} as const;

export const oriented = (
  surface: Surface,
  orientation: Orientation,
): Surface => {
  const { image } = surface;
  const size = orientSize(image, orientation);
  const pen = penFor(size, surface);
  const [a, b, c, d] = uprightMatrices[orientation];
  pen.setTransform(a, b, c, d, size.width / 2, size.height / 2);
  pen.drawImage(image, -image.width / 2, -image.height / 2);
  return { ...surface, image: pen.canvas };
};
