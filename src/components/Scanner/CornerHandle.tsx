import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { palettes, radius, touchTarget } from '@/constants';
import type { Corners, Point, Size } from '@/engine/picture';
import { intoFrame, moveCorner } from '@/engine/scan/corners';
import { announcePlace, moveSteps, stepProps } from './steps';

interface Props {
  corners: SharedValue<Corners>;
  index: 0 | 1 | 2 | 3;
  size: Size;
}

const names = ['Top left', 'Top right', 'Bottom right', 'Bottom left'] as const;

const stepLength = 0.02;

export const CornerHandle = ({ corners, index, size }: Props): ReactNode => {
  const { width, height } = size;
  const grabbedAt = useSharedValue<Point | null>(null);

  // A page that runs out of the picture has corners beyond it.
  const spot = () => {
    'worklet';
    return intoFrame(corners.get()[index]);
  };
  const move = (from: Point, x: number, y: number) => {
    'worklet';
    const target = { x: from.x + x, y: from.y + y };
    const moved = moveCorner(corners.get(), index, target);
    corners.set(moved);
  };

  const drag = Gesture.Pan()
    .withTestId(names[index])
    .minDistance(0)
    .onBegin(() => {
      'worklet';
      grabbedAt.set(spot());
    })
    .onUpdate(({ translationX, translationY }) => {
      'worklet';
      const from = grabbedAt.get();
      if (from) move(from, translationX / width, translationY / height);
    })
    .onFinalize(() => {
      'worklet';
      grabbedAt.set(null);
    });

  // A write from JavaScript's thread is only queued, so a quick second step would undo the first.
  const steps = moveSteps(stepLength, ({ x, y }) =>
    scheduleOnUI(() => {
      'worklet';
      move(spot(), x, y);
      scheduleOnRN(announcePlace, spot());
    }),
  );

  const place = useAnimatedStyle(() => ({
    transform: [
      { translateX: intoFrame(corners.get()[index]).x * width },
      { translateY: intoFrame(corners.get()[index]).y * height },
      { scale: grabbedAt.get() ? 1.5 : 1 },
    ],
  }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        role="button"
        aria-label={`${names[index]} corner`}
        {...stepProps(steps)}
        style={[styles.target, place]}
      >
        <View style={styles.ring} />
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: -touchTarget / 2,
    left: -touchTarget / 2,
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: 28,
    height: 28,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: palettes.dark.accentFill,
    backgroundColor: '#FFFFFF80',
  },
});
