'worklet';

import type { Pixels } from '../pixels';

export const tileSide = 64;
// Only every eighth row and column is read.
const lineStep = 8;
const lines = tileSide / lineStep;

/** The green of a square's sampled rows, then of its columns, each `tileSide` long. */
export const readTile = (
  { data, width }: Pixels,
  left: number,
  top: number,
): Uint8Array => {
  const levels = new Uint8Array(2 * lines * tileSide);
  const corner = (top * width + left) * 4 + 1;
  const rowBytes = width * 4;
  for (let line = 0, to = 0; line < 2 * lines; line++) {
    const offset = (line % lines) * lineStep + lineStep / 2;
    const step = line < lines ? 4 : rowBytes;
    let at = corner + offset * (line < lines ? rowBytes : 4);
    for (const end = to + tileSide; to < end; at += step) {
      levels[to++] = data[at] ?? 0;
    }
  }
  return levels;
};

/** The levels under which a fiftieth of a tile lies, a tenth, half, and so on. */
export const quantilesOf = (
  levels: Uint8Array,
): Record<'darkest' | 'dark' | 'middle' | 'light' | 'lightest', number> => {
  const counts = new Uint16Array(256);
  for (let at = 0; at < levels.length; at++) {
    const level = levels[at] ?? 0;
    counts[level] = (counts[level] ?? 0) + 1;
  }
  let level = -1;
  let passed = 0;
  const upTo = (part: number): number => {
    while (passed < part * levels.length) passed += counts[++level] ?? 0;
    return level;
  };
  return {
    darkest: upTo(0.02),
    dark: upTo(0.1),
    middle: upTo(0.5),
    light: upTo(0.9),
    lightest: upTo(0.98),
  };
};

/**
 * The distance from each stroke to the next, along rows and along columns. A
 * stroke begins where the level turns to fall by `contrast`.
 */
export const strokeGaps = (
  levels: Uint8Array,
  contrast: number,
): [number[], number[]] => {
  const gaps: [number[], number[]] = [[], []];
  for (let line = 0; line < 2 * lines; line++) {
    const start = line * tileSide;
    let low = levels[start] ?? 0;
    let high = low;
    let falling = false;
    let last = -1;
    for (let at = start; at < start + tileSide; at++) {
      const level = levels[at] ?? 0;
      if (level > high) high = level;
      else if (level < low) low = level;
      else continue;
      if (high - low < contrast) continue;
      if (level === low && !falling) {
        if (last >= 0) gaps[line < lines ? 0 : 1].push(at - last);
        last = at;
      }
      falling = level === low;
      low = high = level;
    }
  }
  return gaps;
};
