import { centreOf } from '../crop/adjustCrop';
import { growToRatio, placePicture, ratioOn } from '../crop/rects';
import type { Point, Rect, Size } from '../picture';
import { clamp } from '../units';

/** Rects here are on screen, but for `kept`. */
export interface BoardScene {
  /** In pixels, as it is turned. */
  picture: Size;
  /** The part of the picture that the other edits keep. */
  kept: Rect;
  /** The part of the screen that the picture may fill. */
  box: Rect;
}

const mostPointsPerPixel = 4;

/** Centred along a side that fits, and leaving no gap along one that does not. */
export const keptInView = (placed: Rect, { box }: BoardScene): Rect => {
  const along = (axis: keyof Point, side: keyof Size): number => {
    const spare = box[side] - placed[side];
    return spare > 0
      ? box[axis] + spare / 2
      : clamp(placed[axis], box[axis] + spare, box[axis]);
  };
  return { ...placed, x: along('x', 'width'), y: along('y', 'height') };
};

/** All that is kept; or the top of it, where a long screenshot would be a sliver. */
export const firstView = ({ picture, kept, box }: BoardScene): Rect => {
  const ratio = ratioOn(picture, box);
  const all = growToRatio(kept, ratio);
  const top = { ...kept, height: kept.width / ratio };
  return placePicture(all.width > 2 * kept.width ? top : all, box);
};

/** The least and the most that the picture can be magnified from here. */
export const zoomRange = (
  placed: Rect,
  { picture, box }: BoardScene,
): [least: number, most: number] => {
  const least = Math.min(box.width / placed.width, box.height / placed.height);
  const most = (mostPointsPerPixel * picture.width) / placed.width;
  return [least, Math.max(least, most)];
};

export const zoomed = (
  placed: Rect,
  scene: BoardScene,
  factor: number,
  at: Point = centreOf(scene.box),
): Rect => {
  const scale = clamp(factor, ...zoomRange(placed, scene));
  return {
    x: at.x + (placed.x - at.x) * scale,
    y: at.y + (placed.y - at.y) * scale,
    width: placed.width * scale,
    height: placed.height * scale,
  };
};

/** Scrolls no further than it takes to bring a point into view. */
export const showing = (
  placed: Rect,
  { box }: BoardScene,
  at: Point,
): Rect => ({
  ...placed,
  x: placed.x + clamp(at.x, box.x, box.x + box.width) - at.x,
  y: placed.y + clamp(at.y, box.y, box.y + box.height) - at.y,
});
