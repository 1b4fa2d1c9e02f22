import { planPhoto } from '../compress/plan';
import { shareBudget } from '../compress/shareBudget';
import type { Need } from '../compress/shareBudget';
import { isWithin, windowUnder } from '../compress/window';
import type { ByteWindow } from '../compress/window';
import { zipOverheadBytes } from '../zip';
import { imageNames } from './imageNames';
import { imageOf, isReadable, totalBytes } from '../model/lookups';
import { makeImages } from './makeImages';
import type { JobRecord } from '../model/record';
import type { SourceImage } from '../model/sourceItem';
import type { JobContext } from './context';

const maxRounds = 4;
const smallestShare = 1000;

const firstNeed = (item: SourceImage, { job, settings }: JobRecord): Need => {
  const { original, privacy } = planPhoto(item, job.action, settings);
  const asItIs =
    privacy === 'off' ? item.bytes + smallestShare : item.pictureBytes;
  return {
    least: smallestShare,
    most: original === 'never' ? Infinity : asItIs,
  };
};

/**
 * Makes the images so that their ZIP lands in the window. Usually one round does
 * it; if a file could not use or keep to its share, the others are made again.
 */
export const fitWhole = async (
  context: JobContext,
  window: ByteWindow,
): Promise<void> => {
  const { storedJob } = context;
  const nameOf = imageNames(storedJob.record);
  const bytesOf = (item: SourceImage): number | undefined =>
    imageOf(storedJob.record, item)?.bytes;
  const learnt = new Map<string, Need>();
  const needOf = (item: SourceImage): Need =>
    learnt.get(item.id) ?? firstNeed(item, storedJob.record);
  let items = storedJob.record.items.filter(isReadable);

  for (let round = 0; round < maxRounds; round++) {
    const overhead = zipOverheadBytes(items.map((item) => nameOf(item).name));
    const total = overhead + totalBytes(storedJob.record.images);
    if (items.every(bytesOf) && isWithin(total, window)) return;

    const shareOf = shareBudget(window.max - overhead, items.map(needOf));
    const windowFor = (item: SourceImage): ByteWindow =>
      windowUnder(shareOf(needOf(item)));
    const off = items.filter(
      (item) => !isWithin(bytesOf(item) ?? -1, windowFor(item)),
    );
    if (off.length === 0) return;
    await makeImages(context, off, windowFor);

    for (const item of off) {
      const bytes = bytesOf(item) ?? 0;
      const { min, max } = windowFor(item);
      const need = needOf(item);
      if (bytes < min) learnt.set(item.id, { ...need, most: bytes });
      if (bytes > max) learnt.set(item.id, { least: bytes, most: bytes });
    }
    items = items.filter(bytesOf);
  }
};
