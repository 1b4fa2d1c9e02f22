import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { moveCrop } from '@/engine/crop/adjustCrop';
import type { CropFrame } from './useCropFrame';
import { usePinch } from './usePinch';
import type { FrameSteps } from './useSteps';

/** Dragging and pinching the picture, both at once. */
export const usePictureGesture = (
  { crop, placement, wake, settle }: CropFrame,
  { zoomAt }: FrameSteps,
): ComposedGesture => {
  const drag = Gesture.Pan()
    .withTestId('Drag picture')
    .minDistance(1)
    .averageTouches(true)
    .onStart(wake)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { width, height } = placement.get().picture;
      const by = { x: -changeX / width, y: -changeY / height };
      crop.set(moveCrop(crop.get(), by));
    })
    .onEnd(settle);

  const pinch = usePinch(zoomAt).onStart(wake).onEnd(settle);
  return Gesture.Simultaneous(drag, pinch);
};
