import { growToRatio, ratioOn, wholePicture } from '../crop/rects';
import { exactSize } from '../model/settings';
import type { ChosenSettings } from '../model/settings';
import { boundSize, sameSize, scaleSize } from '../picture';
import type { Rect, Size } from '../picture';
import { rectInPixels } from '../raster/rectInPixels';
import { clamp } from '../units';

/** The dimensions that are asked for, and how a picture is to fill them. */
export interface Frame {
  /** An exact size, in pixels. */
  box: Size | null;
  /** Without a box: the most that the longest side may be. */
  longestSide: number | null;
  /** `inside` keeps the picture's shape, and `pad` adds white. */
  fit: 'inside' | 'crop' | 'pad' | 'stretch';
  subject: ChosenSettings['subject'];
}

/** Forms ask for a small upright or square photo, whoever typed its size. */
const suitsPortrait = ({ width, height }: Size): boolean =>
  width <= 700 && width <= height && height <= 1.5 * width;

export const frameOf = (settings: ChosenSettings): Frame => {
  const { resize, longestPx, lockRatio, subject } = settings;
  const box = exactSize(settings);
  const fit = box && !lockRatio ? settings.fit : 'inside';
  const isFormPhoto =
    box && fit === 'crop' && subject === 'any' && suitsPortrait(box);
  return {
    box,
    longestSide: resize === 'longest' ? longestPx : null,
    fit,
    subject: isFormPhoto ? 'portrait' : box ? subject : 'any',
  };
};

/** Rects are in fractions of the edited picture. */
export interface Framing {
  /** The dimensions that the frame asks for, before any limit has its say. */
  size: Size;
  /** What the output spans; white added around the picture lies outside 0 to 1. */
  region: Rect;
  /** The part of the picture that is drawn. */
  shown: Rect;
}

// Of the height that a crop takes off, the share that comes off the top.
const cutAbove = { any: 0.5, signature: 0.5, portrait: 0.04 };

const scaledToFit = (picture: Size, box: Size): Size =>
  scaleSize(
    picture,
    Math.min(box.width / picture.width, box.height / picture.height),
  );

/** Shrinks and moves a rect, in its own shape, until it lies in the picture. */
const keptInside = (rect: Rect, above: number): Rect => {
  const excess = Math.max(1, rect.width, rect.height);
  const width = rect.width / excess;
  const height = rect.height / excess;
  const centredY = rect.y + (rect.height - height) / 2;
  return {
    x: clamp(rect.x + (rect.width - width) / 2, 0, 1 - width),
    y: clamp(centredY * 2 * above, 0, 1 - height),
    width,
    height,
  };
};

/** Frames `subject`, a part of the picture. */
export const frameFor = (
  picture: Size,
  frame: Frame,
  subject: Rect = wholePicture,
): Framing => {
  const { box: size, fit } = frame;
  const own = scaleSize(rectInPixels(subject, picture), 1);
  const asItIs = { region: subject, shown: subject };
  if (!size) {
    return { ...asItIs, size: boundSize(own, frame.longestSide ?? Infinity) };
  }
  const inside = scaledToFit(own, size);
  if (fit === 'inside') return { ...asItIs, size: inside };
  if (fit === 'stretch' || sameSize(inside, size)) return { ...asItIs, size };

  const region = growToRatio(subject, ratioOn(picture, size));
  if (fit === 'pad') return { size, region, shown: subject };
  const shown = keptInside(region, cutAbove[frame.subject]);
  return { size, region: shown, shown };
};

/** The pixels that the picture takes in an output of this size; the rest is white. */
export const shownSize = ({ region, shown }: Framing, size: Size): Size => ({
  width: Math.max(1, Math.round((size.width * shown.width) / region.width)),
  height: Math.max(1, Math.round((size.height * shown.height) / region.height)),
});

export const isPadded = (framing: Framing): boolean =>
  !sameSize(shownSize(framing, framing.size), framing.size);
