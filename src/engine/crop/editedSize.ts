import type { PictureEdit } from '../model/edit';
import type { Size } from '../picture';
import { straightenedSize } from '../scan';

/** The size of an upright picture once it is straightened, cropped and rotated. */
export const editedSize = (
  upright: Size,
  { corners, crop, rotation }: PictureEdit,
): Size => {
  const whole = corners ? straightenedSize(upright, corners, 0) : upright;
  const side = (name: keyof Size): number =>
    Math.max(1, Math.round(whole[name] * (crop?.[name] ?? 1)));
  return rotation % 180 === 0
    ? { width: side('width'), height: side('height') }
    : { width: side('height'), height: side('width') };
};
