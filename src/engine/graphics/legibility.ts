import type { ImageFormat } from '../picture';
import type { Device, Raster } from '../ports';
import { textIn } from './inspection';

/** `bilevel` is pure black and white, which has no greys to hint at thin strokes. */
type Coding = ImageFormat | 'bilevel';

// With fewer pixels from stroke to stroke, letters run together.
const leastPitches = { jpeg: 2, webp: 1.8, png: 1.8, bilevel: 2.3 };
// A lossy encoder smooths away fainter strokes first, so those need more pixels.
const fullContrast = 140;
/** Text that has barely shrunk is as readable as it came. */
export const harmlessScale = 0.8;
/** A photo's twigs and windows can pass for a few words. */
export const leastTextShare = 0.3;

/** The least scale at which the raster's text can be read; null where none is found. It never fails. */
export const readableScale = async (
  device: Device,
  raster: Raster,
  coding: Coding,
): Promise<number | null> => {
  const text = await textIn(device, raster).catch(() => null);
  if (!text || text.share < leastTextShare) return null;
  const { pitch, contrast } = text;
  const isLossy = coding === 'jpeg' || coding === 'webp';
  const faintness = isLossy ? Math.max(1, fullContrast / contrast) : 1;
  const leastPitch = leastPitches[coding] * Math.sqrt(faintness);
  return Math.min(harmlessScale, leastPitch / pitch);
};
