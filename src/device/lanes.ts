import pLimit from 'p-limit';
import { outOfMemory, reasonOf } from '@/engine/failure';
import { pixelCount, type Size } from '@/engine/picture';

/** One photo's native work overlaps the other's JavaScript. */
export const laneCount = 2;

// Two of a phone's usual 12 MP photos fit in memory together.
const largePixels = 13_000_000;

const anyLane = pLimit(laneCount);
const largeLane = pLimit(1);

/** Android would run every call side by side, each with a picture's worth of memory. */
export const inLane = <T>(picture: Size, work: () => Promise<T>): Promise<T> =>
  (pixelCount(picture) > largePixels
    ? largeLane(() => anyLane(work))
    : anyLane(work)
  ).catch((error: unknown) => {
    throw /OutOfMemory|Failed to allocate/.test(reasonOf(error))
      ? outOfMemory()
      : error;
  });
