import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { BoardAction } from '@/engine/cover/board';
import { usePinch } from '../usePinch';
import type { BoardState } from './useBoard';

/** One finger draws, moves and resizes a box. Two scroll and zoom. */
export const useBoardGesture = (act: BoardState['act']): ComposedGesture => {
  const send = (action: BoardAction) => {
    'worklet';
    scheduleOnRN(act, action);
  };
  const drag = Gesture.Pan()
    .withTestId('Draw box')
    .minDistance(4)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      'worklet';
      send({ type: 'touch', at: { x, y } });
    })
    .onChange(({ numberOfPointers, x, y, changeX, changeY }) => {
      'worklet';
      send(
        numberOfPointers > 1
          ? { type: 'scroll', by: { x: changeX, y: changeY } }
          : { type: 'drag', to: { x, y } },
      );
    })
    // Android's back swipe starts as a drag, until the system takes the finger.
    .onEnd((_, success) => {
      'worklet';
      if (!success) send({ type: 'cancel' });
    })
    .onFinalize(() => {
      'worklet';
      send({ type: 'release' });
    });

  const pinch = usePinch((factor, at) => {
    'worklet';
    send({ type: 'zoom', factor, at });
  });
  return Gesture.Simultaneous(drag, pinch);
};
