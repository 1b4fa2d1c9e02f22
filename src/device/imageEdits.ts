import { FlipType, type ImageManipulatorContext } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import {
  sameSize,
  type Orientation,
  type Rect,
  type Rotation,
  type Size,
} from '@/engine/picture';

const corrections: Record<Orientation, [Rotation, FlipType?]> = {
  1: [0],
  2: [0, FlipType.Horizontal],
  3: [180],
  4: [0, FlipType.Vertical],
  5: [90, FlipType.Horizontal],
  6: [90],
  7: [270, FlipType.Horizontal],
  8: [270],
};

export const turnUpright = (
  context: ImageManipulatorContext,
  orientation: Orientation,
): void => {
  const [rotation, flip] = corrections[orientation];
  if (rotation) context.rotate(rotation);
  if (flip) context.flip(flip);
};

/** Android truncates a fractional crop, and throws if it leaves the picture. */
export const cropTo = (
  context: ImageManipulatorContext,
  whole: Size,
  crop: Rect,
): Size => {
  const width = Math.min(whole.width, Math.max(1, Math.round(crop.width)));
  const height = Math.min(whole.height, Math.max(1, Math.round(crop.height)));
  const originX = Math.min(Math.round(crop.x), whole.width - width);
  const originY = Math.min(Math.round(crop.y), whole.height - height);
  context.crop({ originX, originY, width, height });
  return { width, height };
};

/** Android scales in one bilinear step, which skips pixels past a half. */
const nextSide = (from: number, to: number): number =>
  Platform.OS === 'android' ? Math.max(to, Math.ceil(from / 2)) : to;

export const scaleTo = (
  context: ImageManipulatorContext,
  from: Size,
  to: Size,
): void => {
  if (sameSize(from, to)) return;
  const step = {
    width: nextSide(from.width, to.width),
    height: nextSide(from.height, to.height),
  };
  context.resize(step);
  scaleTo(context, step, to);
};
