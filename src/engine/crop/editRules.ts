import { exactSize, type ChosenSettings } from '../model/settings';
import { noEdit, type PictureEdit } from '../model/edit';
import type { SourceImage } from '../model/sourceItem';
import type { Corners, Rect, Rotation, Size } from '../picture';
import { editedSize } from './editedSize';
import { frameCorners } from '../scan';
import { reshapeCrop } from './adjustCrop';
import { carryCrop } from './carryCrop';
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

const isWhole = ({ width, height }: Rect): boolean =>
  Math.min(width, height) > 0.9999;

// Turning them on screen and back leaves rounding errors.
const sameCorners = (a: Corners, b: Corners): boolean =>
  a.every(
    ({ x, y }, at) =>
      Math.hypot(x - (b[at]?.x ?? 0), y - (b[at]?.y ?? 0)) < 1e-9,
  );

/** Takes a crop as it stands on the turned picture. */
export const withCrop = (
  edit: PictureEdit,
  turned: Rect,
  { shape, subject }: CropRules,
): PictureEdit => {
  // Without a crop, it would be framed around its ink or its head again.
  const isFramed = subject === 'signature' || shape !== null;
  if (isWhole(turned) && !isFramed) return { ...edit, crop: null };
  return { ...edit, crop: rotateRect(turned, (360 - edit.rotation) % 360) };
};

/** Takes the covers as they stand on the turned source. */
export const withCovers = (edit: PictureEdit, turned: Rect[]): PictureEdit => {
  const isUnchanged =
    JSON.stringify(turned) ===
    JSON.stringify(
      edit.covers.map((cover) => rotateRect(cover, edit.rotation)),
    );
  const back = (360 - edit.rotation) % 360;
  return isUnchanged
    ? edit
    : { ...edit, covers: turned.map((cover) => rotateRect(cover, back)) };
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

/** What the crop cut off stays out. Null where that is all of the new page. */
export const withCorners = (
  edit: PictureEdit,
  placed: Corners,
): PictureEdit | null => {
  const corners = sameCorners(placed, frameCorners) ? null : placed;
  if (sameCorners(placed, edit.corners ?? frameCorners)) return edit;
  if (!edit.crop) return { ...edit, corners };
  const crop = carryCrop(edit.crop, edit.corners, corners);
  return crop && { ...edit, corners, crop: isWhole(crop) ? null : crop };
};

/** What Reset returns to: a photo as it was picked, and a page as it was kept. */
export const startingEdit = ({
  kind,
  edit,
  asKept,
}: SourceImage): PictureEdit =>
  asKept ?? { ...noEdit, corners: kind === 'scan' ? edit.corners : null };

/** The crop on the turned picture, given the part of the edited one that is shown. */
export const startingCrop = (
  { crop, rotation }: PictureEdit,
  shown: Rect,
): Rect => partOf(rotateRect(crop ?? wholePicture, rotation), shown);
