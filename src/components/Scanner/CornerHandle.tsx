import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { palettes, radius, touchTarget } from '@/constants';
import type { Corners, Point, Size } from '@/engine/picture';
import { moveCorner } from '@/engine/scan';

interface Props {
  corners: SharedValue<Corners>;
  index: 0 | 1 | 2 | 3;
  size: Size;
}

const names = ['Top left', 'Top right', 'Bottom right', 'Bottom left'] as const;

const step = 0.02;
const nudges = [
  { name: 'left', label: 'Move left', x: -step, y: 0 },
  { name: 'right', label: 'Move right', x: step, y: 0 },
  { name: 'up', label: 'Move up', x: 0, y: -step },
  { name: 'down', label: 'Move down', x: 0, y: step },
];

export const CornerHandle = ({ corners, index, size }: Props): ReactNode => {
  const { width, height } = size;
  const grabbedAt = useSharedValue<Point | null>(null);

  const move = (from: Point, x: number, y: number) => {
    'worklet';
    const target = { x: from.x + x, y: from.y + y };
    corners.set(moveCorner(corners.get(), index, target));
  };

  const drag = Gesture.Pan()
    .withTestId(names[index])
    .minDistance(0)
    .onBegin(() => {
      'worklet';
      grabbedAt.set(corners.get()[index]);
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

  const place = useAnimatedStyle(() => ({
    transform: [
      { translateX: corners.get()[index].x * width },
      { translateY: corners.get()[index].y * height },
      { scale: grabbedAt.get() ? 1.5 : 1 },
    ],
  }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        accessible
        role="button"
        aria-label={`${names[index]} corner`}
        accessibilityActions={nudges.map(({ name, label }) => ({
          name,
          label,
        }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const by = nudges.find(({ name }) => name === nativeEvent.actionName);
          if (by) move(corners.get()[index], by.x, by.y);
        }}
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
