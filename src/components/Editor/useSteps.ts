import { AccessibilityInfo } from 'react-native';
import { centreOf, moveCrop, zoomCrop } from '@/engine/crop/adjustCrop';
import type { Point, Rect } from '@/engine/picture';
import { moveSteps, type Step } from '../Scanner/steps';
import { cropWords } from './cropWords';
import type { CropFrame } from './useCropFrame';

export interface FrameSteps {
  zoomIn: Step;
  zoomOut: Step;
  moves: Step[];
  /** A worklet. `at` is on screen. */
  zoomAt: (factor: number, at: Point) => void;
}

const zoomStep = 1.15;
/** In fractions of the frame. */
const moveStep = 0.04;

/** The ways to zoom and move the picture under the frame, other than a drag. */
export const useSteps = (
  { crop, placement, settle }: CropFrame,
  keepsShape: boolean,
): FrameSteps => {
  const take = (next: Rect) => {
    crop.set(next);
    settle();
    AccessibilityInfo.announceForAccessibility(cropWords(next));
  };
  const zoom = (factor: number) => () =>
    take(zoomCrop(crop.get(), factor, centreOf(crop.get()), keepsShape));

  return {
    zoomIn: {
      name: 'increment',
      label: 'Zoom in',
      keys: ['+', '='],
      take: zoom(zoomStep),
    },
    zoomOut: {
      name: 'decrement',
      label: 'Zoom out',
      keys: ['-'],
      take: zoom(1 / zoomStep),
    },
    moves: moveSteps(moveStep, ({ x, y }) => {
      const now = crop.get();
      take(moveCrop(now, { x: -x * now.width, y: -y * now.height }));
    }),
    zoomAt: (factor, at) => {
      'worklet';
      const { x, y, width, height } = placement.get().picture;
      const focus = { x: (at.x - x) / width, y: (at.y - y) / height };
      crop.set(zoomCrop(crop.get(), factor, focus, keepsShape));
    },
  };
};
