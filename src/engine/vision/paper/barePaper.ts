'worklet';

import type { Size } from '../../picture';
import { reachesFrame, neighboursOf, regionsOf } from './regions';

/** A small colour picture with the print wiped away. */
export interface Tones extends Size {
  samples: Uint8Array;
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

/**
 * Marks the cells that show bare paper. The largest bright even region is
 * paper, and so is one of its tint that reaches the frame, as a shadow does.
 * Photos and printed panels lie inside the margins or have a colour.
 */
export const barePaper = (tones: Tones): Uint8Array => {
  const bare = new Uint8Array(tones.width * tones.height);
  const regions = regionsOf(tones, (cell) => isEven(tones, cell))
    .map((cells) => {
      const tone = toneOf(tones, cells);
      return { cells, tone, weight: cells.length * tone.light ** 4 };
    })
    .sort((a, b) => b.weight - a.weight);
  const paper = regions[0]?.tone;
  if (!paper) return bare;
  for (const { cells, tone } of regions) {
    const isPaper =
      tone === paper ||
      (cells.length > bare.length / 400 &&
        (reachesFrame(cells, tones)
          ? isShadeOf(
              paper,
              tone,
              tintSlack * Math.max(1, paper.light / tone.light),
            )
          : isShadeOf(paper, tone, tintSlack / 3) &&
            tone.light > 0.9 * paper.light));
    if (!isPaper) continue;
    for (const cell of cells) {
      if (isShadeOf(tone, toneOf(tones, [cell]), 2 * tintSlack)) bare[cell] = 1;
    }
  }
  return bare;
};

/** A wall or a sky is even too, but is seldom both this large and this pale. */
export const looksLikePage = (tones: Tones, bare: Uint8Array): boolean => {
  const cells: number[] = [];
  bare.forEach((isBare, cell) => isBare && cells.push(cell));
  const share = cells.length / bare.length;
  const isPale = isShadeOf(
    { light: 0, tints: [1, 1] },
    toneOf(tones, cells),
    0.3,
  );
  return share > (isPale ? 0.12 : 0.5);
};
