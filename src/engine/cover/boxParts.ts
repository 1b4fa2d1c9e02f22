import { centreOf, moveCrop } from '../crop/adjustCrop';
import { partOf } from '../crop/rects';
import type { Point, Rect, Size } from '../picture';
import { clamp } from '../units';

/** What a box is held by: its top left corner, its body or its bottom right corner. */
export type BoxPart = 'start' | 'body' | 'end';

// In points. A handle's reach lies mostly outside its corner, which leaves a
// small box free to be moved, and the line below free for the next box.
const handle = { offset: 10, reach: 22 };
const thinnestToTouch = 16;
const thinnest = 2;

/** Of a box in any units. */
export const pointOf = (box: Rect, part: BoxPart): Point =>
  ({
    start: { x: box.x, y: box.y },
    body: centreOf(box),
    end: { x: box.x + box.width, y: box.y + box.height },
  })[part];

/** The part of a box on screen that a touch takes. Only a selected one has handles. */
export const partAt = (
  box: Rect,
  selected: boolean,
  touch: Point,
): BoxPart | undefined => {
  const isNear = (
    part: BoxPart,
    offset: number,
    across: number,
    down: number,
  ) => {
    const { x, y } = pointOf(box, part);
    return (
      Math.abs(touch.x - x - offset) <= across &&
      Math.abs(touch.y - y - offset) <= down
    );
  };
  const { offset, reach } = handle;
  const half = (side: number): number => Math.max(side, thinnestToTouch) / 2;
  const onBody = isNear('body', 0, half(box.width), half(box.height));
  if (selected && isNear('end', offset, reach, reach)) return 'end';
  if (selected && isNear('start', -offset, reach, reach)) return 'start';
  return onBody ? 'body' : undefined;
};

/** From a fixed edge to a moving one, which may pass it. */
const span = (
  fixed: number,
  moving: number,
  least: number,
): [number, number] => {
  const [from, to] = [clamp(fixed, 0, 1), clamp(moving, 0, 1)];
  const length = Math.min(1, Math.max(least, Math.abs(to - from)));
  return [clamp((from + to - length) / 2, 0, 1 - length), length];
};

/** A box in fractions of the picture, once a part of it has moved by so many points. */
export const dragged = (
  box: Rect,
  part: BoxPart,
  by: Point,
  placed: Rect,
): Rect => {
  const shift = { x: by.x / placed.width, y: by.y / placed.height };
  if (part === 'body') return moveCrop(box, shift);
  const fixed = pointOf(box, part === 'end' ? 'start' : 'end');
  const held = pointOf(box, part);
  const [x, width] = span(fixed.x, held.x + shift.x, thinnest / placed.width);
  const [y, height] = span(fixed.y, held.y + shift.y, thinnest / placed.height);
  return { x, y, width, height };
};

/** A box of this size on screen, centred on a point there. */
export const boxAround = (at: Point, size: Size, placed: Rect): Rect => ({
  x: (at.x - size.width / 2 - placed.x) / placed.width,
  y: (at.y - size.height / 2 - placed.y) / placed.height,
  width: size.width / placed.width,
  height: size.height / placed.height,
});

export const onScreen = (box: Rect, part: BoxPart, placed: Rect): Point =>
  pointOf(partOf(placed, box), part);
