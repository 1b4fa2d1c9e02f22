'worklet';

import type { Point } from '../../picture';

/** A point on the line, and its direction as a unit vector. */
export interface Line extends Point {
  dx: number;
  dy: number;
}

interface Stroke extends Line {
  length: number;
}

/** A line fitted to strokes, with their moments about the origin. */
interface Fit extends Stroke {
  xx: number;
  xy: number;
  yy: number;
}

const shortestStroke = 8;
const strokeLimit = 400;
/** How far a stroke's ends may lie from its line, in pixels. */
const slack = 3;
const maxSine = 0.2;

const strokesOf = (polygon: Point[]): Stroke[] =>
  polygon.flatMap((from, at) => {
    const to = polygon[(at + 1) % polygon.length] ?? from;
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    if (length < shortestStroke) return [];
    return {
      x: (from.x + to.x) / 2,
      y: (from.y + to.y) / 2,
      dx: (to.x - from.x) / length,
      dy: (to.y - from.y) / length,
      length,
    };
  });

const liesOn = (line: Line, { x, y, dx, dy, length }: Stroke) => {
  const sine = Math.abs(line.dx * dy - line.dy * dx);
  const offset = Math.abs(line.dx * (y - line.y) - line.dy * (x - line.x));
  return sine < maxSine && offset + (sine * length) / 2 < slack;
};

const absorb = (fit: Fit, { x, y, dx, dy, length }: Stroke) => {
  const spread = (length * length) / 12;
  fit.xx += length * (x * x + spread * dx * dx);
  fit.xy += length * (x * y + spread * dx * dy);
  fit.yy += length * (y * y + spread * dy * dy);
  fit.length += length;
  fit.x += ((x - fit.x) * length) / fit.length;
  fit.y += ((y - fit.y) * length) / fit.length;
  const angle = Math.atan2(
    2 * (fit.xy / fit.length - fit.x * fit.y),
    (fit.xx - fit.yy) / fit.length - fit.x * fit.x + fit.y * fit.y,
  );
  fit.dx = Math.cos(angle / 2);
  fit.dy = Math.sin(angle / 2);
};

/** The lines that most of the outlines run along, across any gaps. */
export const straightLines = (outlines: Point[][], count: number): Line[] => {
  const longestFirst = (a: Stroke, b: Stroke) => b.length - a.length;
  const strokes = outlines.flatMap(strokesOf).sort(longestFirst);
  const fits: Fit[] = [];
  for (const stroke of strokes.slice(0, strokeLimit)) {
    let fit = fits.find((line) => liesOn(line, stroke));
    if (!fit) {
      fit = { ...stroke, length: 0, xx: 0, xy: 0, yy: 0 };
      fits.push(fit);
    }
    absorb(fit, stroke);
  }
  return fits.sort(longestFirst).slice(0, count);
};
