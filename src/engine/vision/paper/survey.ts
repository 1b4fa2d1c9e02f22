'worklet';

import type { Size } from '../../picture';
import type { OpenCv } from '../openCv';
import { barePaper } from './barePaper';
import { inkDepths } from './inkDepths';
import { isPage } from './isPage';
import { clampLevel } from './levels';
import { marksOn } from './marks';
import type { Page } from './page';
import { headroom, paperGrain } from './paperGrain';
import { paperLight, tonesOf } from './paperLight';
import { patchesOf } from './patches';
import { photosIn } from './photos';
import { darkestPlane, greyOf, levelsOf, within } from './planes';
import { maskOf } from './regions';

const sampleSide = 720;
/** In half the sample, the median of a square this wide is the ground that print stands on. */
const groundSide = 9;

/** Null for a picture that shows no page, or a plain backdrop with no print on it. */
export const surveyPage = <Image>(
  cv: OpenCv<Image>,
  colour: Image,
  size: Size,
): Page | null => {
  const small = within(size, sampleSide);
  const sample = cv.interpolate(colour, small);
  const tones = tonesOf(cv, sample, small);
  const grid = { width: tones.width, height: tones.height };
  const inCells = (image: Image) => levelsOf(cv, cv.interpolate(image, grid));
  const paper = barePaper(tones);
  const lit = paperLight(cv, tones, paper.bare);
  cv.blend(sample, headroom, sample, 0, 0);
  cv.divide(sample, cv.interpolate(cv.fromSamples(lit, grid), small));

  // Cells that lie clear of the sheet's edges and of all that is not paper.
  const open = levelsOf(
    cv,
    cv.erode(cv.fromSamples(maskOf([paper.sheet], grid), grid), 5),
  );
  const darkest = darkestPlane(cv, sample);
  const { white, grain } = paperGrain(
    inCells(darkest).filter((_, cell) => open[cell]),
  );
  const cellSide = 1 + 2 * Math.round(small.width / grid.width / 2);
  const darkness = inCells(cv.erode(darkest, cellSide)).map((level) =>
    clampLevel(255 - (255 * level) / white),
  );
  const marked = marksOn(cv, grid, darkness, { grain, lit, open });
  if (!isPage(cv, grid, paper, { marked, open })) return null;

  const grey = greyOf(cv, cv.split(sample));
  cv.blend(grey, 255 / white, grey, 0, 0);
  const half = cv.interpolate(grey, within(small, sampleSide / 2));
  const ground = inCells(cv.median(half, groundSide));
  const light = lit.map((level) =>
    clampLevel((level * white) / 255 / headroom),
  );
  const patches = patchesOf(tones, light, ground);
  const photos = photosIn(cv, tones, patches, ground);
  for (const cell of photos.flat()) patches[cell] = 255;
  const depths = inkDepths(cv, grid, darkness, marked, patches);
  return {
    ...{ grid, light, grain, marked, depths, patches, photos, ground },
    picked: inCells(grey),
  };
};
