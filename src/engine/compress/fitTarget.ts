import { boundSize, longestSide, scaleSize } from '../picture';
import type { Size } from '../picture';
import { bytesPerSideSlope } from './autoSize';
import { qualities } from './qualities';
import { seek } from './seek';
import type { Encode, Pass } from './seek';
import type { ByteWindow } from './window';

export interface Target {
  window: ByteWindow;
  /** False for PNG, whose only dial is its dimensions. */
  hasQuality: boolean;
  encode: Encode;
}

const stepFactor = 0.85;
const smallestSide = 16;
// From here up, raising the quality costs less than another resize.
const closeEnough = 0.85;

const fitQuality = async (target: Target, first: Pass): Promise<Pass> =>
  target.hasQuality
    ? seek(
        {
          ...qualities.search,
          toAxis: (quality) => Math.log(quality / (100 - quality)),
          fromAxis: (position) => 100 / (1 + Math.exp(-position)),
          slope: 0.42,
          // Sharpening starts below this and adds bytes, so the curve jumps here.
          stop: qualities.enhanceBelow,
          encodeAt: (quality) => target.encode(first.size, quality),
        },
        { value: first.quality, pass: first },
        target.window,
      )
    : first;

/** Spends quality first, then shrinks by 0.85 at most `steps` times. */
export const fitBySteps = async (
  target: Target,
  size: Size,
  steps: number,
): Promise<Pass> => {
  const { encode, window } = target;
  let best = await fitQuality(target, await encode(size, qualities.auto));
  for (let step = 1; step <= steps && best.bytes.length > window.max; step++) {
    const smaller = scaleSize(size, stepFactor ** step);
    const first = await encode(smaller, qualities.search.min);
    const pass = await fitQuality(target, first);
    if (pass.bytes.length < best.bytes.length) best = pass;
  }
  return best;
};

/** Finds the dimensions that meet the target at a good quality, then tunes it. */
export const fitByAuto = async (
  target: Target,
  { guess, largest, picture }: Record<'guess' | 'largest' | 'picture', Size>,
): Promise<Pass> => {
  const { encode, window, hasQuality } = target;
  const encodeAt = (side: number): Promise<Pass> =>
    encode(boundSize(picture, side), qualities.auto);
  const max = longestSide(largest);
  const start = Math.min(max, longestSide(guess));
  const sized = await seek(
    {
      min: Math.min(smallestSide, start),
      max,
      toAxis: Math.log,
      fromAxis: Math.exp,
      slope: bytesPerSideSlope,
      encodeAt,
    },
    { value: start, pass: await encodeAt(start) },
    window,
    hasQuality ? window.max * closeEnough : window.min,
  );
  return fitQuality(target, sized);
};
