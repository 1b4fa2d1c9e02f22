import { centreOf } from '../crop/adjustCrop';
import { partOf } from '../crop/rects';
import type { Point, Rect } from '../picture';
import { firstView, keptInView, showing, zoomed } from './boardView';
import type { BoardScene } from './boardView';
import { boxAround, dragged, onScreen, partAt } from './boxParts';
import type { BoxPart } from './boxParts';

/** The picture on which covers are drawn. Boxes are in fractions of it, as it is turned. */
export interface Board {
  boxes: Rect[];
  selected: number | null;
  /** Where the picture was last put on screen. */
  placed: Rect | null;
  /** What one finger holds, and how things stood when it came down. */
  grab: { index: number; part: BoxPart; at: Point; before: Board } | null;
}

/** Points and distances are on screen. */
export type BoardAction =
  | { type: 'touch'; at: Point }
  | { type: 'drag'; to: Point }
  | { type: 'release' | 'cancel' | 'add' }
  | { type: 'remove'; index: number | null }
  | { type: 'step'; index: number; part: BoxPart; by?: Point }
  | { type: 'scroll'; by: Point }
  | { type: 'zoom'; factor: number; at?: Point };

const newBox = { width: 160, height: 40 };
const still = { x: 0, y: 0 };

export const placeOf = (board: Board, scene: BoardScene): Rect =>
  keptInView(board.placed ?? firstView(scene), scene);

const withBox = (board: Board, index: number, box: Rect): Board => ({
  ...board,
  boxes: [...board.boxes.slice(0, index), box, ...board.boxes.slice(index + 1)],
  selected: index,
});

/** Takes the selected box before any other, and else the corner of a new one. */
const touched = (board: Board, at: Point, placed: Rect): Board => {
  const hits = board.boxes.flatMap((box, index) => {
    const part = partAt(partOf(placed, box), index === board.selected, at);
    return part ? [{ index, part }] : [];
  });
  const hit = hits.find(({ index }) => index === board.selected) ?? hits.at(-1);
  const held = hit ?? { index: board.boxes.length, part: 'end' };
  const grab = { ...held, at, before: board };
  return { ...board, selected: hit?.index ?? null, grab };
};

const draggedTo = (board: Board, to: Point, placed: Rect): Board => {
  if (!board.grab) return board;
  const { index, part, at, before } = board.grab;
  const from =
    before.boxes[index] ?? boxAround(at, { width: 0, height: 0 }, placed);
  const by = { x: to.x - at.x, y: to.y - at.y };
  return withBox(board, index, dragged(from, part, by, placed));
};

export const afterAction = (
  board: Board,
  action: BoardAction,
  scene: BoardScene,
): Board => {
  const placed = placeOf(board, scene);
  // A second finger means to move the picture, so what the first drew is undone.
  const settled = board.grab?.before ?? board;
  switch (action.type) {
    case 'touch':
      return touched(settled, action.at, placed);
    case 'drag':
      return draggedTo(board, action.to, placed);
    case 'release':
      return { ...board, grab: null };
    case 'cancel':
      return settled;
    case 'add': {
      const box = boxAround(centreOf(scene.box), newBox, placed);
      const inside = dragged(box, 'body', still, placed);
      return withBox(settled, settled.boxes.length, inside);
    }
    case 'remove': {
      const boxes = settled.boxes.filter((_, at) => at !== action.index);
      return { ...settled, boxes, selected: null };
    }
    case 'step': {
      const { index, part, by } = action;
      const box = settled.boxes[index];
      if (!box) return board;
      const moved = by ? dragged(box, part, by, placed) : box;
      return {
        ...(by ? withBox(settled, index, moved) : settled),
        selected: index,
        placed: showing(placed, scene, onScreen(moved, part, placed)),
      };
    }
    case 'scroll': {
      const [x, y] = [placed.x + action.by.x, placed.y + action.by.y];
      return { ...settled, placed: { ...placed, x, y } };
    }
    case 'zoom': {
      const { factor, at } = action;
      return { ...settled, placed: zoomed(placed, scene, factor, at) };
    }
  }
};
