import { exactSize, type ChosenSettings } from '../model/settings';
import type { PictureEdit } from '../model/edit';
import type { SourceImage } from '../model/sourceItem';
import type { Corners, Rect, Rotation, Size } from '../picture';
import { editedSize } from './editedSize';
import { frameCorners } from '../scan';
import { reshapeCrop } from './adjustCrop';
import { partOf, ratioOn, rotateRect, wholePicture } from './rects';

/** What a job's settings ask of a crop. */
export interface CropRules {
  /** The shape that the crop must have. */
  shape: Size | null;
  /** The white ground that a crop of any shape is fitted on. */
  ground: Size | null;
  subject: ChosenSettings['subject'];
}

export const cropRulesOf = (settings: ChosenSettings): CropRules => {
  const size = settings.lockRatio ? null : exactSize(settings);
  return {
    shape: settings.fit === 'crop' ? size : null,
    ground: settings.fit === 'pad' ? size : null,
    subject: size ? settings.subject : 'any',
  };
};

export const nextRotation = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

export const turnSize = ({ width, height }: Size, rotation: Rotation): Size =>
  rotation % 180 === 0 ? { width, height } : { width: height, height: width };

export const withEdit = (
  item: SourceImage,
  edit: PictureEdit,
): SourceImage => ({
  ...item,
  edit,
  ...editedSize(item.facts, edit),
});

/** The size of the picture that the crop is taken from, as it is turned on screen. */
export const uncroppedSize = (item: SourceImage): Size =>
  editedSize(item.facts, { ...item.edit, crop: null });

/** Takes a crop as it stands on the turned picture. */
export const withCrop = (
  edit: PictureEdit,
  turned: Rect,
  { subject }: CropRules,
): PictureEdit => {
  const isWhole = Math.min(turned.width, turned.height) > 0.9999;
  // A signature without a crop would be framed around its ink again.
  if (isWhole && subject !== 'signature') return { ...edit, crop: null };
  return { ...edit, crop: rotateRect(turned, (360 - edit.rotation) % 360) };
};

/** The picture turns with its crop, or under a frame whose shape is fixed. */
export const withRotation = (
  item: SourceImage,
  rotation: Rotation,
  rules: CropRules,
): PictureEdit => {
  const edit = { ...item.edit, rotation };
  if (!edit.crop || !rules.shape) return edit;
  const ratio = ratioOn(uncroppedSize({ ...item, edit }), rules.shape);
  return withCrop(
    edit,
    reshapeCrop(rotateRect(edit.crop, rotation), ratio),
    rules,
  );
};

/** A crop outlasts a correction of the corners, but not their coming or going. */
export const withCorners = (
  edit: PictureEdit,
  placed: Corners,
): PictureEdit => {
  const isWhole = placed.every(
    ({ x, y }, at) => x === frameCorners[at]?.x && y === frameCorners[at].y,
  );
  const keepsCrop = isWhole === (edit.corners === null);
  return {
    ...edit,
    corners: isWhole ? null : placed,
    crop: keepsCrop ? edit.crop : null,
  };
};

/** The crop on the turned picture, given the part of the edited one that is shown. */
export const startingCrop = (
  { crop, rotation }: PictureEdit,
  shown: Rect,
): Rect => partOf(rotateRect(crop ?? wholePicture, rotation), shown);
