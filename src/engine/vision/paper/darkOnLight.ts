'worklet';

import type { OpenCv, Picture } from '../openCv';
import { quantile } from './levels';
import {
  colourPlanes,
  darkestPlane,
  levelsOf,
  oddShare,
  within,
} from './planes';

const sampleSide = 300;
/** Wider than a stroke, and narrower than a slip of paper on a dark desk. */
const strokeShare = 0.06;
const [darkGround, lightInk] = [90, 200];
/** Specks aside, the share of a picture that the least writing covers. */
const leastInk = 0.001;

/** Writing as dark strokes on a light ground, in three planes, whichever way round it came. */
export const darkOnLight = <Image>(
  cv: OpenCv<Image>,
  picture: Picture<Image>,
): Image => {
  const alpha = picture.mayBeTransparent
    ? cv.split(picture.image)[3]
    : undefined;
  const colour = cv.merge(colourPlanes(cv, picture));
  const small = within(picture, sampleSide);
  const sample = darkestPlane(cv, cv.interpolate(colour, small));
  if (alpha && quantile(levelsOf(cv, sample), leastInk) > lightInk) {
    // White ink shows only in how opaque it is, unless all around it is opaque too.
    const isClear =
      quantile(levelsOf(cv, cv.interpolate(alpha, small)), 0.5) < 128;
    cv.invert(alpha);
    return isClear ? cv.merge([alpha, alpha, alpha]) : colour;
  }
  const lightest = quantile(levelsOf(cv, sample), 1 - leastInk);
  const ground = levelsOf(cv, cv.erode(sample, oddShare(small, strokeShare)));
  const middle = quantile(levelsOf(cv, sample), 0.5);
  if (quantile(ground, 1) < darkGround && lightest > middle + darkGround)
    cv.invert(colour);
  return colour;
};
