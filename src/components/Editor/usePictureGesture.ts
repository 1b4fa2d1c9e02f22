import { Platform } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { moveCrop } from '@/engine/crop/adjustCrop';
import type { CropFrame } from './useCropFrame';
import type { FrameSteps } from './useSteps';

// A browser gives a pinch's focus from the page's corner, and phones from the view's.
const focusIsAbsolute = Platform.OS === 'web';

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

  const origin = useSharedValue({ x: 0, y: 0 });
  const pinch = Gesture.Pinch()
    .withTestId('Pinch picture')
    .onTouchesDown(({ changedTouches: [touch] }) => {
      'worklet';
      if (!touch || !focusIsAbsolute) return;
      origin.set({
        x: touch.absoluteX - touch.x,
        y: touch.absoluteY - touch.y,
      });
    })
    .onStart(wake)
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      const { x, y } = origin.get();
      zoomAt(scaleChange, { x: focalX - x, y: focalY - y });
    })
    .onEnd(settle);

  return Gesture.Simultaneous(drag, pinch);
};
