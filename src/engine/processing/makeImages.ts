import pLimit from 'p-limit';
import { compressPhoto } from '../compress/compressPhoto';
import { lanesFor } from '../compress/lanes';
import { planPhoto } from '../compress/plan';
import type { CompressRequest } from '../compress/plan';
import type { ByteWindow } from '../compress/window';
import { throwIfCancelled } from '../failure';
import { imageNames } from './imageNames';
import { storeImage } from './storeImage';
import type { SourceImage } from '../model/sourceItem';
import { forEachItem } from './context';
import type { JobContext } from './context';

/** Compresses, writes, checks and records each of these items. */
export const makeImages = (
  context: JobContext,
  items: SourceImage[],
  windowFor: (item: SourceImage) => ByteWindow | null,
): Promise<void> => {
  const { device, storedJob, signal } = context;
  const { job, settings } = storedJob.record;
  const requestFor = (item: SourceImage): CompressRequest => ({
    item,
    plan: planPhoto(item, job.action, settings),
    window: windowFor(item),
  });
  const lanes = lanesFor(items.map(requestFor), device.codec.lanes);
  const nameOf = imageNames(storedJob.record);
  const inLane = pLimit(lanes);

  // Twice as many are in hand, so the codec works on while a result is stored.
  return forEachItem(context, items, 2 * lanes, async (item) => {
    const request = requestFor(item);
    let steps = 0;
    const onPass = (): void => {
      throwIfCancelled(signal);
      context.report(item.id, 1 - 0.7 ** ++steps);
    };
    const compressed = await inLane(() => {
      onPass();
      return compressPhoto(device, { ...request, onPass });
    });
    await storeImage(context, request, compressed, nameOf(item));
  });
};
