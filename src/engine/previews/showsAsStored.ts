import { isEdited } from '../model/edit';
import type { Picture } from '../model/sourceItem';

/**
 * Whether every image view shows the file as the engine reads it. Browsers
 * lack HEIC, and only some views turn a PNG or a WebP.
 */
export const showsAsStored = (picture: Picture): boolean => {
  const { format, orientation, animated } = picture.facts;
  if (isEdited(picture) || animated || format === 'heic') return false;
  return format === 'jpeg' || orientation === 1;
};
