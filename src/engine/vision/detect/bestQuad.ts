'worklet';

import type { Corners, Size } from '../../picture';
import type { Border } from './edgeEvidence';
import { printAround } from './printAround';
import type { Spot } from './printSpots';
import {
  sideBetween,
  turnsFrom,
  type Side,
  type Turn,
  type Turns,
} from './sides';
import { squareCuts } from './squareCuts';

interface Quad {
  corners: Corners;
  score: number;
  /** The score per pixel of outline; 1 is a plain rim all the way round. */
  clarity: number;
  /** How many of its sides are the picture's own. */
  cuts: number;
}

const minArea = 0.03;
const minClarity = 0.3;
const minCutOffClarity = 0.6;
const beyondDoubt = 0.85;
const mostTried = 6;

/** With the paper going on at both its ends, a side is print, a fold or a shadow. */
const crossesPaper = (sides: Side[], at: number): boolean => {
  const ends = [sides[(at + 3) % 4]?.runsOn, sides[(at + 1) % 4]?.runsBack];
  // One end is evidence enough only on a page that is known to run off.
  const runsOff = sides[(at + 2) % 4]?.isFrame;
  return ends.includes(true) && ends.every((runs) => runs ?? runsOff);
};

const quadOf = (turns: Turns, sides: Side[], frame: Size): Quad | null => {
  const [a, b, c, d] = turns;
  const area = ((c.x - a.x) * (d.y - b.y) - (c.y - a.y) * (d.x - b.x)) / 2;
  if (area < minArea * frame.width * frame.height) return null;
  if (turns.some(({ from, to }) => from.isFrame && to.isFrame)) return null;
  if (sides.some(({ isFrame }, at) => !isFrame && crossesPaper(sides, at)))
    return null;
  const cuts = sides.filter(({ isFrame }) => isFrame).length;
  const score = sides.reduce((sum, side) => sum + side.score, 0);
  const clarity = score / sides.reduce((sum, { length }) => sum + length, 0);
  return clarity < (cuts > 0 ? minCutOffClarity : minClarity)
    ? null
    : { corners: squareCuts(turns), score, clarity, cuts };
};

const quadsOf = (borders: Border[], frame: Size): Quad[] => {
  const turns = new Map(
    borders.map((border) => [border, turnsFrom(border, borders, frame)]),
  );
  const after = ({ to }: Turn) => turns.get(to) ?? [];
  const quads = [];
  for (const a of [...turns.values()].flat()) {
    // Each quad is tried once, from its corner nearest the top left.
    const follows = ({ x, y }: Turn) => x + y >= a.x + a.y;
    for (const b of after(a)) {
      const ab = follows(b) && sideBetween(a, b);
      if (!ab) continue;
      for (const c of after(b)) {
        const bc = follows(c) && sideBetween(b, c);
        const d = bc && after(c).find(({ to }) => to === a.from);
        const cd = d && follows(d) && sideBetween(c, d);
        const da = cd && sideBetween(d, a);
        const quad = da && quadOf([a, b, c, d], [ab, bc, cd, da], frame);
        if (quad) quads.push(quad);
      }
    }
  }
  return quads;
};

/** The four borders that close into the likeliest page, clockwise. */
export const bestQuad = (
  borders: Border[],
  frame: Size,
  spots: Spot[],
): Corners | null => {
  const ranked = quadsOf(borders, frame).sort((a, b) => b.score - a.score);
  const whole = ranked.find(({ cuts }) => cuts === 0);
  // A desk that runs out of the picture outscores the page that lies on it.
  if (whole && whole.clarity > beyondDoubt) ranked.unshift(whole);
  for (const { corners, cuts } of ranked.slice(0, mostTried)) {
    const { isPrinted, isSurrounded, cutsPrint } = printAround(corners, spots);
    if (isSurrounded) return null;
    // Two edges alone might be a plank, a shelf or a road.
    if (cuts === 2 && !isPrinted) continue;
    // A whole sheet may lie on other papers.
    if (cuts === 0 || !cutsPrint) return corners;
  }
  return null;
};
