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
    picture.crop ?? wholePicture,
    rotateRect(part, (360 - picture.rotation) % 360),
  );
  const cropped = { ...picture, crop };
  return { ...cropped, ...editedSize(picture.facts, cropped) };
};
