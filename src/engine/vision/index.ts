import { outOfMemory, reasonOf } from '../failure';
import { boundSize, type Corners, type Size } from '../picture';
import type { Codec, Raster, Vision } from '../ports';
import {
  frameCorners,
  mapCorners,
  straightenedSize,
  turnCorners,
} from '../scan';
import type { Edit } from './edit';
import type { Found, Search } from './search';

/** Pages are looked for in a copy whose longest side is at most this. */
export const detectionSide = 400;

// Large enough for a fine pen's line to stay darker than the paper's grain.
const inkSide = 1000;

/** Carries a raster to the thread that has OpenCV, and the result back. */
export interface VisionThread {
  applyEdit(raster: Raster, edit: Edit): Promise<Raster>;
  find<Kind extends Search>(raster: Raster, kind: Kind): Promise<Found[Kind]>;
}

// OpenCV counts from the middle of the first pixel.
const inPixels = (corners: Corners, { width, height }: Size) =>
  mapCorners(corners, ({ x, y }) => ({
    x: x * width - 0.5,
    y: y * height - 0.5,
  }));

const explain = (error: unknown): never => {
  throw /allocat|bad_alloc|memory/i.test(reasonOf(error))
    ? outOfMemory()
    : error;
};

export const createVision = (
  thread: VisionThread,
  codec: Pick<Codec, 'resize'>,
): Vision => {
  const apply = (raster: Raster, edit: Edit) =>
    thread.applyEdit(raster, edit).catch(explain);
  const find = async <Kind extends Search>(
    raster: Raster,
    kind: Kind,
    side: number,
  ) => {
    const small = await codec.resize(raster, boundSize(raster, side));
    return thread.find(small, kind).finally(() => small.release());
  };
  return {
    cover: (raster, boxes, lossless) =>
      apply(raster, { kind: 'cover', boxes, lossless }),
    flatten: (raster) => apply(raster, { kind: 'flatten' }),
    sharpen: (raster) => apply(raster, { kind: 'sharpen' }),
    straighten(raster, corners, rotation) {
      const size = straightenedSize(raster, corners, rotation);
      return apply(raster, {
        kind: 'warp',
        from: inPixels(turnCorners(corners, rotation), raster),
        to: inPixels(frameCorners, size),
        size,
      });
    },
    cleanPaper: (raster, look) =>
      apply(raster, { kind: look === 'bw' ? 'blackAndWhite' : 'whitePaper' }),
    cleanSignature: (raster, { width, height }) =>
      apply(raster, { kind: 'signature', size: { width, height } }),
    pad: (raster, { width, height }) =>
      apply(raster, { kind: 'pad', size: { width, height } }),
    detectPage: (raster) => find(raster, 'page', detectionSide),
    findInk: (raster) => find(raster, 'ink', inkSide),
  };
};
