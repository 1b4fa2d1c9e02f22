'worklet';

import type { Size } from '../../picture';
import type { Line } from './straightLines';

/** The three planes of `paperTones`, interleaved. */
export interface Tones extends Size {
  samples: Uint8Array;
}

/**
 * A line that has the page on its right. The running totals are taken every
 * `stride` pixels along it, from `start`.
 */
export interface Border extends Line {
  start: number;
  /** Pixels along which an edge follows the line. */
  seen: number[];
  /** The same, weighed by how much the edge looks like the rim of paper. */
  paper: number[];
  isFrame: boolean;
}

export const stride = 3;

/** Sideways shifts at which a bent edge still counts. */
const shifts = [0, -2, 2];
const reach = 2;
const faintestStep = 4;
const plainStep = 30;
/** Paper is seldom this much darker than what it lies on. */
const darkStep = 60;
const darkWorth = 0.45;

const indexAt = ({ width, height }: Size, x: number, y: number) =>
  3 *
  (Math.min(height - 1, Math.max(0, Math.round(y))) * width +
    Math.min(width - 1, Math.max(0, Math.round(x))));

const stepAt = (tones: Tones, x: number, y: number, dx: number, dy: number) => {
  const { samples } = tones;
  const a = indexAt(tones, x + dx, y + dy);
  const b = indexAt(tones, x - dx, y - dy);
  return (
    Math.abs((samples[a] ?? 0) - (samples[b] ?? 0)) +
    Math.abs((samples[a + 1] ?? 0) - (samples[b + 1] ?? 0)) +
    Math.abs((samples[a + 2] ?? 0) - (samples[b + 2] ?? 0))
  );
};

/** How much more the picture changes across the line than along it. */
const edgeAt = (tones: Tones, x: number, y: number, { dx, dy }: Line) => {
  let best = 0;
  for (const shift of shifts) {
    const atX = x - dy * shift;
    const atY = y + dx * shift;
    const across = stepAt(tones, atX, atY, -dy * reach, dx * reach);
    if (across <= best) continue;
    const along = stepAt(tones, atX, atY, dx * reach, dy * reach);
    best = Math.max(best, across - 2 * along);
    if (best >= plainStep) break;
  }
  return best;
};

const runningTotals = (values: number[]) => {
  let total = 0;
  return [0, ...values.map((value) => (total += value * stride))];
};

/** The picture's own sides, for a page that runs out of it. */
export const frameBorders = ({ width, height }: Size): Border[] =>
  [
    { x: -0.5, y: -0.5, dx: 1, dy: 0 },
    { x: width - 0.5, y: -0.5, dx: 0, dy: 1 },
    { x: width - 0.5, y: height - 0.5, dx: -1, dy: 0 },
    { x: -0.5, y: height - 0.5, dx: 0, dy: -1 },
  ].map((line) => ({ ...line, isFrame: true, start: 0, seen: [], paper: [] }));

/** Reads the picture along a line, for each of its two directions. */
export const bordersAlong = (tones: Tones, line: Line): Border[] => {
  const { width, height, samples } = tones;
  const span = Math.hypot(width, height);
  const spots = [];
  for (let along = -span; along < span; along += stride) {
    const x = line.x + line.dx * along;
    const y = line.y + line.dy * along;
    if (x < 0 || y < 0 || x > width - 1 || y > height - 1) continue;
    const lightness = (side: number) =>
      samples[indexAt(tones, x - line.dy * side, y + line.dx * side)] ?? 0;
    const step = edgeAt(tones, x, y, line);
    spots.push({
      along,
      strength:
        step < faintestStep ? 0 : Math.sqrt(Math.min(1, step / plainStep)),
      rightIsLighterBy: lightness(5) - lightness(-5),
    });
  }

  return [spots, [...spots].reverse()].map((run, at) => {
    const sign = at === 0 ? 1 : -1;
    return {
      x: line.x,
      y: line.y,
      dx: line.dx * sign,
      dy: line.dy * sign,
      isFrame: false,
      start: (run[0]?.along ?? 0) * sign - stride / 2,
      seen: runningTotals(run.map(({ strength }) => Math.sign(strength))),
      paper: runningTotals(
        run.map(
          ({ strength, rightIsLighterBy }) =>
            strength *
            Math.min(
              1,
              Math.max(darkWorth, 1 + (rightIsLighterBy * sign) / darkStep),
            ),
        ),
      ),
    };
  });
};
