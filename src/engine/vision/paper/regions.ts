'worklet';

import type { Size } from '../../picture';

const frameCells = 5;

/** The cells beside one in a grid; at the frame, the cell stands in for them. */
export const neighboursOf = (
  cell: number,
  { width, height }: Size,
): number[] => [
  cell % width > 0 ? cell - 1 : cell,
  cell % width < width - 1 ? cell + 1 : cell,
  cell >= width ? cell - width : cell,
  cell < width * (height - 1) ? cell + width : cell,
];

/** Groups the cells that pass the test with their neighbours that do. */
export const regionsOf = (
  grid: Size,
  counts: (cell: number) => boolean,
): number[][] => {
  const seen = new Uint8Array(grid.width * grid.height);
  const regions: number[][] = [];
  for (let start = 0; start < seen.length; start++) {
    if (seen[start] || !counts(start)) continue;
    seen[start] = 1;
    const region = [start];
    for (let at = 0; at < region.length; at++) {
      for (const next of neighboursOf(region[at] ?? 0, grid)) {
        if (!seen[next] && counts(next)) region.push(next);
        seen[next] = 1;
      }
    }
    regions.push(region);
  }
  return regions;
};

/** Loosely, since a scan often has a sliver of desk or glare along a side. */
export const isAtFrame = (cell: number, { width, height }: Size): boolean => {
  const [x, y] = [cell % width, Math.floor(cell / width)];
  return Math.min(x, y, width - 1 - x, height - 1 - y) < frameCells;
};

export const reachesFrame = (cells: number[], grid: Size): boolean =>
  cells.some((cell) => isAtFrame(cell, grid));

/** With the gaps in each of its rows, up to this wide. */
export const filledIn = (
  cells: number[],
  { width }: Size,
  widest: number,
): number[] => {
  const sorted = Uint32Array.from(cells).sort();
  const filled: number[] = [];
  sorted.forEach((cell, at) => {
    const next = sorted[at + 1] ?? -1;
    const inRow =
      next - cell <= widest &&
      Math.floor(next / width) === Math.floor(cell / width);
    for (let each = cell; each < (inRow ? next : cell + 1); each++)
      filled.push(each);
  });
  return filled;
};

/** 255 in the cells of these regions. */
export const maskOf = (
  regions: number[][],
  { width, height }: Size,
): Uint8Array => {
  const mask = new Uint8Array(width * height);
  for (const cells of regions) for (const cell of cells) mask[cell] = 255;
  return mask;
};
