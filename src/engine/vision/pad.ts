'worklet';

import type { Size } from '../picture';
import { flatten } from './flatten';
import type { OpenCv, Picture } from './openCv';

export const pad = <Image>(
  cv: OpenCv<Image>,
  picture: Picture<Image>,
  size: Size,
): Picture<Image> => {
  const across = size.width - picture.width;
  const down = size.height - picture.height;
  const [left, top] = [Math.floor(across / 2), Math.floor(down / 2)];
  const flat = picture.mayBeTransparent ? flatten(cv, picture) : picture;
  const borders = { left, top, right: across - left, bottom: down - top };
  return { ...flat, ...size, image: cv.border(flat.image, borders) };
};
