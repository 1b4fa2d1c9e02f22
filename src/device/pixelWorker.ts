import type { PixelWorker, Raster } from '@/engine/ports';
import { codec } from './codec';
import { colourTagsOf } from './opencv/colourTags';
import { pathOf, withFile } from './opencv/passingFile';
import { runWithOpenCv } from './opencv/thread';
import { applyToPng } from './pixelRoutine';

const depthAt = 24;
const colourTypeAt = 25;

// The system's PNG is the only way to a raster's exact pixels, and takes a while.
const exported = new WeakMap<Raster, Uint8Array>();

const pngOf = async (raster: Raster): Promise<Uint8Array> => {
  const png = exported.get(raster) ?? (await codec.encode(raster, 'png', 100));
  exported.set(raster, png);
  return png;
};

const isGrey = (png: Uint8Array): boolean => png[colourTypeAt] === 0;

export const pixelWorker: PixelWorker = {
  async apply(raster, name, request) {
    const png = await pngOf(raster);
    return withFile('png', (file) => {
      file.write(png);
      const source = {
        path: pathOf(file),
        width: raster.width,
        height: raster.height,
        sixteenBits: png[depthAt] === 16,
        grey: isGrey(png),
      };
      return runWithOpenCv(applyToPng<typeof name>, source, name, request);
    });
  },

  async profileChunks(raster) {
    const png = await pngOf(raster);
    // A grey profile does not fit a palette.
    return isGrey(png) ? [] : colourTagsOf(png, 'png');
  },
};
