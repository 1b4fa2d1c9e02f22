import { Platform } from 'react-native';
import { Gesture, type PinchGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { Point } from '@/engine/picture';

// A browser gives a pinch's focus from the page's corner, and phones from the view's.
const focusIsAbsolute = Platform.OS === 'web';

/** `zoomAt` is a worklet, and `at` is in the view. */
export const usePinch = (
  zoomAt: (factor: number, at: Point) => void,
): PinchGesture => {
  const origin = useSharedValue({ x: 0, y: 0 });
  return Gesture.Pinch()
    .withTestId('Pinch picture')
    .onTouchesDown(({ changedTouches: [touch] }) => {
      'worklet';
      if (!touch || !focusIsAbsolute) return;
      origin.set({
        x: touch.absoluteX - touch.x,
        y: touch.absoluteY - touch.y,
      });
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      const { x, y } = origin.get();
      zoomAt(scaleChange, { x: focalX - x, y: focalY - y });
    });
};
