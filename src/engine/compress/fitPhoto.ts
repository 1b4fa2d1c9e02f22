import { boundSize, longestSide, sameSize } from '../picture';
import type { Size } from '../picture';
import { ampleSide, ampleSize } from './ampleSize';
import { fitAtSize } from './fitAtSize';
import { fitByAuto, fitFrom } from './fitByAuto';
import type { Target } from './fitQuality';
import type { Pass } from './seek';

// Up to here, one encode of the pixels in hand is a better guide than the probe.
const nearEnough = 1.8;

/** A resize costs several encodes, so a photo is first tried at the size that it was decoded at. */
export const fitPhoto = async (
  target: Target,
  { picture, largest }: Record<'picture' | 'largest', Size>,
  affordable: number,
): Promise<Pass> => {
  const fromProbe = (): Promise<Pass> =>
    fitByAuto(target, {
      picture,
      largest,
      guess: boundSize(picture, affordable),
    });
  const side = ampleSide(picture, affordable);
  if (!side && longestSide(largest) > affordable * nearEnough)
    return fromProbe();

  const size = side ? ampleSize(largest, side) : largest;
  const pass = await fitAtSize(target, size, affordable);
  const { length } = pass.bytes;
  if (length > target.window.max)
    return fitFrom(target, picture, pass, longestSide(size));
  const isShort = length < target.window.min && !sameSize(size, largest);
  return isShort ? fromProbe() : pass;
};
