import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { radius, touchTarget } from '@/constants';
import { resizeCrop, type Grip } from '@/engine/crop/adjustCrop';
import type { Rect } from '@/engine/picture';
import { moveSteps, stepProps } from '../Scanner/steps';
import type { CropFrame } from './useCropFrame';

interface Props {
  name: string;
  grip: Grip;
  frame: CropFrame;
}

const stepLength = 0.02;

/** The area that takes a drag of a corner or a side; the overlay draws it. */
export const CropHandle = ({
  name,
  grip,
  frame: { crop, placement, hold, wake, settle, step },
}: Props): ReactNode => {
  const grabbed = useSharedValue<{ crop: Rect; picture: Rect } | null>(null);

  const drag = Gesture.Pan()
    .withTestId(name)
    .minDistance(0)
    .onStart(() => {
      'worklet';
      grabbed.set({ crop: crop.get(), picture: hold() });
      wake();
    })
    .onUpdate(({ translationX, translationY }) => {
      'worklet';
      const from = grabbed.get();
      if (!from) return;
      const { width, height } = from.picture;
      const by = { x: translationX / width, y: translationY / height };
      crop.set(resizeCrop(from.crop, grip, by));
    })
    .onEnd(settle);

  const steps = moveSteps(stepLength, (by) =>
    step((now) => {
      'worklet';
      return resizeCrop(now, grip, by);
    }),
  );

  const place = useAnimatedStyle(() => {
    const on = placement.get().crop;
    const width = grip.x ? touchTarget : on.width;
    const height = grip.y ? touchTarget : on.height;
    return {
      width,
      height,
      transform: [
        { translateX: on.x + (on.width * (grip.x + 1) - width) / 2 },
        { translateY: on.y + (on.height * (grip.y + 1) - height) / 2 },
      ],
    };
  });

  // The corners reach every side, so a screen reader needs no more stops.
  const access =
    grip.x && grip.y
      ? { role: 'button' as const, 'aria-label': name, ...stepProps(steps) }
      : { 'aria-hidden': true };
  return (
    <GestureDetector gesture={drag}>
      <Animated.View {...access} style={[styles.target, place]} />
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  target: { position: 'absolute', left: 0, top: 0, borderRadius: radius.round },
});
