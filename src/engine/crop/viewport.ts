'worklet';

import type { Rect, Size } from '../picture';
import {
  blendRects,
  enclose,
  growToRatio,
  partOf,
  placePicture,
  ratioOn,
} from './rects';

export interface Scene {
  picture: Size;
  /** The shape of the white ground around the crop, if it has one. */
  ground: Size | null;
  /** The part of the screen that the frame may fill. */
  box: Rect;
}

/** On screen. */
export interface Placement {
  picture: Rect;
  crop: Rect;
  /** The crop with its white ground. */
  frame: Rect;
}

const frameAround = (crop: Rect, { picture, ground }: Scene): Rect =>
  ground ? growToRatio(crop, ratioOn(picture, ground)) : crop;

/**
 * The part of the picture that fills the box. At rest that is the frame. While
 * a handle is held it stays the earlier view, and widens only if it must;
 * `share` runs from 1 to 0 once it is let go.
 */
export const viewOf = (
  scene: Scene,
  crop: Rect,
  held: { view: Rect; share: number },
): Rect => {
  const ratio = ratioOn(scene.picture, scene.box);
  const atRest = growToRatio(frameAround(crop, scene), ratio);
  const whileHeld = growToRatio(enclose(held.view, crop), ratio);
  return blendRects(atRest, whileHeld, held.share);
};

export const placementOf = (
  scene: Scene,
  crop: Rect,
  view: Rect,
): Placement => {
  const picture = placePicture(view, scene.box);
  return {
    picture,
    crop: partOf(picture, crop),
    frame: partOf(picture, frameAround(crop, scene)),
  };
};
