import { boundSize, longestSide, scaleSize } from '../picture';
import type { Size } from '../picture';
import { fitQuality } from './fitQuality';
import type { Target } from './fitQuality';
import { finishBySize, fitSide } from './fitSide';
import { qualities } from './qualities';
import type { Pass } from './seek';

const stepFactor = 0.85;
// Bytes against the side, on log scales; 2 is in step with the pixel count.
const steepestSlope = 2.2;
// From here up, raising the quality costs less than another resize.
const closeEnough = 0.85;

const stepSize = (size: Size, step: number): Size =>
  scaleSize(size, stepFactor ** step);

/**
 * The first step that could fit. Sharpening only adds bytes, and bytes fall hardly
 * faster than pixels, so cheap unsharpened passes rule out the steps before it.
 */
const firstHopefulStep = async (
  { encode, window }: Target,
  size: Size,
  steps: number,
): Promise<number> => {
  let step = 0;
  while (step < steps) {
    const plain = await encode(
      stepSize(size, step),
      qualities.search.min,
      false,
    );
    const excess = plain.bytes.length / window.max;
    if (excess <= 1) break;
    const needed = Math.log(excess) / -Math.log(stepFactor ** steepestSlope);
    step += Math.ceil(needed);
  }
  return Math.min(step, steps);
};

/** Spends quality first, then shrinks by 0.85 at most `steps` times. */
export const fitBySteps = async (
  target: Target,
  size: Size,
  steps: number,
): Promise<Pass> => {
  const { encode, window, hasQuality } = target;
  const isOver = ({ bytes }: Pass): boolean => bytes.length > window.max;
  let best = await encode(size, qualities.auto);
  const first =
    hasQuality && isOver(best)
      ? await firstHopefulStep(target, size, steps)
      : 0;
  if (first === 0) best = await fitQuality(target, best);
  for (let step = Math.max(1, first); step <= steps && isOver(best); step++) {
    const floor = await encode(stepSize(size, step), qualities.search.min);
    const pass = await fitQuality(target, floor);
    if (pass.bytes.length < best.bytes.length) best = pass;
  }
  return best;
};

/** Finds the dimensions that meet the target at a good quality, then tunes it. */
export const fitByAuto = async (
  target: Target,
  { guess, largest, picture }: Record<'guess' | 'largest' | 'picture', Size>,
): Promise<Pass> => {
  const { encode, window, hasQuality, autoQuality = qualities.auto } = target;
  const max = longestSide(largest);
  const start = boundSize(picture, Math.min(max, longestSide(guess)));
  const sized = await fitSide(
    target,
    picture,
    await encode(start, autoQuality),
    max,
    hasQuality ? window.max * closeEnough : window.min,
  );
  const pass = await fitQuality(target, sized);
  const jumped =
    hasQuality &&
    pass.bytes.length < window.min &&
    pass.quality < qualities.search.max;
  return jumped ? finishBySize(target, picture, pass) : pass;
};
