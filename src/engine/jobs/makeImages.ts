import pLimit from 'p-limit';
import { compressPhoto } from '../compress/compressPhoto';
import { lanesFor } from '../compress/lanes';
import { planPhoto } from '../compress/plan';
import type { Order } from '../compress/plan';
import type { ByteWindow } from '../compress/window';
import { throwIfCancelled } from '../failure';
import { imageNames } from './imageNames';
import { keepImage } from './keepImage';
import type { Readable } from './record';
import { forEachItem } from './run';
import type { Run } from './run';

/** Compresses, writes, checks and records each of these items. */
export const makeImages = (
  run: Run,
  items: Readable[],
  windowFor: (item: Readable) => ByteWindow | null,
): Promise<void> => {
  const { device, ledger, signal } = run;
  const { job, settings } = ledger.record;
  const orderFor = (item: Readable): Order => ({
    item,
    plan: planPhoto(item, job.action, settings),
    window: windowFor(item),
  });
  const lanes = lanesFor(items.map(orderFor), device.codec.lanes);
  const nameOf = imageNames(ledger.record);
  const inLane = pLimit(lanes);

  // Twice as many are in hand, so the codec works on while a result is stored.
  return forEachItem(run, items, 2 * lanes, async (item) => {
    const order = orderFor(item);
    let steps = 0;
    const onPass = (): void => {
      throwIfCancelled(signal);
      run.report(item.id, 1 - 0.7 ** ++steps);
    };
    const rendition = await inLane(() => {
      onPass();
      return compressPhoto(device, { ...order, onPass });
    });
    await keepImage(run, order, rendition, nameOf(item));
  });
};
