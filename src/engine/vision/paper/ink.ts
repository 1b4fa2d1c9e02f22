'worklet';

import type { Size } from '../../picture';
import type { OpenCv } from '../openCv';
import { pureBlack, quantile } from './levels';
import { levelsOf } from './planes';
import { isAtFrame, maskOf, regionsOf } from './regions';

/** A mark reaches this many levels below the grain. */
const faintestMark = 9;
/** The share of the cells around a stroke that it marks; a speck marks fewer. */
const company = 0.3;
/** In cells: about a short word. */
const wordSide = 7;
const largestSmudge = 40;
/** Faint marks gain at most this much on the page's ink, or creases would turn black. */
const mostCatchUp = 3;
const shallowest = 40;
const inkRank = 0.85;

/** 255 in the cells that strokes pass through, from the darkness of each one's darkest pixel. */
export const marksOn = <Image>(
  cv: OpenCv<Image>,
  grid: Size,
  darkness: Uint8Array,
  grains: Uint8Array,
): Uint8Array => {
  const dark = darkness.map((level, cell) =>
    level > faintestMark + 1.5 * (grains[cell] ?? 0) ? 255 : 0,
  );
  const around = levelsOf(cv, cv.blur(cv.fromSamples(dark, grid), 5));
  const marks = regionsOf(
    grid,
    (cell) => dark[cell] === 255 && (around[cell] ?? 0) > 255 * company,
  );
  // A shadow's edge leaves a smudge where it meets the frame.
  const isSmudge = (cells: number[]) =>
    cells.length < largestSmudge &&
    cells.every((cell) => isAtFrame(cell, grid));
  return maskOf(
    marks.filter((cells) => !isSmudge(cells)),
    grid,
  );
};

/**
 * The darkness that is to become black in each cell. It follows the ink nearby,
 * so pencil darkens beside black print. Patches and covers have no say in it.
 */
export const inkDepths = <Image>(
  cv: OpenCv<Image>,
  grid: Size,
  darkness: Image,
  marked: Uint8Array,
  patches: Uint8Array,
): Uint8Array => {
  const grown = (mask: Uint8Array, side: number) =>
    levelsOf(cv, cv.dilate(cv.fromSamples(mask, grid), side));
  const levels = levelsOf(cv, darkness);
  const left = grown(
    levels.map((level, cell) =>
      level >= 255 - pureBlack ? 255 : (patches[cell] ?? 0),
    ),
    3,
  );
  const ink = levels.map((level, cell) =>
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
