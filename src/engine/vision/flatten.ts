'worklet';

import type { OpenCv, Picture } from './openCv';

export const flatten = <Image>(
  cv: OpenCv<Image>,
  picture: Picture<Image>,
): Picture<Image> => {
  const planes = cv.split(picture.image);
  const alpha = planes[3];
  if (alpha !== undefined) {
    // Inverted, white is zero, so laying over white is a product with alpha.
    for (const colour of planes.slice(0, 3)) {
      cv.invert(colour);
      cv.multiply(colour, alpha);
      cv.invert(colour);
    }
    cv.blend(alpha, 0, alpha, 0, 255);
    cv.merge(planes, picture.image);
  }
  return { ...picture, mayBeTransparent: false };
};
