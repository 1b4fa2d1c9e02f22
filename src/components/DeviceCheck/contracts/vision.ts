import type { Corners } from '@/engine/picture';
import { contract } from './contract';
import { ensure, ensureEqual, ensureNear, ensureSize } from './ensure';
import { pixelsOf, quadrantsOf } from './looking';
import { paperContract } from './paper';
import { colours, grey, halfClearPng, quadrantsJpeg } from './pictures';
import { drawPng } from './png';

const table = { width: 240, height: 320 };
const rightHalf: Corners = [
  { x: 0.5, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0.5, y: 1 },
];

export const visionContract = contract('Vision', [
  {
    title: 'Flattening lays a picture over white',
    async run(bench) {
      const source = await bench.decoded(halfClearPng());
      const flat = await bench.hold(bench.vision.flatten(source));
      ensureEqual(await quadrantsOf(bench, flat), 'red white red white');
      ensureEqual(await quadrantsOf(bench, source), 'red clear red clear');
    },
  },
  {
    title: 'Sharpening steepens an edge and keeps transparency',
    async run(bench) {
      const edge = await bench.decoded(
        drawPng({ width: 64, height: 64 }, (x, y) =>
          y < 48 ? grey(x < 32 ? 80 : 170) : colours.clear,
        ),
      );
      const sharp = await bench.hold(bench.vision.sharpen(edge));
      ensureSize(sharp, edge);
      const pixel = await pixelsOf(bench, sharp);
      const step = (pixel(32, 16)[0] ?? 0) - (pixel(31, 16)[0] ?? 0);
      ensure(step > 92, `A step of 90 became one of ${step}.`);
      ensureNear(pixel(8, 16), grey(80), 3);
      ensureEqual(pixel(8, 60)[3], 0);
    },
  },
  {
    title: 'Padding centres a picture on white',
    async run(bench) {
      const source = await bench.decoded(
        drawPng({ width: 32, height: 32 }, () => colours.red),
      );
      const size = { width: 96, height: 32 };
      const padded = await bench.hold(bench.vision.pad(source, size));
      ensureSize(padded, size);
      const pixel = await pixelsOf(bench, padded);
      ensureNear(
        [...pixel(8, 16), ...pixel(88, 16)],
        [...colours.white, ...colours.white],
        3,
      );
      ensureNear(pixel(48, 16), colours.red, 55);
    },
  },
  ...paperContract.checks,
  {
    title: 'A page is found on a table, and none on an empty one',
    async run({ decoded, vision }) {
      const page = await decoded(
        drawPng(table, (x, y) =>
          grey(x >= 48 && x < 192 && y >= 48 && y < 272 ? 235 : 50),
        ),
      );
      const corners = (await vision.detectPage(page)) ?? [];
      ensureNear(
        corners.flatMap(({ x, y }) => [x, y]),
        [0.2, 0.15, 0.8, 0.15, 0.8, 0.85, 0.2, 0.85],
        0.02,
      );
      const bare = await decoded(drawPng(table, () => grey(50)));
      ensureEqual(await vision.detectPage(bare), null);
    },
  },
  {
    title: 'Straightening cuts out the corners and turns the page',
    async run(bench) {
      const source = await bench.decoded(quadrantsJpeg());
      const page = await bench.hold(
        bench.vision.straighten(source, rightHalf, 90),
      );
      ensureNear([page.width, page.height], [151, 101], 2);
      ensureEqual(await quadrantsOf(bench, page), 'yellow green yellow green');
    },
  },
]);
