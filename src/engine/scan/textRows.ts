import { sum } from '../metadata/bytes';
import type { Point } from '../picture';

/** A line as a reader found it: the ends of its baseline, and its letters' height. */
export interface TextLine {
  text: string;
  start: Point;
  end: Point;
  height: number;
}

export interface PlacedLine extends TextLine {
  /** Along the rows, and down the page. */
  left: number;
  level: number;
}

const lengthOf = ({ start, end }: TextLine): number =>
  Math.hypot(end.x - start.x, end.y - start.y);

/** Measures each line along the way that the page's text runs, whatever its tilt. */
export const placeLines = <Line extends TextLine>(
  lines: Line[],
): (Line & PlacedLine)[] => {
  const run = (axis: keyof Point) =>
    sum(
      lines.map((line) => (line.end[axis] - line.start[axis]) * lengthOf(line)),
    );
  const angle = Math.atan2(run('y'), run('x'));
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return lines.map((line) => {
    const { start, end } = line;
    const level = ((start.y + end.y) * cos - (start.x + end.x) * sin) / 2;
    return { ...line, left: start.x * cos + start.y * sin, level };
  });
};

/** From the top down, and each from left to right. */
export const rowsOf = <Line extends PlacedLine>(lines: Line[]): Line[][] => {
  const rows: Line[][] = [];
  for (const line of [...lines].sort((a, b) => a.level - b.level)) {
    const row = rows.at(-1);
    const isBeside = (other: Line) =>
      line.level - other.level < 0.6 * Math.max(line.height, other.height) &&
      (line.left + line.height > other.left + lengthOf(other) ||
        other.left + line.height > line.left + lengthOf(line));
    if (row?.every(isBeside)) row.push(line);
    else rows.push([line]);
  }
  return rows.map((row) => row.sort((a, b) => a.left - b.left));
};
