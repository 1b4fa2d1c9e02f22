'worklet';

import type { OpenCv, Picture } from '../openCv';
import { paperLight } from './paperLight';
import { colourPlanes } from './planes';

/** Grain and show-through lie above this share of the paper's light. */
const whitePoint = 0.9;
/** Glare lifts black ink to about this. */
const blackPoint = 0.1;

export const whitePaper = <Image>(
  cv: OpenCv<Image>,
  picture: Picture<Image>,
): Picture<Image> => {
  const image = cv.merge(colourPlanes(cv, picture));
  const light = paperLight(cv, image, picture);
  if (light !== null) {
    cv.divide(image, cv.enlarge(light, picture));
    const gain = 1 / (whitePoint - blackPoint);
    cv.blend(image, gain, image, 0, -255 * blackPoint * gain);
  }
  return { ...picture, image, mayBeTransparent: false };
};
