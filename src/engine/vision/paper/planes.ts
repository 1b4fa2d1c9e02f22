'worklet';

import type { Size } from '../../picture';
import { flatten } from '../flatten';
import type { OpenCv, Picture } from '../openCv';

/** Never enlarges. A worklet cannot call `boundSize`. */
export const within = ({ width, height }: Size, side: number): Size => {
  const scale = Math.min(1, side / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
};

/** An odd number of pixels, as a share of the picture's mean side. */
export const oddShare = ({ width, height }: Size, share: number): number =>
  1 + 2 * Math.max(1, Math.round((share * Math.sqrt(width * height)) / 2));

/** The picture over white, as three planes. */
export const colourPlanes = <Image>(
  cv: OpenCv<Image>,
  picture: Picture<Image>,
): [Image, Image, Image] => {
  const { image } = picture.mayBeTransparent ? flatten(cv, picture) : picture;
  const [first = image, green = first, last = first] = cv.split(image);
  return [first, green, last];
};

/** Red and blue weigh the same, since their order differs between devices. */
export const greyOf = <Image>(cv: OpenCv<Image>, planes: Image[]): Image => {
  const grey = cv.merge(planes.slice(0, 1));
  const [, green = grey, last = grey] = planes;
  cv.blend(grey, 0.5, last, 0.5, 0);
  cv.blend(grey, 0.5, green, 0.5, 0);
  return grey;
};

/** At each pixel its darkest colour, in which pale ink of any hue shows best. */
export const darkestPlane = <Image>(cv: OpenCv<Image>, image: Image): Image =>
  cv.split(image).reduce((darkest, plane) => {
    cv.darken(darkest, plane);
    return darkest;
  });

export const levelsOf = <Image>(cv: OpenCv<Image>, image: Image): Uint8Array =>
  cv.samples(image).slice();
