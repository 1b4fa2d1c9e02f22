'worklet';

import type { OpenCv, Picture } from '../openCv';
import { lightToRemove } from './lightToRemove';
import { colourPlanes } from './planes';
import { surveyPage } from './survey';

export const whitePaper = <Image>(
  cv: OpenCv<Image>,
  picture: Picture<Image>,
): Picture<Image> => {
  const image = cv.merge(colourPlanes(cv, picture));
  const page = surveyPage(cv, image, picture);
  if (page) {
    cv.divide(image, cv.interpolate(lightToRemove(cv, image, page), picture));
    const depths = cv.fromSamples(page.depths, page.grid);
    // Inverted, white is zero, so dividing stretches the ink and leaves the paper.
    cv.invert(image);
    cv.divide(
      image,
      cv.interpolate(cv.merge([depths, depths, depths]), picture),
    );
    cv.invert(image);
  }
  return { ...picture, image, mayBeTransparent: false };
};
