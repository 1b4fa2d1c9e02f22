import type { Vision } from '@/engine/ports';
import { createVision } from '@/engine/vision';
import type { Found } from '@/engine/vision/search';
import { codec } from './codec.web';
import { handOver } from './web/pixels';
import { homeOf, makeRaster, pixelsOf, rasterFromPixels } from './web/rasters';
import { withVisionWorker } from './web/visionPool';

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
      const edited = await withVisionWorker(async (worker) =>
        worker.applyEdit(handOver(await pixelsOf(raster)), edit),
      );
      return rasterFromPixels(edited);
    },
    find: (raster, kind) =>
      withVisionWorker(async (worker) => {
        const found = await worker.find(handOver(await pixelsOf(raster)), kind);
        return found as Found[typeof kind];
      }),
  },
  codec,
);
