import { boundSize, longestSide } from '../picture';
import type { Size } from '../picture';
import { fitQuality } from './fitQuality';
import type { Target } from './fitQuality';
import { finishBySize, fitSide } from './fitSide';
import { qualities } from './qualities';
import type { Pass } from './seek';

// From here up, raising the quality costs less than another resize.
const closeEnough = 0.85;

/** Tunes the dimensions of a first pass, up to the side `max`, and then its quality. */
export const fitFrom = async (
  target: Target,
  picture: Size,
  first: Pass,
  max: number,
): Promise<Pass> => {
  const { window, hasQuality } = target;
  const enough = hasQuality ? window.max * closeEnough : window.min;
  const sized = await fitSide(target, picture, first, max, enough);
  const pass = await fitQuality(target, sized);
  const jumped =
    hasQuality &&
    pass.bytes.length < window.min &&
    pass.quality < qualities.search.max;
  return jumped ? finishBySize(target, picture, pass) : pass;
};

/** Finds the dimensions that meet the target at a good quality, then tunes it. */
export const fitByAuto = async (
  target: Target,
  { guess, largest, picture }: Record<'guess' | 'largest' | 'picture', Size>,
): Promise<Pass> => {
  const { encode, autoQuality = qualities.auto } = target;
  const max = longestSide(largest);
  const start = boundSize(picture, Math.min(max, longestSide(guess)));
  return fitFrom(target, picture, await encode(start, autoQuality), max);
};
