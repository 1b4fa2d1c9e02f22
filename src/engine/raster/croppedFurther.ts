import type { Picture } from '../model/sourceItem';
import type { Rect, Size } from '../picture';
import { editedSize } from './editedSize';
import { isWholeRect, rectWithin, unrotatedRect, wholeRect } from './rects';

/** The picture with a part of it, as it looks when edited, joined to its crop. */
export const croppedFurther = <Item extends Picture & Size>(
  picture: Item,
  part: Rect,
): Item => {
  if (isWholeRect(part)) return picture;
  const crop = rectWithin(
    picture.crop ?? wholeRect,
    unrotatedRect(part, picture.rotation),
  );
  const cropped = { ...picture, crop };
  return { ...cropped, ...editedSize(picture.facts, cropped) };
};
