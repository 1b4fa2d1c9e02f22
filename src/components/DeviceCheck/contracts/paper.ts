import { contract } from './contract';
import { ensure, ensureNear, ensureSize } from './ensure';
import { pixelsOf } from './looking';
import { colours, grey } from './pictures';
import { drawPng } from './png';

const sheet = { width: 240, height: 320 };

const isInk = (x: number, y: number) =>
  x >= 60 && x < 180 && y >= 80 && y < 104 && y % 10 < 3;

const shadedPaperPng = () =>
  drawPng(sheet, (x, y) => {
    const light = 220 - (x + y) / 8;
    return isInk(x, y)
      ? [25, 30, 110, 255]
      : [light, light - 10, light - 30, 255];
  });

/** Folds of light and shade, as in a face, below the print. */
const isPhoto = (x: number, y: number) =>
  x >= 70 && x < 170 && y >= 160 && y < 260;
const pageWithPhotoPng = () =>
  drawPng(sheet, (x, y) => {
    if (isPhoto(x, y)) return grey(130 + 50 * Math.sin((x + y) / 8));
    return grey(isInk(x, y) ? 190 : 230);
  });

export const paperContract = contract('Paper', [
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
      for (let y = 0; y < sheet.height; y++)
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
    title: 'Pale ink turns dark, and a photo beside it keeps its tones',
    async run(bench) {
      const source = await bench.decoded(pageWithPhotoPng());
      const page = await bench.hold(bench.vision.cleanPaper(source, 'white'));
      const [before, after] = [
        await pixelsOf(bench, source),
        await pixelsOf(bench, page),
      ];
      ensureNear(after(120, 81), grey(0), 70);
      ensureNear(after(120, 210), before(120, 210), 12);
    },
  },
  {
    title: 'Black and white draws a photo in dots',
    async run(bench) {
      const source = await bench.decoded(pageWithPhotoPng());
      const page = await bench.hold(bench.vision.cleanPaper(source, 'bw'));
      const pixel = await pixelsOf(bench, page);
      let changes = 0;
      for (let x = 80; x < 160; x++) {
        if (pixel(x, 210)[0] !== pixel(x + 1, 210)[0]) changes++;
      }
      ensure(changes > 30, `A row of the photo has only ${changes} changes.`);
    },
  },
  {
    title: 'A signature stays dark when it is made small',
    async run(bench) {
      const source = await bench.decoded(shadedPaperPng());
      const size = { width: 24, height: 32 };
      const small = await bench.hold(bench.vision.cleanSignature(source, size));
      ensureSize(small, size);
      const pixel = await pixelsOf(bench, small);
      ensureNear(pixel(12, 24), colours.white, 4);
      const [red = 255] = pixel(12, 9);
      ensure(red < 128, `The ink became ${pixel(12, 9)}.`);
    },
  },
]);
