import { partOf, rotateRect, wholePicture } from '../crop/rects';
import type { Picture } from '../model/sourceItem';
import { sameSize } from '../picture';
import type { Rect, Size } from '../picture';
import { editedSize } from '../crop/editedSize';

/** The picture with a part of it, as it looks when edited, joined to its crop. */
export const croppedFurther = <Item extends Picture & Size>(
  picture: Item,
  part: Rect,
): Item => {
  if (sameSize(part, wholePicture)) return picture;
  const crop = partOf(
    picture.edit.crop ?? wholePicture,
    rotateRect(part, (360 - picture.edit.rotation) % 360),
  );
  const edit = { ...picture.edit, crop };
  return { ...picture, edit, ...editedSize(picture.facts, edit) };
};
