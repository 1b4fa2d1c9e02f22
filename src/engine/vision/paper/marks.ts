'worklet';

import type { Size } from '../../picture';
import type { OpenCv } from '../openCv';
import { quantile } from './levels';
import { greyOf, levelsOf } from './planes';
import { isAtFrame, maskOf, regionsOf } from './regions';

/** A mark is darker than the paper by this many levels, and this many times its grain. */
const faintestMark = 9;
const grainReach = 1.5;
/** The share of the cells around a stroke that it marks; a speck marks fewer. */
const company = 0.3;
const largestSmudge = 40;

/** 255 in the cells that strokes pass through, from the darkness of each one's darkest pixel. */
export const marksOn = <Image>(
  cv: OpenCv<Image>,
  grid: Size,
  darkness: Uint8Array,
  { grain, lit, open }: { grain: number; lit: Uint8Array; open: Uint8Array },
): Uint8Array => {
  const light = levelsOf(cv, greyOf(cv, cv.split(cv.fromSamples(lit, grid))));
  const usual = quantile(
    light.filter((_, cell) => open[cell]),
    0.5,
  );
  const dark = darkness.map((level, cell) => {
    // Taking a shadow off magnifies the grain in it.
    const shade = Math.max(1, usual / (light[cell] ?? usual)) ** 2;
    return level > faintestMark + grainReach * grain * shade ? 255 : 0;
  });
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
