import { orientSize } from '@/engine/picture';
import { contract } from './contract';
import { ensureEqual, ensureNear, ensureSize } from './ensure';
import { pixelsOf, quadrantsOf } from './looking';
import {
  asStored,
  grey,
  quadrantsJpeg,
  quadrantsSize,
  upright,
} from './pictures';
import { drawPng } from './png';

export const editingContract = contract('Turning and resizing', [
  {
    title: 'Stored pixels are turned upright, losing no row',
    async run(bench) {
      const stored = await bench.decoded(quadrantsJpeg());
      for (const [orientation, quadrants] of upright) {
        const raster = await bench.hold(
          bench.codec.orient(stored, orientation),
        );
        ensureSize(raster, orientSize(quadrantsSize, orientation));
        ensureEqual(await quadrantsOf(bench, raster), quadrants);
      }
    },
  },
  {
    title: 'Resizing gives the exact size and spares the source',
    async run(bench) {
      const source = await bench.decoded(quadrantsJpeg());
      for (const size of [
        quadrantsSize,
        { width: 37, height: 29 },
        { width: 300, height: 21 },
      ]) {
        const raster = await bench.codec.resize(source, size);
        const quadrants = await quadrantsOf(bench, raster).finally(() =>
          raster.release(),
        );
        ensureSize(raster, size);
        ensureEqual(quadrants, asStored);
      }
      ensureEqual(await quadrantsOf(bench, source), asStored);
    },
  },
  {
    title: 'A crop up to the edge is scaled alone',
    async run(bench) {
      const source = await bench.decoded(quadrantsJpeg());
      const size = { width: 40, height: 60 };
      const crop = { x: 101.5, y: 0, width: 101.5, height: 151 };
      const raster = await bench.hold(bench.codec.resize(source, size, crop));
      ensureSize(raster, size);
      ensureEqual(
        await quadrantsOf(bench, raster),
        'green green yellow yellow',
      );
    },
  },
  {
    title: 'Fine stripes shrink to an even grey',
    async run(bench) {
      const stripes = await bench.decoded(
        drawPng({ width: 330, height: 33 }, (x) => grey(x % 2 ? 255 : 0)),
      );
      const size = { width: 30, height: 3 };
      const small = await bench.hold(bench.codec.resize(stripes, size));
      const pixel = await pixelsOf(bench, small);
      const row = Array.from({ length: 24 }, (_, x) => pixel(x + 3, 1)[0] ?? 0);
      ensureNear([Math.min(...row)], [Math.max(...row)], 50);
    },
  },
]);
