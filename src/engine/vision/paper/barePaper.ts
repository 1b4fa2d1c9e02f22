'worklet';

import type { Size } from '../../picture';
import { reachesFrame, neighboursOf, regionsOf } from './regions';

/** A small colour picture with the print wiped away. */
export interface Tones extends Size {
  samples: Uint8Array;
  /** Not zero in the cells that it was wiped from. */
  strokes: Uint8Array;
}

interface Tone {
  light: number;
  /** Each outer plane as a share of the lightness. */
  tints: [number, number];
}

/** Light falls off by less than this share from one cell to the next. */
const evenness = 0.035;
/** Shade is lit by the sky or the room, so the deeper it is, the more its tint differs. */
const tintSlack = 0.13;
const deepestShade = 0.3;
/** A cell with print on it counts as this many more. */
const printWeight = 20;
const whitePaper: Tone = { light: 255, tints: [1, 1] };
const paleTint = 0.3;

const toneOf = ({ samples }: Tones, cells: number[]): Tone => {
  let [first, green, last] = [1, 1, 1];
  for (const cell of cells) {
    first += samples[3 * cell] ?? 0;
    green += samples[3 * cell + 1] ?? 0;
    last += samples[3 * cell + 2] ?? 0;
  }
  const sum = (first + green + last) / 3;
  return { light: sum / cells.length, tints: [first / sum, last / sum] };
};

const isShadeOf = (paper: Tone, { light, tints }: Tone, slack: number) =>
  light > deepestShade * paper.light &&
  Math.hypot(tints[0] - paper.tints[0], tints[1] - paper.tints[1]) < slack;

const isEven = (tones: Tones, cell: number): boolean => {
  const { samples } = tones;
  const most = 1.5 + evenness * (samples[3 * cell + 1] ?? 0);
  for (const next of neighboursOf(cell, tones)) {
    for (let plane = 0; plane < 3; plane++) {
      const step =
        (samples[3 * cell + plane] ?? 0) - (samples[3 * next + plane] ?? 0);
      if (Math.abs(step) > most) return false;
    }
  }
  return true;
};

export interface Paper {
  /** 255 in each cell that shows bare paper. */
  bare: Uint8Array;
  /** The cells of its main stretch, without those in shade. */
  sheet: number[];
  isPale: boolean;
}

/**
 * The even region that is large, bright and printed on is paper, and so is one
 * of its tint that reaches the frame, as a shadow does. Photos and printed
 * panels lie inside the margins or have a colour.
 */
export const barePaper = (tones: Tones): Paper => {
  const bare = new Uint8Array(tones.width * tones.height);
  const regions = regionsOf(tones, (cell) => isEven(tones, cell))
    .map((cells) => {
      const tone = toneOf(tones, cells);
      const marks = cells.filter((cell) => tones.strokes[cell]).length;
      const weight = (cells.length + printWeight * marks) * tone.light ** 4;
      return { cells, tone, weight };
    })
    .sort((a, b) => b.weight - a.weight);
  if (!regions[0]) return { bare, sheet: [], isPale: false };
  const { tone: paper, cells: sheet } = regions[0];
  // What lies all around a sheet is its desk, not its shadow.
  const fillsFrame = reachesFrame(sheet, tones);
  for (const { cells, tone } of regions) {
    const isPaper =
      tone === paper ||
      (cells.length > bare.length / 400 &&
        (fillsFrame && reachesFrame(cells, tones)
          ? isShadeOf(
              paper,
              tone,
              tintSlack * Math.max(1, paper.light / tone.light),
            )
          : isShadeOf(paper, tone, tintSlack / 3) &&
            tone.light > 0.9 * paper.light));
    if (!isPaper) continue;
    for (const cell of cells) {
      if (isShadeOf(tone, toneOf(tones, [cell]), 2 * tintSlack))
        bare[cell] = 255;
    }
  }
  return { bare, sheet, isPale: isShadeOf(whitePaper, paper, paleTint) };
};
