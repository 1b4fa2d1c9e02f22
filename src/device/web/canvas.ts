import { outOfMemory } from '@/engine/failure';
import { pixelCount, type Size } from '@/engine/picture';

type Pen = OffscreenCanvasRenderingContext2D;

const pixelsThatEveryCanvasHolds = 4096 * 4096;

/** Past its limit, older iOS gives a canvas that takes every stroke and stays blank. */
const takesPaint = (pen: Pen): boolean => {
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, 1, 1);
  const [red] = pen.getImageData(0, 0, 1, 1).data;
  pen.clearRect(0, 0, 1, 1);
  pen.fillStyle = 'black';
  return Boolean(red);
};

export const penFor = (
  size: Size,
  { colorSpace, alpha }: { colorSpace: PredefinedColorSpace; alpha: boolean },
): Pen => {
  // Pixels go straight to an encoder, so a trip through the GPU only costs.
  const pen = new OffscreenCanvas(size.width, size.height).getContext('2d', {
    colorSpace,
    alpha,
    willReadFrequently: true,
  });
  const isLarge = pixelCount(size) > pixelsThatEveryCanvasHolds;
  if (!pen || (isLarge && !takesPaint(pen))) throw outOfMemory();
  return pen;
};

/** A browser that has no wide gamut may throw at its name. */
export const colorSpaceFor = (wideGamut: boolean): PredefinedColorSpace => {
  if (!wideGamut) return 'srgb';
  try {
    new OffscreenCanvas(1, 1).getContext('2d', { colorSpace: 'display-p3' });
    return 'display-p3';
  } catch {
    return 'srgb';
  }
};
