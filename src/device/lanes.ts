import pLimit from 'p-limit';
import { outOfMemory, reasonOf } from '@/engine/failure';
import type { Size } from '@/engine/picture';
import { phonePixels, pixelBudget } from './pixelBudget';

/** One photo's native work overlaps the other's JavaScript. */
export const laneCount = 2;

const anyLane = pLimit(laneCount);
const inBudget = pixelBudget(phonePixels);

/** Android would run every call side by side, each with a picture's worth of memory. */
export const inLane = <T>(picture: Size, work: () => Promise<T>): Promise<T> =>
  inBudget(picture, () => anyLane(work)).catch((error: unknown) => {
    throw /OutOfMemory|Failed to allocate/.test(reasonOf(error))
      ? outOfMemory()
      : error;
  });
