import { limits } from '../limits';
import { pixelCount, sameSize } from '../picture';
import type { Rect, Size } from '../picture';
import type { DecodeRequest, Device, Raster } from '../ports';
import { consume } from './consume';
import { decodeUpright } from './decodeUpright';

// How far a decoder smears a pixel: a JPEG's block at half size, the lobes of
// a resampling, or colour that was stored at a lower resolution.
const smear = 3;

/** Every pixel that the cover touches, and `margin` more on each side. */
const boxOf = (cover: Rect, { width, height }: Size, margin: number): Rect => {
  const x = Math.max(0, Math.floor(cover.x * width) - margin);
  const y = Math.max(0, Math.floor(cover.y * height) - margin);
  const right = Math.ceil((cover.x + cover.width) * width) + margin;
  const bottom = Math.ceil((cover.y + cover.height) * height) + margin;
  return {
    x,
    y,
    width: Math.min(width, right) - x,
    height: Math.min(height, bottom) - y,
  };
};

/** The upright source, with no trace of what lay under its covers. */
export const decodeCovered = async (
  device: Device,
  path: string,
  request: DecodeRequest,
  covers: Rect[],
): Promise<Raster> => {
  if (covers.length === 0) return decodeUpright(device, path, request);
  const { facts, atLeast } = request;
  const { width, height, lossless } = facts;
  // A milder reduction than a half smears further, and saves little.
  const whole =
    (lossless || 2 * atLeast.width > width + 1) &&
    pixelCount(facts) <= limits.hugePixels;
  const decoded = await decodeUpright(
    device,
    path,
    whole ? { ...request, atLeast: { width, height } } : request,
  );
  const margin = lossless && sameSize(decoded, facts) ? 0 : smear;
  const boxes = covers.map((cover) => boxOf(cover, decoded, margin));
  return consume(decoded, () => device.vision.cover(decoded, boxes, lossless));
};
