import pLimit from 'p-limit';
import { framingOf } from '../compress/framingOf';
import { lanesFor } from '../compress/lanes';
import { planPhoto } from '../compress/plan';
import type { SizeLimit } from '../compress/window';
import { throwIfCancelled } from '../failure';
import type { SourceImage } from '../model/sourceItem';
import { createPacer } from '../pacer';
import { renderImage } from '../render/renderImage';
import { forEachItem } from './context';
import type { JobContext } from './context';
import { plannedNames } from './imageNames';
import { storeImage } from './storeImage';

/** Compresses, writes, checks and records each of these items. */
export const makeImages = (
  context: JobContext,
  items: SourceImage[],
  limitFor: (item: SourceImage) => SizeLimit | null,
): Promise<void> => {
  const { device, storedJob, signal } = context;
  const { job, settings } = storedJob.record;
  const lanes = lanesFor(
    items.map((item) => ({
      item,
      plan: planPhoto(item, job.action, settings),
      limit: limitFor(item),
    })),
    device.codec.lanes,
  );
  const names = plannedNames(storedJob.record);
  const yieldToUi = createPacer(signal);
  const inLane = pLimit(lanes);

  // Twice as many are in hand, so the codec works on while a result is stored.
  return forEachItem(context, items, 2 * lanes, async (item) => {
    let steps = 0;
    const onPass = (): void => {
      throwIfCancelled(signal);
      context.report(item.id, 1 - 0.7 ** ++steps);
    };
    const { task, rendered } = await inLane(async () => {
      onPass();
      const framing = await framingOf(device, item, settings);
      const plan = planPhoto(item, job.action, settings, framing);
      const task = { item, plan, limit: limitFor(item), onPass, yieldToUi };
      return { task, rendered: await renderImage(device, task) };
    });
    await storeImage(context, task, rendered, names);
  });
};
