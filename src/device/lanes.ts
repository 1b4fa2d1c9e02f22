import pLimit from 'p-limit';
import { outOfMemory, reasonOf } from '@/engine/failure';
import type { Size } from '@/engine/picture';
import { phoneLanes, phonePixels, pixelBudget } from './pixelBudget';

const anyLane = pLimit(phoneLanes);
const inBudget = pixelBudget(phonePixels);

/** Android would run every call side by side, each with a picture's worth of memory. */
export const inLane = <T>(picture: Size, work: () => Promise<T>): Promise<T> =>
  inBudget(picture, () => anyLane(work)).catch((error: unknown) => {
    throw /OutOfMemory|Failed to allocate/.test(reasonOf(error))
      ? outOfMemory()
      : error;
  });
