import type { Encoded } from '../compress/encoded';
import type { Framing } from '../compress/frame';
import { isFailure } from '../failure';
import { limits } from '../limits';
import { boundSize, longestSide, pixelCount, sameSize } from '../picture';
import type { Size } from '../picture';
import type { Device } from '../ports';
import type { Recipe } from '../recipe/recipe';
import { adviceOn, asSeen } from './advice';
import { likelyNeeded } from './likelyNeeded';
import { fillFrame, loadShown } from './loadFramed';
import { rightSize } from './rightSize';
import { searchFor } from './searches';
import type { RenderHooks } from './task';

const longestWritable = { jpeg: 65_500, webp: 16_383, png: Infinity };
// Just under what Safari's canvas holds before iOS 18.
const smallCanvasPixels = 16_600_000;

/** A picture's path from its source to coded pixels, loading no more than `needed`. */
const encodeWithin = async (
  device: Device,
  recipe: Recipe,
  hooks: RenderHooks,
  { framing, maxScale }: { framing: Framing; maxScale: number },
  needed?: Size,
): Promise<Encoded> => {
  const { picture, sizing, format, limit } = recipe;
  const decodable =
    sizing === 'fixed' ? Infinity : longestSide(picture) * maxScale;
  const size = boundSize(
    framing.size,
    Math.min(decodable, longestWritable[format]),
  );
  const wanted = {
    framing,
    maxScale,
    size: needed ?? likelyNeeded(recipe, size),
  };

  const shown = await loadShown(device, recipe, wanted);
  let raster = shown;
  try {
    raster = await fillFrame(device, recipe, shown, wanted);
    const seen = await asSeen(device, recipe, shown);
    const search = searchFor(device, seen, { raster, size }, hooks);
    const found = await rightSize(search, recipe, framing.size);
    const ranOutOfPixels =
      found.bytes.length < (limit?.min ?? 0) &&
      !sameSize(wanted.size, size) &&
      longestSide(raster) < longestSide(size);
    if (!ranOutOfPixels) {
      const advice = await adviceOn(device, seen, shown, found);
      // Memory or the format, not the user, capped the size.
      const capped =
        sameSize(found.size, size) && !sameSize(size, framing.size);
      const reduced = capped ? ['reduced' as const] : [];
      const notes = [
        ...found.notes,
        ...advice.notes,
        ...reduced,
        ...recipe.losses,
      ];
      return { ...found, ...advice, notes };
    }
  } finally {
    if (raster !== shown) raster.release();
    shown.release();
  }
  return encodeWithin(device, recipe, hooks, { framing, maxScale }, size);
};

/** New coded pixels. If memory runs out, it is tried at 8000 px, and last on a small canvas. */
export const encodeAgain = async (
  device: Device,
  recipe: Recipe,
  framing: Framing,
  hooks: RenderHooks,
): Promise<Encoded> => {
  const { facts } = recipe.picture;
  const scaleFor = (pixels: number): number =>
    Math.min(1, Math.sqrt(pixels / pixelCount(facts)));
  const usual = scaleFor(limits.hugePixels);
  const second = Math.min(usual, limits.side / longestSide(facts));
  const last = Math.min(second, scaleFor(smallCanvasPixels));
  const within = (maxScale: number): Promise<Encoded> =>
    encodeWithin(device, recipe, hooks, { framing, maxScale });
  const orWithin = (maxScale: number) => (error: unknown) => {
    // Its thumbnail decoded, and Android reports a lack of memory as corruption.
    if (!isFailure(error, 'outOfMemory', 'corrupt')) throw error;
    return within(maxScale);
  };
  const twice = within(usual).catch(orWithin(second));
  return last < second ? twice.catch(orWithin(last)) : twice;
};
