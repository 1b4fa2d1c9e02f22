'worklet';

import type { Point, Rect, Size } from '../picture';

/** Rects here are in fractions of a picture, unless they are said to be on screen. */
export const wholePicture: Rect = { x: 0, y: 0, width: 1, height: 1 };

/** The same part of the picture once that is turned clockwise. */
export const rotateRect = (rect: Rect, degrees: number): Rect => {
  let rotated = rect;
  for (let turned = 0; turned < degrees; turned += 90) {
    const { x, y, width, height } = rotated;
    rotated = { x: 1 - y - height, y: x, width: height, height: width };
  }
  return rotated;
};

/** Takes `part`, in fractions of `whole`, to the units of `whole`. */
export const partOf = (whole: Rect, part: Rect): Rect => ({
  x: whole.x + part.x * whole.width,
  y: whole.y + part.y * whole.height,
  width: part.width * whole.width,
  height: part.height * whole.height,
});

/** Where the whole picture lies when its `part` fills `box`. */
export const placePicture = (part: Rect, box: Rect): Rect =>
  partOf(box, {
    x: -part.x / part.width,
    y: -part.y / part.height,
    width: 1 / part.width,
    height: 1 / part.height,
  });

export const enclose = (a: Rect, b: Rect): Rect => {
  const x = Math.min(a.x, b.x);
  const y = Math.min(a.y, b.y);
  return {
    x,
    y,
    width: Math.max(a.x + a.width, b.x + b.width) - x,
    height: Math.max(a.y + a.height, b.y + b.height) - y,
  };
};

export const boundsOf = (points: Point[]): Rect =>
  points.map(({ x, y }) => ({ x, y, width: 0, height: 0 })).reduce(enclose);

export const blendRects = (from: Rect, to: Rect, share: number): Rect => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
  width: from.width + (to.width - from.width) * share,
  height: from.height + (to.height - from.height) * share,
});

/** Width over height of a rect that has this shape on this picture. */
export const ratioOn = (picture: Size, shape: Size): number =>
  (shape.width * picture.height) / (shape.height * picture.width);

export const centredOn = (rect: Rect, width: number, height: number): Rect => ({
  x: rect.x + (rect.width - width) / 2,
  y: rect.y + (rect.height - height) / 2,
  width,
  height,
});

/** The smallest rect of this ratio around the given one. */
export const growToRatio = (rect: Rect, ratio: number): Rect => {
  const width = Math.max(rect.width, rect.height * ratio);
  return centredOn(rect, width, width / ratio);
};

/** The largest rect of this ratio inside the given one. */
export const shrinkToRatio = (rect: Rect, ratio: number): Rect => {
  const width = Math.min(rect.width, rect.height * ratio);
  return centredOn(rect, width, width / ratio);
};
