'worklet';

import type { Size } from '../../picture';
import type { OpenCv, Picture } from '../openCv';
import { darkOnLight } from './darkOnLight';
import { dimmestPaper, pureBlack, quantile } from './levels';
import { headroom, paperGrain } from './paperGrain';
import { darkestPlane, levelsOf, oddShare, within } from './planes';

const lightSide = 240;
const sampleSide = 300;
/** Wider than a marker's stroke, in a picture that is cut to its signature. */
const strokeShare = 0.15;
/** Ruled lines, creases and show-through are fainter than this share of the ink. */
const faintShare = 0.15;
const faintestStroke = 6;
/** The strokes' pixels at this rank, from the faintest, become this dark. */
const strokeRank = 0.7;
const strokeDarkness = 200;

/** How far below the paper each pixel is, in each colour. */
const darknessOf = <Image>(
  cv: OpenCv<Image>,
  picture: Picture<Image>,
): Image => {
  const image = darkOnLight(cv, picture);
  const small = within(picture, lightSide);
  const light = cv.close(cv.shrink(image, small), oddShare(small, strokeShare));
  // Levels stop at zero, so taking one off and adding it again is a maximum.
  for (const sign of [-1, 1]) cv.blend(light, 1, light, 0, sign * dimmestPaper);
  cv.blend(image, headroom, image, 0, 0);
  cv.divide(image, cv.interpolate(cv.blur(light, 3), picture));
  const sample = cv.interpolate(image, within(picture, sampleSide));
  const levels = levelsOf(cv, darkestPlane(cv, sample));
  const { white, grain } = paperGrain(levels);
  const ink = quantile(
    levels.filter((level) => level > pureBlack),
    0.005,
  );
  const clean = Math.max(
    1,
    white - Math.max(grain, faintShare * (white - ink)),
  );
  cv.blend(image, -255 / clean, image, 0, 255);
  return image;
};

/** Thin strokes average away in a reduction, so their level is set after it. */
export const signature = <Image>(
  cv: OpenCv<Image>,
  picture: Picture<Image>,
  size: Size,
): Picture<Image> => {
  const resize = size.width < picture.width ? cv.shrink : cv.interpolate;
  const image = resize(darknessOf(cv, picture), size);
  cv.invert(image);
  const strokes = levelsOf(
    cv,
    darkestPlane(cv, cv.interpolate(image, within(size, sampleSide))),
  ).filter((level) => level > pureBlack && level < 255 - faintestStroke);
  const depth = 255 - quantile(strokes, 1 - strokeRank);
  const gain = depth > 0 ? Math.max(1, strokeDarkness / depth) : 1;
  cv.blend(image, gain, image, 0, 255 * (1 - gain));
  return { ...size, image, mayBeTransparent: false };
};
