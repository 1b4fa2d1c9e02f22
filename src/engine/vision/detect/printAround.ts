'worklet';

import type { Corners, Point } from '../../picture';
import type { Spot } from './printSpots';

/** Of the page's lightness, what still counts as its paper. */
const paperLevel = 0.88;
/** How far past a side print is looked for, in pixels. */
const reach = 50;
const fewestSpots = 20;

/** How far the point lies past each side; negative on the page's side of it. */
const distancesPast = (quad: Corners, { x, y }: Point): number[] =>
  quad.map((from, at) => {
    const to = quad[(at + 1) % 4] ?? from;
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    return (dy * (x - from.x) - dx * (y - from.y)) / Math.hypot(dx, dy);
  });

export interface PrintAround {
  /** The quad is itself paper with print on it. */
  isPrinted: boolean;
  /** It is a table or a photo on a page that fills the picture. */
  isSurrounded: boolean;
  /** One of its sides has printed paper on both sides, so it is no edge. */
  cutsPrint: boolean;
}

export const printAround = (quad: Corners, spots: Spot[]): PrintAround => {
  const inside: Spot[] = [];
  const outside: Spot[] = [];
  const bands: Spot[][] = [[], [], [], []];
  for (const spot of spots) {
    const distances = distancesPast(quad, spot);
    const [past, second] = distances.filter((distance) => distance > 0);
    (past ? outside : inside).push(spot);
    if (past && !second && past < reach)
      bands[distances.indexOf(past)]?.push(spot);
  }
  const levels = inside.map(({ lightness }) => lightness).sort((a, b) => a - b);
  const page = levels[levels.length >> 1] ?? 0;
  const holdsPrint = (part: Spot[], paperShare: number, inkShare: number) => {
    const paper = part.filter(({ lightness }) => lightness > paperLevel * page);
    return (
      paper.length > Math.max(fewestSpots, paperShare * part.length) &&
      paper.filter(({ isInk }) => isInk).length > inkShare * paper.length
    );
  };
  return {
    isPrinted: holdsPrint(inside, 0.65, 0.005),
    isSurrounded: holdsPrint(outside, 0.5, 0.08),
    cutsPrint: bands.some((band) => holdsPrint(band, 0.6, 0.04)),
  };
};
