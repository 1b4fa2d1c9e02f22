import { noEdit } from '@/engine/model/edit';
import { orderedImages } from '@/engine/model/lookups';
import { contract } from './contract';
import { ensure, ensureEqual, ensureNear } from './ensure';
import { pixelsOf } from './looking';
import { grainyPng, halfClearPng, quadrantsJpeg, upright } from './pictures';
import { asPicked, select } from './select';

const black = [0, 0, 0, 255];

export const coveringContract = contract('Covering', [
  {
    title: 'A box is black to its last pixel, and changes no other',
    async run(bench) {
      const source = await bench.decoded(grainyPng());
      const box = { x: 13, y: 21, width: 50, height: 9 };
      const covered = await bench.hold(bench.vision.cover(source, [box], true));
      const before = await pixelsOf(bench, source);
      const after = await pixelsOf(bench, covered);
      for (let y = 10; y < 40; y++) {
        for (let x = 0; x < 80; x++) {
          const inside = x >= 13 && x < 63 && y >= 21 && y < 30;
          ensureNear(after(x, y), inside ? black : before(x, y), 1);
        }
      }
      ensure(before(20, 25)[0], 'The box was painted on the source itself.');
    },
  },
  {
    title: 'A box is opaque on a transparent picture',
    async run(bench) {
      const source = await bench.decoded(halfClearPng());
      const coverTo = (height: number) =>
        bench.hold(
          bench.vision.cover(
            source,
            [{ x: 24, y: 0, width: 40, height }],
            true,
          ),
        );
      const [part, all] = [await coverTo(32), await coverTo(64)];
      const pixel = await pixelsOf(bench, part);
      ensureEqual([pixel(48, 16), pixel(48, 48)[3]], [black, 0]);
      ensureEqual([part.mayBeTransparent, all.mayBeTransparent], [true, false]);
    },
  },
  {
    title: 'A job confirms its cover, in all eight orientations',
    async run(bench) {
      const topLeft = { x: 0, y: 0, width: 0.4, height: 0.4 };
      const picked = upright.map(async ([orientation]) => ({
        ...(await asPicked(bench, quadrantsJpeg(orientation))),
        edit: { ...noEdit, covers: [topLeft], rotation: 180 as const },
      }));
      const process = await select(bench, await Promise.all(picked));
      const images = orderedImages(await process({}));
      ensureEqual(
        images.map(({ covered }) => covered),
        upright.map(() => 1),
      );
      for (const { uri } of images) {
        const raster = await bench.decoded(await bench.files.read(uri));
        const pixel = await pixelsOf(bench, raster);
        ensureNear(pixel(raster.width - 20, raster.height - 20), black, 12);
      }
    },
  },
]);
