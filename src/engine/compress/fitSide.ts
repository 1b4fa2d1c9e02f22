import { boundSize, longestSide } from '../picture';
import type { Size } from '../picture';
import { bytesPerSideSlope } from './autoSize';
import { fitQuality } from './fitQuality';
import type { Target } from './fitQuality';
import { seek } from './seek';
import type { Pass } from './seek';
import { isWithin } from './window';

const smallestSide = 16;
const slightlySmaller = 0.99;

/** Tunes the longest side, up to `max`, at the quality of the first pass. */
export const fitSide = (
  { encode, window }: Target,
  picture: Size,
  first: Pass,
  max: number,
  enough?: number,
): Promise<Pass> =>
  seek(
    {
      min: Math.min(smallestSide, longestSide(first.size)),
      max,
      toAxis: Math.log,
      fromAxis: Math.exp,
      slope: bytesPerSideSlope,
      encodeAt: (side) => encode(boundSize(picture, side), first.quality),
    },
    { value: longestSide(first.size), pass: first },
    window,
    enough,
  );

/** Where one step of quality jumps over the window, the dimensions close the gap. */
export const finishBySize = async (
  target: Target,
  picture: Size,
  under: Pass,
): Promise<Pass> => {
  const { encode, window } = target;
  // Any resampling at all smooths the picture, so that jump is taken first.
  const side = Math.floor(longestSide(under.size) * slightlySmaller);
  const size = boundSize(picture, side);
  let pass = await fitQuality(target, await encode(size, under.quality + 1));
  if (!isWithin(pass.bytes.length, window)) {
    const over = await encode(size, pass.quality + 1);
    pass = await fitSide(target, picture, over, side);
  }
  return isWithin(pass.bytes.length, window) ? pass : under;
};
