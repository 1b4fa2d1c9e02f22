'worklet';

import type { Point, Size } from '../picture';

export type CoverVerdict = 'solid' | 'shows' | 'tooSmall';

// In pixels from the outline. Resampling blends the first with what lies
// outside, and a lossy encoder's blocks ripple as far as the second.
const blendedDepth = 2;
const rippledDepth = 16;

// A palette of few colours may have only a dark one to stand in for black.
const lightestLevel = 128;
const mostUnevenness = 24;
const leastAlpha = 200;

const depthIn = (outline: Point[], x: number, y: number): number => {
  let depth = rippledDepth;
  let from = outline.at(-1) ?? { x, y };
  for (const to of outline) {
    const across = to.x - from.x;
    const down = to.y - from.y;
    const length = Math.sqrt(across * across + down * down);
    const inward = across * (y - from.y) - down * (x - from.x);
    // Clipping can leave a side too short to have a direction.
    if (length > 1e-6) depth = Math.min(depth, inward / length);
    from = to;
  }
  return depth;
};

/** Whether the pixels inside a clockwise outline are dark, opaque and even. */
export const judgeCover = (
  { data, width, height }: Size & { data: ArrayLike<number> },
  outline: Point[],
): CoverVerdict => {
  if (Math.min(width, height) < 2 * blendedDepth) return 'tooSmall';
  let verdict: CoverVerdict = 'tooSmall';
  let darkest = 255;
  let lightest = 0;
  for (let at = 0; at < width * height; at++) {
    const x = (at % width) + 0.5;
    const depth = depthIn(outline, x, Math.floor(at / width) + 0.5);
    if (depth < blendedDepth) continue;
    const level =
      0.3 * (data[4 * at] ?? 0) +
      0.59 * (data[4 * at + 1] ?? 0) +
      0.11 * (data[4 * at + 2] ?? 0);
    if (level > lightestLevel || (data[4 * at + 3] ?? 0) < leastAlpha) {
      return 'shows';
    }
    verdict = 'solid';
    if (depth < rippledDepth) continue;
    darkest = Math.min(darkest, level);
    lightest = Math.max(lightest, level);
  }
  return lightest - darkest > mostUnevenness ? 'shows' : verdict;
};
