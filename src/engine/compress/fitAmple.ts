import { boundSize, longestSide, sameSize } from '../picture';
import type { Size } from '../picture';
import { clamp } from '../units';
import { bytesPerSideSlope } from './autoSize';
import type { Target } from './fitQuality';
import { finishBySize } from './fitSide';
import { qualities } from './qualities';
import { seek } from './seek';
import type { Pass } from './seek';

const screenSide = 1920;
// Quality 75 weighs as much as a side that is longer by this.
const sideForGoodQuality = 1.3;
// A decoder's own reductions cost nothing, so one this near is taken as it comes.
const nearSides = { shorter: 0.8, longer: 1.25 };

// Above quality 50, bytes go about as a power of JPEG's quantiser step.
const slope = 0.7;
const toAxis = (quality: number): number => -Math.log(100 - quality);
const fromAxis = (position: number): number => 100 - Math.exp(-position);

/**
 * Past a screen's worth of pixels, quality shows more than further pixels do, and
 * is quicker to reach. So an ample budget is split between the two. Null for one
 * that is not ample.
 */
export const ampleSide = (picture: Size, affordable: number): number | null => {
  const whole = longestSide(picture);
  if (affordable >= whole * sideForGoodQuality) return whole;
  const side = Math.sqrt(screenSide * affordable);
  return side > screenSide * 1.05 && side < whole ? side : null;
};

export const ampleSideToDecode = (picture: Size, side: number): number =>
  side < longestSide(picture)
    ? Math.max(screenSide, side * nearSides.shorter)
    : side;

/** Keeps one size and searches the quality alone. Null if that size was a wrong guess. */
export const fitAmple = async (
  target: Target,
  decoded: Size,
  { side, affordable }: Record<'side' | 'affordable', number>,
): Promise<Pass | null> => {
  const { encode, window } = target;
  const isNear =
    longestSide(decoded) <= Math.min(side * nearSides.longer, affordable);
  const size = isNear ? decoded : boundSize(decoded, side);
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
  if (pass.bytes.length > window.max) return null;
  if (pass.bytes.length >= window.min) return pass;
  if (pass.quality < range.max) return finishBySize(target, size, pass);
  return sameSize(size, decoded) ? pass : null;
};
