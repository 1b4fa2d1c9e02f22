import { u8 } from '@/engine/metadata/bytes';
import { headerSegments, markers } from '@/engine/metadata/jpeg/segments';
import { contract } from './contract';
import { ensure } from './ensure';
import { pixelsOf } from './looking';
import { grainyPng, grey } from './pictures';
import { drawPng } from './png';

// The standard's example tables, which an encoder that does not optimise writes whole.
const standardHuffmanBytes = 416;
const baselineFrame = 0xc0;

const describeJpeg = (jpeg: Uint8Array): string => {
  const bodies = (wanted: number): Uint8Array[] =>
    headerSegments(jpeg)
      .filter(({ marker }) => marker === wanted)
      .map(({ body }) => body);
  const [steps] = bodies(markers.quantisation);
  const [frame] = bodies(baselineFrame);
  ensure(steps && frame, 'The encoder wrote no baseline JPEG.');
  const meanStep =
    steps.subarray(1, 65).reduce((sum, step) => sum + step, 0) / 64;
  const huffmanBytes = bodies(markers.huffman).reduce(
    (sum, { length }) => sum + length,
    0,
  );
  const tables =
    huffmanBytes === standardHuffmanBytes ? 'standard' : 'optimised';
  const colour = u8(frame, 7) === 0x11 ? 'full' : 'subsampled';
  return `mean luma step ${meanStep.toFixed(1)}, ${colour} colour, ${tables} Huffman tables`;
};

const reduction = 3;

/** What the libraries leave to the system, and only a device can tell. */
export const habitsContract = contract('Encoder and resize filter', [
  {
    title: 'JPEG is baseline at every quality',
    async run({ decoded, codec }) {
      const source = await decoded(grainyPng());
      const figures = [];
      for (const quality of [10, 30, 50, 75, 95]) {
        const jpeg = await codec.encode(source, 'jpeg', quality);
        figures.push(`Quality ${quality}: ${describeJpeg(jpeg)}`);
      }
      return figures;
    },
  },
  {
    title: 'Shrinking keeps detail that fits, and drops what does not',
    async run(bench) {
      const size = { width: 120, height: 4 };
      const contrastLeft = async (period: number): Promise<number> => {
        const waves = drawPng(
          { width: size.width * reduction, height: size.height * reduction },
          (x) =>
            grey(128 + 100 * Math.sin((2 * Math.PI * x) / period / reduction)),
        );
        const small = await bench.hold(
          bench.codec.resize(await bench.decoded(waves), size),
        );
        const pixel = await pixelsOf(bench, small);
        const row = Array.from(
          { length: 100 },
          (_, x) => pixel(x + 10, 2)[1] ?? 0,
        );
        return Math.round((Math.max(...row) - Math.min(...row)) / 2);
      };
      const [fits, tooFine] = [
        await contrastLeft(3.7),
        await contrastLeft(1.1),
      ];
      const figures = `Contrast left: ${fits}% of detail, ${tooFine}% as moiré`;
      ensure(fits >= 50 && tooFine <= 40, `${figures}.`);
      return [figures];
    },
  },
]);
