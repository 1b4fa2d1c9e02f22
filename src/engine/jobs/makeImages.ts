import pLimit from 'p-limit';
import { compressPhoto } from '../compress/compressPhoto';
import { planPhoto } from '../compress/plan';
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
  const { lanes } = device.codec;
  const nameOf = imageNames(ledger.record);
  const inLane = pLimit(lanes);

  // Twice as many are in hand, so the codec works on while a result is stored.
  return forEachItem(run, items, 2 * lanes, async (item) => {
    const plan = planPhoto(item, job.action, settings);
    const window = windowFor(item);
    let steps = 0;
    const onPass = (): void => {
      throwIfCancelled(signal);
      run.report(item.id, 1 - 0.7 ** ++steps);
    };
    const rendition = await inLane(() => {
      onPass();
      return compressPhoto(device, { item, plan, window, onPass });
    });
    await keepImage(run, { item, plan, window }, rendition, nameOf(item));
  });
};
