'worklet';

import type { Size } from '../../picture';
import type { OpenCv } from '../openCv';
import type { Tones } from './barePaper';
import { dimmestPaper } from './levels';
import { greyOf, levelsOf, oddShare, within } from './planes';
import { spreadOver } from './spreadOver';

const printSide = 360;
const toneSide = 180;
/** Wider than a heading's strokes. */
const printShare = 0.015;
/** A stroke is darker than this share of its ground. */
const strokeLevel = 0.85;
/** How many cells a shadow's edge may span. */
const edgeReach = 4;

export const tonesOf = <Image>(
  cv: OpenCv<Image>,
  colour: Image,
  size: Size,
): Tones => {
  const [small, grid] = [within(size, printSide), within(size, toneSide)];
  const printed = cv.shrink(colour, small);
  const wiped = cv.close(printed, oddShare(small, printShare));
  const samples = levelsOf(cv, cv.median(cv.interpolate(wiped, grid), 3));
  cv.blend(printed, -1, wiped, strokeLevel, -4);
  const strokes = cv.interpolate(greyOf(cv, cv.split(printed)), grid);
  return { ...grid, samples, strokes: levelsOf(cv, strokes) };
};

/** What the sheet would look like with nothing on it, cell by cell. */
export const paperLight = <Image>(
  cv: OpenCv<Image>,
  tones: Tones,
  bare: Uint8Array,
): Uint8Array => {
  const { levels, distances } = spreadOver(tones, bare);
  const lit = levels.map((level) => Math.max(dimmestPaper, level));
  const spread = cv.fromSamples(lit, tones);
  const darkest = levelsOf(cv, cv.erode(spread, 2 * edgeReach + 1));
  const lightest = levelsOf(cv, cv.dilate(spread, 2 * edgeReach + 1));
  // A tone between those of the paper on each side is a shadow's edge.
  return levelsOf(cv, cv.blur(spread, 21)).map((smooth, at) =>
    (distances[Math.floor(at / 3)] ?? 0) > edgeReach
      ? smooth
      : Math.min(
          Math.max(tones.samples[at] ?? 0, darkest[at] ?? 0),
          lightest[at] ?? 0,
        ),
  );
};
