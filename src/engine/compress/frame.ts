import { exactSize } from '../model/settings';
import type { ChosenSettings } from '../model/settings';
import { boundSize, sameSize, scaleSize } from '../picture';
import type { Rect, Size } from '../picture';
import { rectInPixels, wholeRect } from '../raster/rects';
import { clamp } from '../units';

/** Rects are in fractions of the edited picture. */
export interface Framing {
  /** The dimensions that the settings ask for, before any target has its say. */
  size: Size;
  /** What the output spans; white added around the picture lies outside 0 to 1. */
  region: Rect;
  /** The part of the picture that is drawn. */
  shown: Rect;
}

// Of the height that a crop takes off, the share that comes off the top.
const cutAbove = { any: 0.5, signature: 0.5, portrait: 0.08 };

const scaledToFit = (picture: Size, box: Size): Size =>
  scaleSize(
    picture,
    Math.min(box.width / picture.width, box.height / picture.height),
  );

/** The smallest rect of this shape with `part` in its middle. */
const enclosing = (part: Rect, picture: Size, shape: Size): Rect => {
  const wider =
    (shape.width / shape.height) *
    ((part.height * picture.height) / (part.width * picture.width));
  const width = part.width * Math.max(1, wider);
  const height = part.height / Math.min(1, wider);
  return {
    x: part.x - (width - part.width) / 2,
    y: part.y - (height - part.height) / 2,
    width,
    height,
  };
};

/** Shrinks and moves a rect, in its own shape, until it lies in the picture. */
const keptInside = (rect: Rect, above: number): Rect => {
  const excess = Math.max(1, rect.width, rect.height);
  const width = rect.width / excess;
  const height = rect.height / excess;
  const middle = rect.y + rect.height / 2;
  return {
    x: clamp(rect.x + (rect.width - width) / 2, 0, 1 - width),
    y: clamp((middle - height / 2) * above * 2, 0, 1 - height),
    width,
    height,
  };
};

/** Frames `subject`, a part of the picture, as the settings ask. */
export const frameFor = (
  picture: Size,
  settings: ChosenSettings,
  subject: Rect = wholeRect,
): Framing => {
  const { resize, longestPx, lockRatio, fit } = settings;
  const own = scaleSize(rectInPixels(subject, picture), 1);
  const asItIs = { region: subject, shown: subject };
  const size = exactSize(settings);
  if (!size) {
    const side = resize === 'longest' ? longestPx : null;
    return { ...asItIs, size: boundSize(own, side ?? Infinity) };
  }
  if (lockRatio) return { ...asItIs, size: scaledToFit(own, size) };
  if (fit === 'stretch' || sameSize(scaledToFit(own, size), size))
    return { ...asItIs, size };

  const region = enclosing(subject, picture, size);
  if (fit === 'pad') return { size, region, shown: subject };
  const shown = keptInside(region, cutAbove[settings.subject]);
  return { size, region: shown, shown };
};
