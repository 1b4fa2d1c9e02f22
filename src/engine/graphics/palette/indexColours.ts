'worklet';

import type { Size } from '../../picture';
import { deflateRows } from '../deflate/deflateRows';
import type { Pixels } from '../pixels';
import { packRows } from './packRows';
import { readRuns } from './readRuns';
import { settlePalette } from './settlePalette';
import { rgbaOf, shadeOf } from './shade';
import { splitShades } from './splitShades';

export interface IndexedPicture extends Size {
  depth: number;
  /** Red, green, blue and alpha of each colour. */
  palette: number[][];
  /** The rows, deflated. */
  data: Uint8Array;
  /** The mean squared distance of a pixel from its colour, edges counting less. */
  error: number;
  /** Every pixel has its own colour. */
  lossless: boolean;
}

export const indexColours = (
  pixels: Pixels,
  colours: number | 'blackAndWhite',
): IndexedPicture => {
  const runs = readRuns(pixels);
  const { shades, width, height } = runs;
  const palette =
    colours === 'blackAndWhite'
      ? settlePalette(shades, [shadeOf(0xff000000, 1), shadeOf(-1, 1)], 0)
      : settlePalette(shades, splitShades(shades, colours).pop() ?? [], 3);
  const { rows, stride, depth } = packRows(runs, palette);
  return {
    width,
    height,
    depth,
    palette: palette.colours.map(rgbaOf),
    data: deflateRows(rows, stride),
    error: palette.error / (width * height),
    lossless: runs.exact && palette.colours.length === shades.length,
  };
};
