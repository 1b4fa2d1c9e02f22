import { transfer, wrap, type Remote } from 'comlink';
import type { PixelWorker } from '@/engine/ports';
import type { RoutineResult } from '@/engine/ports/pixelRoutines';
import { consume } from '@/engine/raster/consume';
import { codec } from './codec.web';
import { colourTagsOf } from './opencv/colourTags';
import type { PixelRoutines } from './web/pixel.worker';
import { pixelsOf } from './web/rasters';

// A job has at most one call under way for each of its lanes.
const idle: Remote<PixelRoutines>[] = [];

const startWorker = () =>
  wrap<PixelRoutines>(
    new Worker(new URL('./web/pixel.worker', window.location.href)),
  );

const onePixel = { x: 0, y: 0, width: 1, height: 1 };

export const pixelWorker: PixelWorker = {
  async apply(raster, name, request) {
    const worker = idle.pop() ?? startWorker();
    try {
      const { data, width, height } = await pixelsOf(raster);
      const pixels = transfer({ data, width, height }, [data.buffer]);
      const result = await worker.applyRoutine(pixels, name, request);
      return result as RoutineResult<typeof name>;
    } finally {
      idle.push(worker);
    }
  },

  // Any part of a canvas is written with the profile of the whole.
  profileChunks: async (raster) =>
    consume(await codec.resize(raster, onePixel, onePixel), async (corner) =>
      colourTagsOf(await codec.encode(corner, 'png', 100), 'png'),
    ),
};
