'worklet';

import { quantile } from './levels';

/** A picture is dimmed to this share before its light is taken off, or the grain's light half would clip. */
export const headroom = 0.9;
/** In standard deviations. */
const grainReach = 1.6;
/** Even a clean scan has this much of it, in levels. */
const leastGrain = 4;

/**
 * From pixels of a sheet, the standard deviation of its grain, and the level
 * that is to become white. Ink disturbs the dark half, so the light one is read.
 */
export const paperGrain = (
  levels: Uint8Array,
): { grain: number; white: number } => {
  const middle = quantile(levels, 0.6);
  const grain = quantile(levels, 0.88) - middle;
  return {
    grain,
    white: Math.max(1, middle - grainReach * grain - leastGrain),
  };
};
