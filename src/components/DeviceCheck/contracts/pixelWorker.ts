import { encodeBilevelPng } from '@/engine/graphics';
import { indexedPng } from '@/engine/graphics/indexedPng';
import { contract } from './contract';
import { ensure, ensureEqual, ensureNear } from './ensure';
import { quadrantsOf } from './looking';
import { colours, grey } from './pictures';
import { drawPng } from './png';

const odd = { width: 67, height: 45 };
const skin = [200, 140, 110, 255];

export const pixelWorkerContract = contract('Few colours', [
  {
    title: 'A few-colour PNG keeps colours and transparency',
    async run(bench) {
      const { red, blue, yellow, clear } = colours;
      const source = await bench.decoded(
        drawPng(odd, (x, y) =>
          y < 22 ? (x < 33 ? red : clear) : x < 33 ? blue : yellow,
        ),
      );
      const { pixelWorker } = bench;
      const picture = await pixelWorker.apply(source, 'indexColours', 16);
      ensureEqual([picture.depth, picture.lossless], [2, true]);
      const png = indexedPng(picture, await pixelWorker.profileChunks(source));
      ensureEqual(
        await quadrantsOf(bench, await bench.decoded(png)),
        'red clear blue yellow',
      );
    },
  },
  {
    title: 'Black and white is written at one bit a pixel',
    async run(bench) {
      const page = await bench.decoded(
        drawPng(odd, (x, y) => grey(x < 33 && y < 22 ? 0 : 255)),
      );
      const png = await encodeBilevelPng(bench, page);
      ensureEqual([png[24], png[25]], [1, 0]);
      // The device's own decoder reads it back, as a grey picture.
      const again = await bench.decoded(png);
      const { palette } = await bench.pixelWorker.apply(
        again,
        'indexColours',
        4,
      );
      ensureEqual(palette, [grey(0), grey(255)]);
      ensureEqual([...(await encodeBilevelPng(bench, again))], [...png]);
    },
  },
  {
    title: 'The strokes of text are measured',
    async run({ decoded, pixelWorker }) {
      const lines = await decoded(
        drawPng({ width: 320, height: 128 }, (x, y) =>
          grey(y % 16 >= 6 && x % 5 < 2 ? 20 : 250),
        ),
      );
      const text = await pixelWorker.apply(lines, 'measureText', undefined);
      ensureNear([text.pitch, text.contrast, text.share], [5, 230, 1], 0.01);
    },
  },
  {
    title: 'A head is found against a wall',
    async run({ decoded, pixelWorker }) {
      const portrait = await decoded(
        drawPng({ width: 100, height: 100 }, (x, y) =>
          Math.hypot(x - 50, (y - 47) / 1.35) < 20 ? skin : grey(240),
        ),
      );
      const head = await pixelWorker.apply(portrait, 'findHead', undefined);
      ensure(head?.sure, 'No head was found.');
      ensureNear([head.x, head.y, head.width], [0.3, 0.2, 0.4], 0.03);
    },
  },
]);
