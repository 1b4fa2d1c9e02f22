'worklet';

import type { Size } from '../../picture';
import type { Paper } from './barePaper';
import { isAtFrame, reachesFrame } from './regions';

/** The share of a sheet's cells that lines of text mark, and that a few words do. */
const denseShare = 0.08;
const sparseShare = 0.005;

/**
 * A wall, a sky or a backdrop is as even as paper, but has no print on it. The
 * more else a picture shows, the more print it takes.
 */
export const isPage = (
  { bare, sheet, isPale }: Paper,
  marked: Uint8Array,
  grid: Size,
): boolean => {
  const marks = sheet.filter(
    (cell) => marked[cell] && !isAtFrame(cell, grid),
  ).length;
  const others = bare.filter((level) => level === 0).length;
  const size = sheet.length / bare.length;
  const liesOnSomething = size > 0.1 && !reachesFrame(sheet, grid);
  return (
    (isPale && others < 0.03 * bare.length) ||
    (size > 0.05 && marks > 0.05 * others) ||
    (size > 0.04 &&
      marks > sheet.length * (liesOnSomething ? sparseShare : denseShare))
  );
};
