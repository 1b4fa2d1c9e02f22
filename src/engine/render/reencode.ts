import { likelyNeeded } from '../compress/likelyNeeded';
import { isFailure } from '../failure';
import { limits } from '../limits';
import { boundSize, longestSide, pixelCount, sameSize } from '../picture';
import type { Size } from '../picture';
import type { Device } from '../ports';
import { consume } from '../raster/consume';
import { loadFramed } from './loadFramed';
import { rightSize } from './rightSize';
import { searchFor } from './searches';
import { shrankText } from './smallText';
import type { Encoded, RenderTask } from './task';

const longestWritable = { jpeg: 65_500, webp: 16_383, png: Infinity };

const withNote = (
  encoded: Encoded,
  note: Encoded['notes'][number],
): Encoded => ({
  ...encoded,
  notes: [...new Set([...encoded.notes, note])],
});

const encodeWithin = async (
  device: Device,
  task: RenderTask,
  maxScale: number,
): Promise<Encoded> => {
  const { item, plan, limit } = task;
  const decodable =
    plan.sizing === 'fixed' ? Infinity : longestSide(item) * maxScale;
  const size = boundSize(
    plan.size,
    Math.min(decodable, longestWritable[plan.format]),
  );
  const exact = !limit || plan.sizing === 'fixed' || plan.kind === 'graphic';

  const encodeFrom = async (needed: Size): Promise<Encoded> => {
    const raster = await loadFramed(device, task, {
      size: needed,
      exact,
      maxScale,
    });
    const encoded = await consume(raster, async () => {
      const found = await rightSize(
        searchFor(device, task, raster, size),
        task,
      );
      return (await shrankText(device, task, raster, found))
        ? withNote(found, 'textTooSmall')
        : found;
    });
    const ranOutOfPixels =
      encoded.bytes.length < (limit?.min ?? 0) &&
      !sameSize(needed, size) &&
      longestSide(raster) < longestSide(size);
    return ranOutOfPixels ? encodeFrom(size) : encoded;
  };
  const encoded = await encodeFrom(likelyNeeded(task, size));
  const reduced = sameSize(encoded.size, size) && !sameSize(size, plan.size);
  return reduced ? withNote(encoded, 'reduced') : encoded;
};

/** Notes `reduced` where memory or the format, not the user, capped the size. */
export const reencode = async (
  device: Device,
  task: RenderTask,
): Promise<Encoded> => {
  const { facts } = task.item;
  const maxScale = Math.min(
    1,
    Math.sqrt(limits.hugePixels / pixelCount(facts)),
  );
  try {
    return await encodeWithin(device, task, maxScale);
  } catch (error) {
    // Its thumbnail decoded, and Android reports a lack of memory as corruption.
    if (!isFailure(error, 'outOfMemory', 'corrupt')) throw error;
    const afterFailure = Math.min(maxScale, limits.side / longestSide(facts));
    return encodeWithin(device, task, afterFailure);
  }
};
