import { longestSide } from '../picture';
import type { Size } from '../picture';
import { clamp } from '../units';
import { bytesPerSideSlope } from './autoSize';
import type { Target } from './fitQuality';
import { finishBySize } from './fitSide';
import { qualities } from './qualities';
import { seek } from './seek';
import type { Pass } from './seek';

// Above quality 50, bytes go about as a power of JPEG's quantiser step.
const slope = 0.7;
const toAxis = (quality: number): number => -Math.log(100 - quality);
const fromAxis = (position: number): number => 100 - Math.exp(-position);

/** Keeps one size and searches the quality alone, from Auto's up. The pass may miss the window. */
export const fitAtSize = async (
  target: Target,
  size: Size,
  affordable: number,
): Promise<Pass> => {
  const { encode, window } = target;
  const range = { min: qualities.auto, max: qualities.search.max };
  const spare = bytesPerSideSlope * Math.log(affordable / longestSide(size));
  const guess = fromAxis(toAxis(range.min) + spare / slope);
  const value = clamp(Math.round(guess), range.min, range.max);
  const encodeAt = (quality: number): Promise<Pass> => encode(size, quality);

  const pass = await seek(
    { ...range, toAxis, fromAxis, slope, encodeAt },
    { value, pass: await encodeAt(value) },
    window,
  );
  const jumped = pass.bytes.length < window.min && pass.quality < range.max;
  return jumped ? finishBySize(target, size, pass) : pass;
};
