'worklet';

import type { Size } from '../../picture';

/** In cells; right and bottom lie just outside. */
interface Mark extends Record<'left' | 'top' | 'right' | 'bottom', number> {
  cells: number;
}

const smallestWriting = 20;
const longLine = 45;

const joined = (a: Mark, b: Mark): Mark => ({
  left: Math.min(a.left, b.left),
  top: Math.min(a.top, b.top),
  right: Math.max(a.right, b.right),
  bottom: Math.max(a.bottom, b.bottom),
  cells: a.cells + b.cells,
});

const markOf = (cells: number[], { width }: Size): Mark =>
  cells
    .map((cell) => {
      const [left, top] = [cell % width, Math.floor(cell / width)];
      return { left, top, right: left + 1, bottom: top + 1, cells: 1 };
    })
    .reduce(joined);

const spanOf = ({ left, top, right, bottom }: Mark): number =>
  right - left + bottom - top;

const gapBetween = (a: Mark, b: Mark): number =>
  Math.max(
    a.left - b.right,
    b.left - a.right,
    a.top - b.bottom,
    b.top - a.bottom,
  );

/** How often a row or a column crosses it: once for a line, twice for a ring. */
const crossings = (cells: number[], { width }: Size): number => {
  const marked = new Set(cells);
  return cells.reduce(
    (sum, cell) =>
      sum + Number(!marked.has(cell - 1)) + Number(!marked.has(cell - width)),
    0,
  );
};

/** A sheet's edge or a fold: a long bare line that leaves the frame or goes round. */
const isEdge = (cells: number[], grid: Size): boolean => {
  const { left, top, right, bottom } = markOf(cells, grid);
  const [across, down] = [right - left, bottom - top];
  const leaves =
    left === 0 || top === 0 || right === grid.width || bottom === grid.height;
  const goesRound = across > grid.width / 2 && down > grid.height / 3;
  return (
    (leaves || goesRound) &&
    Math.max(across, down) > 0.4 * Math.max(grid.width, grid.height) &&
    cells.length < 10 * (across + down) &&
    crossings(cells, grid) < (leaves ? 1.2 : 2.1) * (across + down)
  );
};

/** The box around the largest mark and all that belongs with it, without specks. */
export const mainMarks = (regions: number[][], grid: Size): Mark | null => {
  const [largest, ...others] = regions
    .filter((cells) => !isEdge(cells, grid))
    .map((cells) => {
      const mark = markOf(cells, grid);
      // A plain line may be an underline, or only a piece of an edge.
      const isLine =
        crossings(cells, grid) < 1.2 * spanOf(mark) && spanOf(mark) > longLine;
      return { ...mark, cells: isLine ? smallestWriting : mark.cells };
    })
    .sort((a, b) => b.cells - a.cells);
  if (!largest) return null;
  const letter = Math.min(
    largest.right - largest.left,
    largest.bottom - largest.top,
  );
  // A dot belongs only close by; a word may stand well apart.
  const reach = ({ cells }: Mark) =>
    cells > largest.cells / 4
      ? Infinity
      : letter * (cells > largest.cells / 12 ? 2 : 0.5);
  let [writing, rest] = [largest, others];
  for (;;) {
    const box = writing;
    const near = rest.filter((mark) => gapBetween(box, mark) <= reach(mark));
    if (near.length === 0) break;
    writing = near.reduce(joined, box);
    rest = rest.filter((mark) => gapBetween(box, mark) > reach(mark));
  }
  return largest.cells < smallestWriting ? null : writing;
};
