'worklet';

import type { OpenCv, Picture } from './openCv';

const amount = 0.4;
const side = 3;

export interface SharpenTools<Image> extends Pick<OpenCv<Image>, 'blend'> {
  blur(image: Image, side: 3): Image;
}

const unsharp = <Image>(
  cv: SharpenTools<Image>,
  image: Image,
  blurred: Image,
) => cv.blend(image, 1 + amount, blurred, -amount, 0);

export const sharpenOpaque = <Image>(
  cv: SharpenTools<Image>,
  image: Image,
): void => unsharp(cv, image, cv.blur(image, side));

export const sharpen = <Image>(
  cv: OpenCv<Image>,
  picture: Picture<Image>,
): Picture<Image> => {
  const { image } = picture;
  const planes = picture.mayBeTransparent ? cv.split(image) : [];
  const alpha = planes[3];
  if (alpha === undefined) {
    sharpenOpaque(cv, image);
    return picture;
  }

  // Weighed by alpha, so that colour hidden in clear pixels draws no fringe.
  const coverage = cv.blur(alpha, side);
  for (const colour of planes.slice(0, 3)) {
    const visible = cv.merge([colour]);
    cv.multiply(visible, alpha);
    const blurred = cv.blur(visible, side);
    cv.divide(blurred, coverage);
    unsharp(cv, colour, blurred);
  }
  cv.merge(planes, image);
  return picture;
};
