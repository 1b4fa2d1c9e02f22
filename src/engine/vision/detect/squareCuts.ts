'worklet';

import type { Corners, Point } from '../../picture';
import { mapCorners } from '../../scan/corners';
import type { Turn, Turns } from './sides';

/** About two degrees, which perspective alone gives. */
const harmlessSlant = 0.035;

/** The way in which the page's edge leaves the picture at this turn. */
const outwardAt = ({ from, to }: Turn): Point =>
  to.isFrame ? { x: from.dx, y: from.dy } : { x: -to.dx, y: -to.dy };

/**
 * The frame cuts a tilted page at a slant, and straightening to that cut would
 * shear the print. So a cut is set square to the page, through its outer end,
 * which puts the other end outside the picture.
 */
export const squareCuts = (turns: Turns): Corners =>
  mapCorners(turns, (corner, at): Point => {
    const turn = turns[at];
    if (!turn || !(turn.from.isFrame || turn.to.isFrame)) return corner;
    const other = turns[(at + (turn.to.isFrame ? 1 : 3)) % 4] ?? turn;
    const own = outwardAt(turn);
    const opposite = outwardAt(other);
    const axis = { x: own.x + opposite.x, y: own.y + opposite.y };
    const short =
      ((other.x - turn.x) * axis.x + (other.y - turn.y) * axis.y) /
      (own.x * axis.x + own.y * axis.y);
    const width = Math.hypot(other.x - turn.x, other.y - turn.y);
    const gain = short > harmlessSlant * width ? short : 0;
    return { x: turn.x + own.x * gain, y: turn.y + own.y * gain };
  });
