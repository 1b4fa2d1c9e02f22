'worklet';

import type { IndexedPicture } from '../../ports/pixelRoutines';
import { deflateRows } from '../deflate/deflateRows';
import type { Pixels } from '../pixels';
import { paletteChooser } from './choosePalette';
import { packRows } from './packRows';
import { readRuns } from './readRuns';
import { assignShades } from './settlePalette';
import { black, rgbaOf, shadeOf } from './shade';

export const indexColours = (
  pixels: Pixels,
  colours: number | 'blackAndWhite',
): IndexedPicture => {
  const runs = readRuns(pixels);
  const { shades, width, height } = runs;
  const palette =
    colours === 'blackAndWhite'
      ? assignShades(shades, [shadeOf(black, 1), shadeOf(-1, 1)])
      : paletteChooser(runs, colours).choose(colours, 3);
  const { rows, stride, depth } = packRows(runs, palette);
  return {
    width,
    height,
    depth,
    palette: palette.colours.map(rgbaOf),
    data: deflateRows(rows, stride),
    lossless: runs.exact && palette.error === 0,
  };
};
