import { limits } from '@/engine/limits';
import type { Codec } from '@/engine/ports';
import { phoneLanes, phonePixels, pixelBudget } from './pixelBudget';
import { decodedSize, hasImageFrames } from './web/decodedSize';
import { homeOf, laneCount, makeRaster } from './web/rasters';
import { copyToSend } from './web/writer';

// A browser without image frames is most likely an iPhone's.
const pixelsAtOnce = hasImageFrames ? limits.hugePixels : phonePixels;
const inBudget = pixelBudget(pixelsAtOnce);

const preloaded = new Map<string, Uint8Array>();

export const codec: Codec = {
  lanes: hasImageFrames ? laneCount : phoneLanes,
  pixelsAtOnce,
  sparePixels: pixelsAtOnce / 4,
  decodesHeic: false,
  // A browser that cannot write a format gives a PNG instead.
  encodesWebp: Object.assign(document.createElement('canvas'), {
    width: 1,
    height: 1,
  })
    .toDataURL('image/webp')
    .startsWith('data:image/webp'),

  decode(path, request) {
    const bytes = preloaded.get(path);
    preloaded.delete(path);
    return inBudget(decodedSize(request), () =>
      makeRaster((worker) =>
        worker.decode(bytes ? copyToSend(bytes) : path, request),
      ),
    );
  },

  preload: (path, bytes) => void preloaded.set(path, bytes),

  async orient(raster, orientation) {
    const { lane, id } = homeOf(raster);
    return makeRaster((worker) => worker.orient(id, orientation), lane);
  },

  async resize(raster, { width, height }, crop, content) {
    const { lane, id } = homeOf(raster);
    return makeRaster(
      (worker) => worker.resize(id, { width, height }, crop, content),
      lane,
    );
  },

  async encode(raster, format, quality) {
    const { lane, id } = homeOf(raster);
    return lane.worker.encode(id, format, quality);
  },
};
