import type { ImageFormat, Size } from '../picture';
import type { Device, Raster } from '../ports';
import { textIn } from './inspection';

/** `bilevel` is pure black and white, which has no greys to hint at thin strokes. */
type Coding = ImageFormat | 'bilevel';

// Below these heights in pixels, Tesseract misses more than one word in ten.
const leastLineHeights = { jpeg: 6.5, png: 6.5, webp: 6, bilevel: 8.3 };
// Text that has barely shrunk is as readable as it came.
const harmlessScale = 0.8;
/** A photo's fences and windows can pass for a few lines of text. */
export const leastTextShare = 0.25;

/** Whether the raster holds text that cannot be read at this size. */
export const isTextTooSmall = async (
  device: Device,
  raster: Raster,
  size: Size,
  coding: Coding,
): Promise<boolean> => {
  const scale = size.height / raster.height;
  if (scale >= harmlessScale) return false;
  const { share, lineHeight } = await textIn(device, raster);
  return (
    share >= leastTextShare && lineHeight * scale < leastLineHeights[coding]
  );
};
