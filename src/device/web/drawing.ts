import { outOfMemory } from '@/engine/failure';
import { orientSize, sameSize } from '@/engine/picture';
import type { Orientation, Size } from '@/engine/picture';
import { penFor } from './canvas';

export interface Surface {
  image: ImageBitmap | OffscreenCanvas;
  colorSpace: PredefinedColorSpace;
  alpha: boolean;
}

export const discard = ({ image }: Surface): void => {
  if (image instanceof ImageBitmap) image.close();
  else image.width = 0;
};

/** Runs one step on a surface and discards it, whatever happens. */
export const replaced = async (
  surface: Surface,
  step: (surface: Surface) => Surface | Promise<Surface>,
): Promise<Surface> => {
  try {
    return await step(surface);
  } finally {
    discard(surface);
  }
};

export const redrawn = (surface: Surface, size: Size): Surface => {
  const pen = penFor(size, surface);
  pen.imageSmoothingEnabled = !sameSize(surface.image, size);
  pen.drawImage(surface.image, 0, 0, size.width, size.height);
  return { ...surface, image: pen.canvas };
};

let presenter: ImageBitmapRenderingContext | null = null;

/** A bitmap is encoded through a canvas that shows it without copying it. */
export const encoded = async (
  { image }: Surface,
  options: ImageEncodeOptions,
): Promise<Blob> => {
  if (image instanceof OffscreenCanvas) return image.convertToBlob(options);
  presenter ??= new OffscreenCanvas(1, 1).getContext('bitmaprenderer');
  if (!presenter) throw outOfMemory();
  presenter.transferFromImageBitmap(await createImageBitmap(image));
  const blob = (presenter.canvas as OffscreenCanvas).convertToBlob(options);
  presenter.transferFromImageBitmap(null);
  return blob;
};

/** The pixels in the surface's colour space. */
export const pixelsIn = (surface: Surface): ImageData => {
  const { image } = surface;
  const { width, height } = image;
  const pen = penFor(image, surface);
  pen.drawImage(image, 0, 0);
  const pixels = pen.getImageData(0, 0, width, height);
  pen.canvas.width = 0;
  return pixels;
};

const bandRows = 64;

/** A copy, changed by a filter that looks one pixel around. */
export const repainted = (
  surface: Surface,
  change: (pixels: ImageData) => void,
): Surface => {
  const { image } = surface;
  const pen = penFor(image, surface);
  pen.drawImage(image, 0, 0);
  // A band at a time stays in the processor's cache. Its outer rows are context.
  const band = (top: number) => {
    const from = Math.max(0, top - 1);
    const to = Math.min(image.height, top + bandRows + 1);
    return {
      top,
      from,
      pixels: pen.getImageData(0, from, image.width, to - from),
    };
  };
  for (let next = band(0); next.top < image.height;) {
    const { top, from, pixels } = next;
    next = band(Math.min(top + bandRows, image.height));
    change(pixels);
    pen.putImageData(pixels, 0, from, 0, top - from, image.width, bandRows);
  }
  return { ...surface, image: pen.canvas };
};

const hasTransparentPixel = ({ data }: ImageData): boolean => {
  for (let at = 3; at < data.length; at += 4) {
    if (data[at] !== 255) return true;
  }
  return false;
};

export const surfaceOf = (pixels: ImageData): Surface => {
  const look = {
    colorSpace: pixels.colorSpace,
    alpha: hasTransparentPixel(pixels),
  };
  const pen = penFor(pixels, look);
  pen.putImageData(pixels, 0, 0);
  return { ...look, image: pen.canvas };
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
