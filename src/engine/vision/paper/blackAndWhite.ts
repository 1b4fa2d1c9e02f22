'worklet';

import type { OpenCv, Picture } from '../openCv';
import { halftone } from './halftone';
import { inkBar } from './inkBar';
import { lightToRemove } from './lightToRemove';
import { colourPlanes, greyOf } from './planes';
import { maskOf } from './regions';
import { surveyPage } from './survey';

/** Print turns black and paper white; photos become dots, so that they keep their tones. */
export const blackAndWhite = <Image>(
  cv: OpenCv<Image>,
  picture: Picture<Image>,
): Picture<Image> => {
  const planes = colourPlanes(cv, picture);
  const colour = cv.merge(planes);
  const page = surveyPage(cv, colour, picture);
  const image = greyOf(cv, planes);
  const flat = { ...picture, mayBeTransparent: false };
  if (!page) return { ...flat, image: halftone(cv, image, picture) };

  const light = greyOf(cv, cv.split(lightToRemove(cv, colour, page)));
  cv.divide(image, cv.interpolate(light, picture));
  const dots = page.photos.length > 0 && halftone(cv, image, picture);
  cv.threshold(image, inkBar(cv, image, picture, page));
  if (dots) {
    const photos = cv.fromSamples(maskOf(page.photos, page.grid), page.grid);
    cv.overlay(image, dots, cv.interpolate(photos, picture));
  }
  return { ...flat, image };
};
