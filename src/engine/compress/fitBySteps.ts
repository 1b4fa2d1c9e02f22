import { longestSide, scaleSize } from '../picture';
import type { Size } from '../picture';
import { fitQuality } from './fitQuality';
import type { Target } from './fitQuality';
import { qualities } from './qualities';
import type { Pass } from './seek';
import { shrinking } from './sizing';

// Bytes against the side, on log scales; 2 is in step with the pixel count.
const steepestSlope = 2.2;
// The lowest quality seldom affords a side more than this many times Auto's.
const sideAtLowestQuality = 2.2;

const stepSize = (size: Size, step: number): Size =>
  scaleSize(size, shrinking.factor ** step);

/**
 * The first step from `start` on that could fit. Sharpening only adds bytes, and bytes
 * fall hardly faster than pixels, so cheap unsharpened passes rule out those before it.
 */
const firstHopefulStep = async (
  { encode, window }: Target,
  size: Size,
  steps: number,
  start = 0,
): Promise<number> => {
  let step = start;
  while (step < steps) {
    const plain = await encode(
      stepSize(size, step),
      qualities.search.min,
      false,
    );
    const excess = plain.bytes.length / window.max;
    if (excess <= 1) break;
    const needed =
      Math.log(excess) / -Math.log(shrinking.factor ** steepestSlope);
    step += Math.ceil(needed);
  }
  return Math.min(step, steps);
};

/** Spares the passes at full size, where a smaller one proves them hopeless. Else 0. */
const stepsRuledOut = async (
  target: Target,
  size: Size,
  steps: number,
  affordable: number,
): Promise<number> => {
  const scale = (affordable * sideAtLowestQuality) / longestSide(size);
  const guess = Math.floor(Math.log(scale) / Math.log(shrinking.factor));
  const start = Math.min(guess, steps - 1);
  if (!target.hasQuality || start < 0) return 0;
  const first = await firstHopefulStep(target, size, steps, start);
  return first > start ? first : 0;
};

/**
 * Spends quality first, then shrinks at most `steps` times. The side that
 * Auto could afford only saves passes; it never changes the result.
 */
export const fitBySteps = async (
  target: Target,
  size: Size,
  steps: number,
  affordable = Infinity,
): Promise<Pass> => {
  const { encode, window, hasQuality } = target;
  const isOver = ({ bytes }: Pass): boolean => bytes.length > window.max;
  const fitAt = async (step: number): Promise<Pass> =>
    fitQuality(
      target,
      await encode(stepSize(size, step), qualities.search.min),
    );

  let step = await stepsRuledOut(target, size, steps, affordable);
  const whole = step === 0 ? await encode(size, qualities.auto) : null;
  if (whole && hasQuality && isOver(whole)) {
    step = await firstHopefulStep(target, size, steps);
  }
  let best = await (whole && step === 0
    ? fitQuality(target, whole)
    : fitAt(step));
  while (++step <= steps && isOver(best)) {
    const pass = await fitAt(step);
    if (pass.bytes.length < best.bytes.length) best = pass;
  }
  return best;
};
