'worklet';

import type { Corners, Size } from '../../picture';
import type { Border } from './edgeEvidence';
import { sideBetween, turnsFrom, type Side, type Turn } from './sides';

interface Quad {
  corners: Corners;
  score: number;
  /** The score per pixel of outline; 1 is a plain rim all the way round. */
  clarity: number;
  isCutOff: boolean;
}

const minArea = 0.03;
const minClarity = 0.3;
const minCutOffClarity = 0.6;
const beyondDoubt = 0.85;

const quadOf = (corners: Corners, sides: Side[], frame: Size): Quad | null => {
  const [a, b, c, d] = corners;
  const area = ((c.x - a.x) * (d.y - b.y) - (c.y - a.y) * (d.x - b.x)) / 2;
  const cuts = sides.filter(({ isFrame }) => isFrame).length;
  if (cuts > 1 || area < minArea * frame.width * frame.height) return null;
  const score = sides.reduce((sum, side) => sum + side.score, 0);
  const clarity = score / sides.reduce((sum, { length }) => sum + length, 0);
  const isCutOff = cuts > 0;
  return clarity < (isCutOff ? minCutOffClarity : minClarity)
    ? null
    : { corners, score, clarity, isCutOff };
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
export const bestQuad = (borders: Border[], frame: Size): Corners | null => {
  const ranked = quadsOf(borders, frame).sort((a, b) => b.score - a.score);
  const whole = ranked.find(({ isCutOff }) => !isCutOff);
  // A desk that runs out of the picture outscores the page that lies on it.
  const best = whole && whole.clarity > beyondDoubt ? whole : ranked[0];
  return best?.corners ?? null;
};
