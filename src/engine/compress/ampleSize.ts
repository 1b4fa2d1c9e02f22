import { boundSize, longestSide } from '../picture';
import type { Size } from '../picture';

const screenSide = 1920;
// Quality 75 weighs as much as a side that is longer by this.
const sideForGoodQuality = 1.3;
// A decoder's own reductions cost nothing, so one this near is taken as it comes.
const nearSides = { shorter: 0.8, longer: 1.25 };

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

/** The decoded size itself, where that is near enough. */
export const ampleSize = (decoded: Size, side: number): Size =>
  longestSide(decoded) <= side * nearSides.longer
    ? decoded
    : boundSize(decoded, side);
