import { centreOf, moveCrop, zoomCrop } from '@/engine/crop/adjustCrop';
import type { Point } from '@/engine/picture';
import { moveSteps, type Step } from '../Scanner/steps';
import type { CropFrame } from './useCropFrame';
import { zoomSteps, type ZoomSteps } from './zoomSteps';

export interface FrameSteps extends ZoomSteps {
  moves: Step[];
  /** A worklet. `at` is on screen. */
  zoomAt: (factor: number, at: Point) => void;
}

const zoomStep = 1.15;
/** In fractions of the frame. */
const moveStep = 0.04;

/** The ways to zoom and move the picture under the frame, other than a drag. */
export const useSteps = (
  { crop, placement, step }: CropFrame,
  keepsShape: boolean,
): FrameSteps => ({
  ...zoomSteps(zoomStep, (factor) =>
    step((now) => {
      'worklet';
      return zoomCrop(now, factor, centreOf(now), keepsShape);
    }),
  ),
  moves: moveSteps(moveStep, ({ x, y }) =>
    step((now) => {
      'worklet';
      return moveCrop(now, { x: -x * now.width, y: -y * now.height });
    }),
  ),
  zoomAt: (factor, at) => {
    'worklet';
    const { x, y, width, height } = placement.get().picture;
    const focus = { x: (at.x - x) / width, y: (at.y - y) / height };
    crop.set(zoomCrop(crop.get(), factor, focus, keepsShape));
  },
});
