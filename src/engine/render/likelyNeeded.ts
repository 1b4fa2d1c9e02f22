import { affordableSide } from '../compress/autoSize';
import { ampleSide, ampleSideToDecode } from '../compress/ampleSize';
import { boundSize, longestSide } from '../picture';
import type { Size } from '../picture';
import { leastSide } from '../raster/heldDecodes';
import type { Recipe } from '../recipe/recipe';

// A small result is seen enlarged, so it is filtered down from more pixels than it
// needs. For a larger one, a decoder's own reduction is as sharp and spares a resize.
const smallSide = 1200;
const headroom = { small: 1.1, large: 0.9 };
// A photo this much smaller looks as good, at the quality that it then gets.
const madeUpByQuality = 1.35;

/** Auto seldom needs all of a photo's pixels, and fewer decode faster. */
export const likelyNeeded = (
  { picture, kind, format, sizing, limit, paged }: Recipe,
  size: Size,
): Size => {
  const guessable =
    limit &&
    sizing === 'auto' &&
    kind.coder === 'codec' &&
    picture.pictureBytes >= limit.min;
  if (!guessable) return size;
  const affordable = affordableSide(picture.probe, format, limit);
  const ample = kind.splitsAmple && ampleSide(size, affordable);
  const side = ample
    ? ampleSideToDecode(size, ample)
    : affordable * headroom[affordable < smallSide ? 'small' : 'large'];
  const needsItAll = !kind.splitsAmple || paged || ample === longestSide(size);
  // The pick's decode then serves most photos.
  const enough = Math.max(leastSide, affordable / madeUpByQuality);
  return boundSize(size, needsItAll ? side : Math.min(side, enough));
};
