'worklet';

import type { Size } from '../../picture';
import type { OpenCv } from '../openCv';
import { barePaper } from './barePaper';
import { inkDepths, marksOn } from './ink';
import { isPage } from './isPage';
import { paperLight, tonesOf } from './paperLight';
import { patchesOf } from './patches';
import { photosIn } from './photos';
import { darkestPlane, greyOf, levelsOf, within } from './planes';
import { clampLevel, quantile } from './levels';
import { paperGrain } from './paperGrain';

const sampleSide = 720;
/** Leaves room above the paper's level, where the grain is measured. */
const headroom = 0.9;
/** The median of a square this wide is the ground that print stands on. */
const groundSide = 9;

/** What is known of a page from a small copy of it. */
export interface Page {
  grid: Size;
  /** The colour that is to become white, in each cell. */
  light: Uint8Array;
  /** 255 in each cell with print or writing in it. */
  marked: Uint8Array;
  /** Not zero where fine print stands out from its ground, which may be a patch. */
  strokes: Uint8Array;
  /** How far below white the ink in each cell reaches; 255 where there is none. */
  depths: Uint8Array;
  /** The standard deviation of the paper's levels. */
  grain: number;
  /** The grey level of what the print stands on, with the paper at 255. */
  ground: Uint8Array;
  /** The grey level of one pixel in each cell. */
  picked: Uint8Array;
  /** 255 on all that is wider than a stroke and is not paper. */
  patches: Uint8Array;
  /** The cells of each photo. */
  photos: number[][];
}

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
  const paper = barePaper(tones);
  const { bare } = paper;
  const light = paperLight(cv, tones, bare);

  cv.blend(sample, headroom, sample, 0, 0);
  cv.divide(sample, cv.interpolate(cv.fromSamples(light, grid), small));
  const inCells = (image: Image) => levelsOf(cv, cv.interpolate(image, grid));
  const cellSide = 1 + 2 * Math.round(small.width / grid.width / 2);
  const darkest = darkestPlane(cv, sample);
  const open = levelsOf(cv, cv.erode(cv.fromSamples(bare, grid), 5));
  const onPaper = (levels: Uint8Array) =>
    levels.filter((_, cell) => open[cell]);
  const { white, grain } = paperGrain(onPaper(inCells(darkest)));
  const darkness = cv.interpolate(cv.erode(darkest, cellSide), grid);
  cv.blend(darkness, -255 / white, darkness, 0, 255);
  // Taking a shadow off magnifies the grain in it.
  const lightness = levelsOf(
    cv,
    greyOf(cv, cv.split(cv.fromSamples(light, grid))),
  );
  const usual = quantile(onPaper(lightness), 0.5);
  const grains = lightness.map((level) =>
    clampLevel(grain * Math.max(1, usual / level) ** 2),
  );
  const marked = marksOn(cv, grid, levelsOf(cv, darkness), grains);
  if (
    !isPage(
      paper,
      marked.map((mark, cell) => mark & (open[cell] ?? 0)),
      grid,
    )
  )
    return null;

  const grey = greyOf(cv, cv.split(sample));
  cv.blend(grey, 255 / white, grey, 0, 0);
  const half = cv.interpolate(grey, within(small, sampleSide / 2));
  const whitened = light.map((level) =>
    clampLevel((level * white) / 255 / headroom),
  );
  const ground = inCells(cv.median(half, groundSide));
  const patches = patchesOf(tones, whitened, ground);
  const photos = photosIn(cv, tones, patches, ground);
  for (const cell of photos.flat()) patches[cell] = 255;
  return {
    grid,
    light: whitened,
    marked,
    strokes: tones.strokes,
    depths: inkDepths(cv, grid, darkness, marked, patches),
    grain,
    ground,
    picked: inCells(grey),
    patches,
    photos,
  };
};
