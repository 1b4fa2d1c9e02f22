import { planPhoto } from '../compress/plan';
import { shareBudget } from '../compress/shareBudget';
import type { Need } from '../compress/shareBudget';
import { isWithin, windowUnder } from '../compress/window';
import type { ByteWindow } from '../compress/window';
import { zipOverheadBytes } from '../zip';
import { imageNames } from './imageNames';
import { imageOf, isReadable, totalBytes } from './lookups';
import { makeImages } from './makeImages';
import type { JobRecord, Readable } from './record';
import type { Run } from './run';

const maxRounds = 4;
const smallestShare = 1000;

const firstNeed = (item: Readable, { job, settings }: JobRecord): Need => {
  const { original, keepExif } = planPhoto(item, job.action, settings);
  const asItIs = keepExif ? item.bytes + smallestShare : item.pictureBytes;
  return {
    least: smallestShare,
    most: original === 'never' ? Infinity : asItIs,
  };
};

/**
 * Makes the images so that their ZIP lands in the window. Usually one round does
 * it; if a file could not use or keep to its share, the others are made again.
 */
export const fitArchive = async (
  run: Run,
  window: ByteWindow,
): Promise<void> => {
  const { ledger } = run;
  const nameOf = imageNames(ledger.record);
  const bytesOf = (item: Readable): number | undefined =>
    imageOf(ledger.record, item)?.bytes;
  const learnt = new Map<string, Need>();
  const needOf = (item: Readable): Need =>
    learnt.get(item.id) ?? firstNeed(item, ledger.record);
  let items = ledger.record.items.filter(isReadable);

  for (let round = 0; round < maxRounds; round++) {
    const overhead = zipOverheadBytes(items.map((item) => nameOf(item).name));
    const total = overhead + totalBytes(ledger.record.images);
    if (items.every(bytesOf) && isWithin(total, window)) return;

    const shareOf = shareBudget(window.max - overhead, items.map(needOf));
    const windowFor = (item: Readable): ByteWindow =>
      windowUnder(shareOf(needOf(item)));
    const off = items.filter(
      (item) => !isWithin(bytesOf(item) ?? -1, windowFor(item)),
    );
    if (off.length === 0) return;
    await makeImages(run, off, windowFor);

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
