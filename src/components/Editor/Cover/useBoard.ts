import { useEffect, useEffectEvent, useReducer } from 'react';
import { afterAction, placeOf } from '@/engine/cover/board';
import type { Board, BoardAction } from '@/engine/cover/board';
import type { BoardScene } from '@/engine/cover/boardView';
import type { Rect } from '@/engine/picture';

export interface BoardState extends Pick<Board, 'boxes' | 'selected'> {
  scene: BoardScene;
  /** The picture on screen. */
  placed: Rect;
  act: (action: BoardAction) => void;
}

/** Reports the boxes each time that a change to them is over. */
export const useBoard = (
  scene: BoardScene,
  start: Rect[],
  onChange: (boxes: Rect[]) => void,
): BoardState => {
  const [board, act] = useReducer(
    (now: Board, action: BoardAction) => afterAction(now, action, scene),
    { boxes: start, selected: null, placed: null, grab: null },
  );
  const settled = board.grab?.before.boxes ?? board.boxes;
  const report = useEffectEvent(onChange);
  useEffect(() => report(settled), [settled]);

  const { boxes, selected } = board;
  return { boxes, selected, scene, placed: placeOf(board, scene), act };
};
