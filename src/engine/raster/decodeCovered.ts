import { limits } from '../limits';
import { pixelCount, sameSize } from '../picture';
import type { ImageFacts, Rect, Size } from '../picture';
import type { DecodeRequest, Device, Raster } from '../ports';
import { consume } from './consume';
import { decodeUpright } from './decodeUpright';

// In decoded pixels: the lobes of a resampling, or colour stored at a lower resolution.
const leastSmear = 3;
// A reduced decode spreads each of the source's pixels over its block.
const jpegBlock = 8;

/** How far what lies under a cover can have spread from it. */
const smearIn = (decoded: Size, source: ImageFacts): number => {
  if (sameSize(decoded, source)) return source.lossless ? 0 : leastSmear;
  const block = Math.floor((jpegBlock * decoded.width) / source.width);
  return Math.max(leastSmear, block);
};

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
  const { facts } = request;
  const { width, height, lossless } = facts;
  // Decoders reduce these in ways of their own, and save little by it.
  const whole = lossless && pixelCount(facts) <= limits.hugePixels;
  const decoded = await decodeUpright(
    device,
    path,
    whole ? { ...request, atLeast: { width, height } } : request,
  );
  const margin = smearIn(decoded, facts);
  const boxes = covers.map((cover) => boxOf(cover, decoded, margin));
  return consume(decoded, () => device.vision.cover(decoded, boxes, lossless));
};
