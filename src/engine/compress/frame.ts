import type { JobSettings } from '../model/settings';
import { boundSize, scaleSize } from '../picture';
import type { Rect, Size } from '../picture';

export interface Frame {
  size: Size;
  /** Cut the picture to the frame's shape rather than stretch it. */
  crop: boolean;
}

/** The dimensions that the settings ask for, before any target has its say. */
export const frameFor = (picture: Size, settings: JobSettings): Frame => {
  const { resize, longestPx, width, height, lockRatio, fit } = settings;
  if (resize === 'longest' && longestPx) {
    return { size: boundSize(picture, longestPx), crop: false };
  }
  if (resize !== 'exact' || !width || !height) {
    return { size: scaleSize(picture, 1), crop: false };
  }
  if (!lockRatio) return { size: { width, height }, crop: fit === 'crop' };
  const inside = Math.min(width / picture.width, height / picture.height);
  return { size: scaleSize(picture, inside), crop: false };
};

/** The largest centred part of the picture that has this shape. */
export const centreCrop = (picture: Size, shape: Size): Rect => {
  const size = scaleSize(
    shape,
    Math.min(picture.width / shape.width, picture.height / shape.height),
  );
  return {
    x: Math.floor((picture.width - size.width) / 2),
    y: Math.floor((picture.height - size.height) / 2),
    ...size,
  };
};
