'worklet';

import type { Tones } from './barePaper';
import { neighboursOf } from './regions';

/** Carries the tones of bare paper over all else, ring by ring. */
export const spreadOver = (
  tones: Tones,
  bare: Uint8Array,
): { levels: Uint8Array; distances: Int16Array } => {
  const levels = tones.samples.slice();
  const distances = new Int16Array(bare.length).fill(-1);
  const queue: number[] = [];
  bare.forEach((isBare, cell) => {
    if (!isBare) return;
    distances[cell] = 0;
    queue.push(cell);
  });
  for (let at = 0; at < queue.length; at++) {
    const cell = queue[at] ?? 0;
    const distance = distances[cell] ?? 0;
    const sources: number[] = [];
    for (const next of neighboursOf(cell, tones)) {
      if (distances[next] === -1) {
        distances[next] = distance + 1;
        queue.push(next);
      } else if (distances[next] === distance - 1) sources.push(next);
    }
    for (let plane = 0; plane < 3 && distance > 0; plane++) {
      let sum = 0;
      for (const next of sources) sum += levels[3 * next + plane] ?? 0;
      levels[3 * cell + plane] = Math.round(sum / sources.length);
    }
  }
  return { levels, distances };
};
