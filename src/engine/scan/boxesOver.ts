import type { Corners, Rect, Size } from '../picture';
import { mapCorners } from './corners';

const boxHeight = 8;

/** Thin boxes of whole pixels that together follow the page's outline. */
export const boxesOver = (corners: Corners, size: Size): Rect[] => {
  const quad = mapCorners(corners, ({ x, y }) => ({
    x: x * size.width,
    y: y * size.height,
  }));
  const crossingsAt = (y: number): number[] =>
    quad.flatMap((from, at) => {
      const to = quad[(at + 1) % 4] ?? from;
      const share = (y - from.y) / (to.y - from.y);
      return share >= 0 && share <= 1 ? from.x + share * (to.x - from.x) : [];
    });
  const boxes = [];
  for (let y = 0; y < size.height; y += boxHeight) {
    const height = Math.min(boxHeight, size.height - y);
    const crossings = [...crossingsAt(y), ...crossingsAt(y + height)];
    const x = Math.max(0, Math.floor(Math.min(...crossings)));
    const width = Math.min(size.width, Math.ceil(Math.max(...crossings))) - x;
    if (width > 0) boxes.push({ x, y, width, height });
  }
  return boxes;
};
