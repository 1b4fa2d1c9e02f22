import sharp from 'sharp';
import { expect, test } from 'vitest';
import { endsFlat } from '@/engine/intake/endsFlat';
import { deflateSync } from 'node:zlib';
import * as f from '../metadata/fixtures';

const colour = [201, 90, 7];
// What each PNG filter leaves of a pixel that repeats its only neighbour.
const halved = [101, 45, 4];
const nothing = [0, 0, 0];
const inRow = [colour, nothing, colour, halved, nothing];
const inColumn = [colour, colour, nothing, halved, nothing];

const pngOf = (width, height, rows) =>
  f.bytesOf(
    '\x89PNG\r\n\x1a\n',
    f.pngChunk('IHDR', f.be32(width), f.be32(height), [8, 2, 0, 0, 0]),
    f.pngChunk('IDAT', deflateSync(Buffer.from(rows.flat(2)))),
    f.pngChunk('IEND'),
  );

test.each([0, 1, 2, 3, 4])(
  'a strip is judged right under PNG filter %i',
  async (filter) => {
    for (const change of [0, 1]) {
      const last = (pixel) => [pixel[0], pixel[1], pixel[2] + change];
      const [across, down] = [inRow[filter], inColumn[filter]];
      for (const png of [
        pngOf(3, 1, [[filter, colour, across, last(across)]]),
        pngOf(
          1,
          3,
          [colour, down, last(down)].map((pixel) => [filter, pixel]),
        ),
      ]) {
        const raster = { width: 12, height: 12, release() {} };
        const codec = { resize: async () => raster, encode: async () => png };
        const pixels = await sharp(png).raw().toBuffer();
        expect(await endsFlat(codec, raster, 1)).toBe(
          pixels.equals(Buffer.alloc(9, Buffer.from(colour))),
        );
      }
    }
  },
);
