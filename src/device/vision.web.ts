import { transfer, wrap, type Remote } from 'comlink';
import type { Vision } from '@/engine/ports';
import { createVision } from '@/engine/vision';
import { codec } from './codec.web';
import { pixelsOf, rasterFromPixels } from './web/rasters';
import type { VisionWorker } from './web/vision.worker';

let started: Remote<VisionWorker> | undefined;

const worker = () =>
  (started ??= wrap<VisionWorker>(
    new Worker(new URL('./web/vision.worker', window.location.href)),
  ));

const handOver = (pixels: ImageData) => transfer(pixels, [pixels.data.buffer]);

export const vision: Vision = createVision(
  {
    async applyEdit(raster, edit) {
      const pixels = handOver(await pixelsOf(raster));
      return rasterFromPixels(
        await worker().applyEdit(pixels, raster.mayBeTransparent, edit),
      );
    },
    findPage: async (raster) =>
      worker().findPage(handOver(await pixelsOf(raster))),
  },
  codec,
);
