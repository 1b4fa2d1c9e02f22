'worklet';

import type { Runs } from './readRuns';
import type { Palette } from './settlePalette';

export interface PackedRows {
  /** Each row starts with PNG's filter byte, which stays 0 for indices. */
  rows: Uint8Array;
  stride: number;
  depth: number;
}

export const packRows = (
  { width, runs, rowStarts }: Runs,
  { colours, places }: Palette,
): PackedRows => {
  const depth = [1, 2, 4].find((bits) => colours.length <= 1 << bits) ?? 8;
  const perByte = 8 / depth;
  const repeated = 255 / ((1 << depth) - 1);
  const stride = 1 + Math.ceil(width / perByte);
  const rows = new Uint8Array(stride * rowStarts.length);

  for (let y = 0; y < rowStarts.length; y++) {
    let at = y * stride + 1;
    let byte = 0;
    let filled = 0;
    let place = 0;
    for (let x = 0, next = rowStarts[y] ?? 0; x < width; next++) {
      const run = runs[next] ?? 0;
      let left = run & 255;
      place = places[run >> 8] ?? 0;
      x += left;
      while (left > 0) {
        if (filled === 0 && left >= 8 * perByte) {
          const bytes = (left / perByte) | 0;
          rows.fill(place * repeated, at, (at += bytes));
          left -= bytes * perByte;
          continue;
        }
        byte = (byte << depth) | place;
        left--;
        if (++filled < perByte) continue;
        rows[at++] = byte;
        byte = filled = 0;
      }
    }
    // The last colour fills the last byte, so that its run goes on.
    const spare = 8 - filled * depth;
    if (filled)
      rows[at] = (byte << spare) | ((place * repeated) >> (8 - spare));
  }
  return { rows, stride, depth };
};
