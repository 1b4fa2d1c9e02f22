import { boundSize } from '../picture';
import type { Size } from '../picture';
import { affordableSide } from './autoSize';
import { ampleSide, ampleSideToDecode } from './fitAmple';
import type { CompressRequest } from './plan';

// A small result is seen enlarged, so it is filtered down from more pixels than it
// needs. For a larger one, a decoder's own reduction is as sharp and spares a resize.
const smallSide = 1200;
const headroom = { small: 1.1, large: 0.9 };

/** Auto seldom needs all of a photo's pixels, and fewer decode faster. */
export const likelyNeeded = (
  { item, plan, limit }: CompressRequest,
  size: Size,
): Size => {
  const guessable =
    limit &&
    plan.sizing === 'auto' &&
    plan.format !== 'png' &&
    plan.kind !== 'graphic' &&
    item.pictureBytes >= limit.min;
  if (!guessable) return size;
  const affordable = affordableSide(item.probe, plan.format, limit);
  const ample = plan.kind === 'photo' && ampleSide(size, affordable);
  return boundSize(
    size,
    ample
      ? ampleSideToDecode(size, ample)
      : affordable * headroom[affordable < smallSide ? 'small' : 'large'],
  );
};
