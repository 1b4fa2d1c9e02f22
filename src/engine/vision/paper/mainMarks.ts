'worklet';

import type { Size } from '../../picture';

/** In cells; right and bottom lie just outside. */
interface Mark extends Record<'left' | 'top' | 'right' | 'bottom', number> {
  cells: number;
}

const smallestWriting = 20;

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

const gapBetween = (a: Mark, b: Mark): number =>
  Math.max(
    a.left - b.right,
    b.left - a.right,
    a.top - b.bottom,
    b.top - a.bottom,
  );

/** A sheet's edge or a fold: a bare line that leaves the frame or goes round. */
const isEdge = ({ left, top, right, bottom, cells }: Mark, grid: Size) => {
  const [across, down] = [right - left, bottom - top];
  const leaves =
    left === 0 || top === 0 || right === grid.width || bottom === grid.height;
  const isLong = across > grid.width / 2 && down > grid.height / 2;
  return (
    (leaves || isLong) &&
    cells < Math.min(7 * (across + down), 0.2 * grid.width * grid.height) &&
    (cells < 0.12 * across * down || Math.min(across, down) < 8)
  );
};

/** The box around the largest mark and all that belongs with it, without specks. */
export const mainMarks = (regions: number[][], grid: Size): Mark | null => {
  const [largest, ...others] = regions
    .map((cells) => markOf(cells, grid))
    .filter((mark) => !isEdge(mark, grid))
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
