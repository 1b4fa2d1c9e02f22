'worklet';

import type { OpenCv } from '../openCv';

/** White paper on a pale desk often differs from it in tint alone. */
const tintGain = 2;
const printWidth = 7;

/**
 * Three planes, of lightness and two tints, with print and grain wiped away so
 * that the edges of large shapes remain.
 */
export const paperTones = <Image>(cv: OpenCv<Image>, image: Image): Image => {
  const wiped = cv.median(cv.close(image, printWidth), 3);
  const [first = wiped, green = first, last = first] = cv.split(wiped);
  const mix = (a: Image, weight: number, b: Image, of: number, offset = 0) => {
    const mixed = cv.merge([a]);
    cv.blend(mixed, weight, b, of, offset);
    return mixed;
  };
  const magenta = mix(first, 0.5, last, 0.5);
  const planes = [
    mix(magenta, 0.5, green, 0.5),
    mix(first, tintGain / 2, last, -tintGain / 2, 128),
    mix(green, tintGain / 2, magenta, -tintGain / 2, 128),
  ];
  return cv.blur(cv.merge(planes), 3);
};
