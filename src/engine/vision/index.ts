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

/** Pages are looked for in a copy whose longest side is at most this. */
export const detectionSide = 400;

/** Carries a raster to the thread that has OpenCV, and the result back. */
export interface VisionThread {
  applyEdit(raster: Raster, edit: Edit): Promise<Raster>;
  findPage(raster: Raster): Promise<Corners | null>;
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
  return {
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
    async detectPage(raster) {
      const small = await codec.resize(
        raster,
        boundSize(raster, detectionSide),
      );
      try {
        return await thread.findPage(small);
      } finally {
        small.release();
      }
    },
  };
};
