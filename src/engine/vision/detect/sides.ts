'worklet';

import type { Point, Size } from '../../picture';
import { stride, type Border } from './edgeEvidence';

/** Where one border turns clockwise into another, and how far along each. */
export interface Turn extends Point {
  from: Border;
  to: Border;
  leavesAt: number;
  entersAt: number;
}

export type Turns = [Turn, Turn, Turn, Turn];

export interface Side {
  length: number;
  score: number;
  isFrame: boolean;
  /** Whether the edge goes on past the side's start and end; null out of sight. */
  runsBack: boolean | null;
  runsOn: boolean | null;
}

const minSine = 0.6;
/** A corner may lie this far outside the picture, in pixels. */
const overhang = 30;
const shortestSide = 30;
const minSideSeen = 0.5;
const gapCost = 1;
const frameWorth = 0.4;
/** An edge that runs on past a corner shows that the page does too. */
const overrun = { from: 4, to: 30, cost: 2, plainShare: 0.5 };

/** The place in a border's totals, which end where the picture does. */
const stepAt = ({ start, seen }: Border, along: number) =>
  Math.min(seen.length - 1, Math.max(0, Math.round((along - start) / stride)));

const totalOver = (border: Border, totals: number[], a: number, b: number) =>
  (totals[stepAt(border, b)] ?? 0) - (totals[stepAt(border, a)] ?? 0);

const runsOver = (border: Border, a: number, b: number) => {
  const inSight = stride * (stepAt(border, b) - stepAt(border, a));
  return inSight === 0
    ? null
    : totalOver(border, border.paper, a, b) > overrun.plainShare * inSight;
};

export const turnsFrom = (
  from: Border,
  borders: Border[],
  frame: Size,
): Turn[] =>
  borders.flatMap((to) => {
    const sine = from.dx * to.dy - from.dy * to.dx;
    if (sine < minSine) return [];
    const leavesAt = ((to.x - from.x) * to.dy - (to.y - from.y) * to.dx) / sine;
    const x = from.x + from.dx * leavesAt;
    const y = from.y + from.dy * leavesAt;
    const outside = Math.max(-x, -y, x - frame.width, y - frame.height);
    if (outside > overhang) return [];
    const entersAt = (x - to.x) * to.dx + (y - to.y) * to.dy;
    return { x, y, from, to, leavesAt, entersAt };
  });

/** Null where the stretch between two turns cannot be a page's side. */
export const sideBetween = (
  { entersAt, to: border }: Turn,
  { leavesAt }: Turn,
): Side | null => {
  const length = leavesAt - entersAt;
  if (length < shortestSide) return null;
  if (border.isFrame) {
    const score = frameWorth * length;
    return { length, score, isFrame: true, runsBack: false, runsOn: false };
  }
  const seen = totalOver(border, border.seen, entersAt, leavesAt);
  if (seen < minSideSeen * length) return null;
  const paper = (a: number, b: number) => totalOver(border, border.paper, a, b);
  const before = [entersAt - overrun.to, entersAt - overrun.from] as const;
  const after = [leavesAt + overrun.from, leavesAt + overrun.to] as const;
  const score =
    paper(entersAt, leavesAt) -
    gapCost * (length - seen) -
    overrun.cost * (paper(...before) + paper(...after));
  return {
    length,
    score,
    isFrame: false,
    runsBack: runsOver(border, ...before),
    runsOn: runsOver(border, ...after),
  };
};
