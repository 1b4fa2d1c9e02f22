'worklet';

import type { Size } from '../../picture';
import type { OpenCv } from '../openCv';
import { pureBlack, quantile } from './levels';
import { levelsOf } from './planes';

/** In cells: about a short word. */
const wordSide = 7;
/** The page's ink is that of the cell at this rank, from the faintest. */
const inkRank = 0.85;
/** Faint marks gain at most this much on the page's ink, or creases would turn black. */
const mostCatchUp = 3;
const shallowest = 40;

/**
 * The darkness that is to become black in each cell. It follows the ink nearby,
 * so pencil darkens beside black print. Patches and covers have no say in it.
 */
export const inkDepths = <Image>(
  cv: OpenCv<Image>,
  grid: Size,
  darkness: Uint8Array,
  marked: Uint8Array,
  patches: Uint8Array,
): Uint8Array => {
  const grown = (mask: Uint8Array, side: number) =>
    levelsOf(cv, cv.dilate(cv.fromSamples(mask, grid), side));
  const left = grown(
    darkness.map((level, cell) =>
      level >= 255 - pureBlack ? 255 : (patches[cell] ?? 0),
    ),
    3,
  );
  const ink = darkness.map((level, cell) =>
    marked[cell] && !left[cell] ? level : 0,
  );
  const least = Math.max(
    shallowest,
    quantile(ink.filter(Boolean), inkRank) / mostCatchUp,
  );
  const depths = grown(ink, wordSide).map((level, cell) =>
    level === 0 || left[cell] ? 255 : Math.max(least, level),
  );
  return levelsOf(cv, cv.blur(cv.fromSamples(depths, grid), 3));
};
