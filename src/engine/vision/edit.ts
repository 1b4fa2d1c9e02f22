'worklet';

import type { Corners, Rect, Size } from '../picture';
import { flatten } from './flatten';
import type { OpenCv, Picture } from './openCv';
import { pad } from './pad';
import { blackAndWhite } from './paper/blackAndWhite';
import { signature } from './paper/signature';
import { whitePaper } from './paper/whitePaper';
import { sharpen } from './sharpen';

/** Plain data, so that it can be sent to another thread. */
export type Edit =
  | { kind: 'flatten' | 'sharpen' | 'whitePaper' | 'blackAndWhite' }
  | { kind: 'cover'; boxes: Rect[]; lossless: boolean }
  | { kind: 'pad' | 'signature'; size: Size }
  | { kind: 'warp'; from: Corners; to: Corners; size: Size };

/** May draw over the picture that it is given. */
export const applyEdit = <Image>(
  cv: OpenCv<Image>,
  picture: Picture<Image>,
  edit: Edit,
): Picture<Image> => {
  switch (edit.kind) {
    case 'cover':
      for (const box of edit.boxes) cv.blacken(picture.image, box);
      return picture;
    case 'flatten':
      return flatten(cv, picture);
    case 'sharpen':
      return sharpen(cv, picture);
    case 'whitePaper':
      return whitePaper(cv, picture);
    case 'blackAndWhite':
      return blackAndWhite(cv, picture);
    case 'signature':
      return signature(cv, picture, edit.size);
    case 'pad':
      return pad(cv, picture, edit.size);
    case 'warp':
      return {
        ...picture,
        ...edit.size,
        image: cv.warp(picture.image, edit.from, edit.to, edit.size),
      };
  }
};
