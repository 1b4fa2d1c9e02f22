import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { usePinch } from '../usePinch';
import type { BoardState } from './useBoard';

/** One finger draws, moves and resizes a box. Two scroll and zoom. */
export const useBoardGesture = (act: BoardState['act']): ComposedGesture => {
  const drag = Gesture.Pan()
    .withTestId('Draw box')
    .runOnJS(true)
    .minDistance(4)
    .averageTouches(true)
    .onBegin(({ x, y }) => act({ type: 'touch', at: { x, y } }))
    .onChange(({ numberOfPointers, x, y, changeX, changeY }) =>
      act(
        numberOfPointers > 1
          ? { type: 'scroll', by: { x: changeX, y: changeY } }
          : { type: 'drag', to: { x, y } },
      ),
    )
    .onFinalize(() => act({ type: 'release' }));

  const pinch = usePinch((factor, at) => {
    'worklet';
    scheduleOnRN(act, { type: 'zoom', factor, at });
  });
  return Gesture.Simultaneous(drag, pinch);
};
