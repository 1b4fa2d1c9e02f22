'worklet';

import type { Size } from '../../picture';
import type { OpenCv } from '../openCv';
import type { Paper } from './barePaper';
import { isAtFrame, reachesFrame, regionsOf } from './regions';

/** The share of a sheet's cells that lines of text mark, and that a few words do. */
const denseShare = 0.08;
const sparseShare = 0.005;
/** Marked cells, against those that are not paper. */
const printToRest = 0.05;
/** As shares of the picture. */
const smallestSheet = 0.04;
const mostAtFrame = 0.03;
const mostInside = 0.1;
/** In cells: wider than a marker's stroke. */
const solidSide = 15;

/** Paper from edge to edge, with at most a little on it or only bold strokes. */
const isAllPaper = <Image>(
  cv: OpenCv<Image>,
  grid: Size,
  bare: Uint8Array,
): boolean => {
  const rest = regionsOf(grid, (cell) => bare[cell] === 0);
  const atFrame = rest.filter((cells) => reachesFrame(cells, grid));
  if (atFrame.flat().length > mostAtFrame * bare.length) return false;
  return (
    rest.flat().length < mostInside * bare.length ||
    !cv.samples(cv.dilate(cv.fromSamples(bare, grid), solidSide)).includes(0)
  );
};

/**
 * A wall, a sky or a backdrop is as even as paper, but has no print on it. The
 * more else a picture shows, the more print it takes.
 */
export const isPage = <Image>(
  cv: OpenCv<Image>,
  grid: Size,
  { bare, sheet, isPale }: Paper,
  { marked, open }: Record<'marked' | 'open', Uint8Array>,
): boolean => {
  const marks = sheet.filter(
    (cell) => marked[cell] && open[cell] && !isAtFrame(cell, grid),
  ).length;
  const others = bare.filter((level) => level === 0).length;
  const size = sheet.length / bare.length;
  const liesOnSomething =
    size > 2.5 * smallestSheet && !reachesFrame(sheet, grid);
  const enough = Math.min(
    printToRest * others,
    sheet.length * (liesOnSomething ? sparseShare : denseShare),
  );
  return (
    (size > smallestSheet && marks > enough) ||
    (isPale && isAllPaper(cv, grid, bare))
  );
};
