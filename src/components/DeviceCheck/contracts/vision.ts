import type { Corners } from '@/engine/picture';
import { contract } from './contract';
import { ensure, ensureEqual, ensureNear, ensureSize } from './ensure';
import { pixelsOf, quadrantsOf } from './looking';
import { colours, grey, halfClearPng, quadrantsJpeg } from './pictures';
import { drawPng } from './png';

const table = { width: 240, height: 320 };
const rightHalf: Corners = [
  { x: 0.5, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0.5, y: 1 },
];

const isInk = (x: number, y: number) =>
  x >= 60 && x < 180 && y >= 80 && y < 104 && y % 10 < 3;

const shadedPaperPng = () =>
  drawPng(table, (x, y) => {
    const light = 220 - (x + y) / 8;
    return isInk(x, y)
      ? [25, 30, 110, 255]
      : [light, light - 10, light - 30, 255];
  });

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
  {
    title: 'Shaded paper turns white, and its ink stays blue',
    async run(bench) {
      const source = await bench.decoded(shadedPaperPng());
      const page = await bench.hold(bench.vision.cleanPaper(source, 'white'));
      const pixel = await pixelsOf(bench, page);
      ensureNear(
        [...pixel(10, 10), ...pixel(230, 310)],
        [...colours.white, ...colours.white],
        4,
      );
      const [red = 0, , blue = 0] = pixel(120, 81);
      ensure(red < 90 && blue > red + 40, `The ink became ${pixel(120, 81)}.`);
    },
  },
  {
    title: 'Black and white has no third level, and keeps a thin line',
    async run(bench) {
      const source = await bench.decoded(shadedPaperPng());
      const page = await bench.hold(bench.vision.cleanPaper(source, 'bw'));
      const pixel = await pixelsOf(bench, page);
      for (let y = 0; y < table.height; y++)
        ensureNear(pixel(120, y), grey(isInk(120, y) ? 0 : 255), 0);
    },
  },
  {
    title: 'Ink is found on shaded paper',
    async run({ decoded, vision }) {
      const ink = await vision.findInk(await decoded(shadedPaperPng()));
      ensure(ink, 'No ink was found.');
      ensureNear(
        [ink.x, ink.y, ink.width, ink.height],
        [0.25, 0.25, 0.5, 0.08],
        0.03,
      );
    },
  },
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
