import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { radius, touchTarget } from '@/constants';
import { showing } from '@/engine/cover/boardView';
import { dragged, onScreen, type BoxPart } from '@/engine/cover/boxParts';
import type { Point, Rect } from '@/engine/picture';
import { moveSteps, stepProps } from '../../Scanner/steps';
import { spanWords } from '../cropWords';
import { removeStep } from './removeStep';
import type { BoardState } from './useBoard';

interface Props {
  board: BoardState;
  box: Rect;
  index: number;
  part: BoxPart;
}

/** In points, so that zooming in makes it finer. */
const stepLength = 8;

/** Where the keyboard and a screen reader take hold of a box. Fingers go through it. */
export const BoxTarget = ({ board, box, index, part }: Props): ReactNode => {
  const { placed, scene, act } = board;
  const name = {
    start: `Top left corner of box ${index + 1}`,
    body: `Box ${index + 1}, ${spanWords(box)}`,
    end: `Bottom right corner of box ${index + 1}`,
  }[part];

  const select = () => act({ type: 'step', index, part });
  const move = (by: Point) => {
    act({ type: 'step', index, part, by });
    AccessibilityInfo.announceForAccessibility(
      `Covers ${spanWords(dragged(box, part, by, placed))}`,
    );
  };
  const steps = [
    { name: 'activate', label: 'Select', keys: [], take: select },
    ...moveSteps(stepLength, move),
    removeStep(() => act({ type: 'remove', index })),
  ];

  // One that is scrolled away waits at the edge, or it could not be reached.
  const at = onScreen(box, part, placed);
  const { x, y } = showing({ ...placed, ...at }, scene, at);
  return (
    <View
      role="button"
      aria-label={name}
      {...stepProps(steps)}
      onFocus={select}
      style={[styles.target, { left: x, top: y }]}
    />
  );
};

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: touchTarget,
    height: touchTarget,
    margin: -touchTarget / 2,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
});
