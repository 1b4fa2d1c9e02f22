import type { Rect, Size } from '../picture';

interface Grid {
  page: Size;
  columns: number;
  rows: number;
}

// 5 mm, which leaves room to cut the pictures apart.
const gutter = 14.17;

const columnCounts = { 1: [1], 2: [1, 2], 4: [2, 1, 4] };

/** Every way to turn and divide the paper, the most usual first. */
export const gridsFor = (
  paper: Size,
  cells: keyof typeof columnCounts,
): Grid[] =>
  [paper, { width: paper.height, height: paper.width }].flatMap((page) =>
    columnCounts[cells].map((columns) => ({
      page,
      columns,
      rows: cells / columns,
    })),
  );

/** Cells are counted as text is read. Lengths are in points. */
export const cellOf = (
  { page, columns, rows }: Grid,
  margin: number,
  index: number,
): Rect => {
  const across = (page.width - 2 * margin + gutter) / columns;
  const down = (page.height - 2 * margin + gutter) / rows;
  return {
    x: margin + across * (index % columns),
    y: margin + down * Math.floor(index / columns),
    width: across - gutter,
    height: down - gutter,
  };
};
