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

export interface Side {
  length: number;
  score: number;
  isFrame: boolean;
}

const minSine = 0.6;
/** A corner may lie this far outside the picture, in pixels. */
const overhang = 30;
const shortestSide = 30;
const minSideSeen = 0.5;
const gapCost = 1;
const frameWorth = 0.4;
/** An edge that runs on past a corner shows that the page does too. */
const overrun = { from: 4, to: 30, cost: 2 };

const totalOver = (border: Border, totals: number[], a: number, b: number) => {
  const last = totals.length - 1;
  const first = Math.round((a - border.start) / stride);
  const end = Math.round((b - border.start) / stride);
  return (
    (totals[Math.min(last, Math.max(0, end))] ?? 0) -
    (totals[Math.min(last, Math.max(0, first))] ?? 0)
  );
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
  if (border.isFrame)
    return { length, score: frameWorth * length, isFrame: true };
  const seen = totalOver(border, border.seen, entersAt, leavesAt);
  if (seen < minSideSeen * length) return null;
  const paper = (a: number, b: number) => totalOver(border, border.paper, a, b);
  const beyond =
    paper(entersAt - overrun.to, entersAt - overrun.from) +
    paper(leavesAt + overrun.from, leavesAt + overrun.to);
  const score =
    paper(entersAt, leavesAt) -
    gapCost * (length - seen) -
    overrun.cost * beyond;
  return { length, score, isFrame: false };
};
