import { wrap, type Remote } from 'comlink';
import type { Vision } from '@/engine/ports';
import { createVision } from '@/engine/vision';
import type { Found } from '@/engine/vision/search';
import { codec } from './codec.web';
import { handOver } from './web/pixels';
import { homeOf, makeRaster, pixelsOf, rasterFromPixels } from './web/rasters';
import type { VisionWorker } from './web/vision.worker';

let started: Remote<VisionWorker> | undefined;

const worker = () =>
  (started ??= wrap<VisionWorker>(
    new Worker(new URL('./web/vision.worker', window.location.href)),
  ));

export const vision: Vision = createVision(
  {
    async applyEdit(raster, edit) {
      if (edit.kind === 'cover') {
        const { lane, id } = homeOf(raster);
        return makeRaster((home) => home.cover(id, edit.boxes), lane);
      }
      if (edit.kind === 'sharpen' && !raster.mayBeTransparent) {
        const { lane, id } = homeOf(raster);
        return makeRaster((home) => home.sharpenOpaque(id), lane);
      }
      const pixels = handOver(await pixelsOf(raster));
      return rasterFromPixels(await worker().applyEdit(pixels, edit));
    },
    async find(raster, kind) {
      const pixels = handOver(await pixelsOf(raster));
      return (await worker().find(pixels, kind)) as Found[typeof kind];
    },
  },
  codec,
);
