'worklet';

import type { Rect } from '../../picture';
import type { OpenCv, Picture } from '../openCv';
import { barePaper, type Tones } from './barePaper';
import { darkOnLight } from './darkOnLight';
import { mainMarks } from './mainMarks';
import { tonesOf } from './paperLight';
import { darkestPlane, oddShare } from './planes';
import { reachesFrame, regionsOf } from './regions';

/** Wider than a marker's stroke, and narrower than a desk or a shadow. */
const strokeShare = 0.03;
/** Added to black, or the noise of a deep shadow would pass for ink. */
const glow = 40;
const faintestInk = 30;
/** Ruled lines, creases and show-through are fainter than this share of the ink. */
const inkShare = 0.45;

/** The desk: all that is not paper and can be reached from the frame. */
const surroundOf = (tones: Tones): number[] => {
  const { bare } = barePaper(tones);
  return regionsOf(tones, (cell) => !bare[cell])
    .filter(
      (cells) => cells.length > bare.length / 50 && reachesFrame(cells, tones),
    )
    .flat();
};

export const findInk = <Image>(
  cv: OpenCv<Image>,
  picture: Picture<Image>,
): Rect | null => {
  const colour = darkOnLight(cv, picture);
  const marks = cv.blur(colour, 3);
  const wiped = cv.close(marks, oddShare(picture, strokeShare));
  const tones = tonesOf(cv, wiped, picture);
  for (const image of [marks, wiped])
    cv.blend(image, 1 - glow / 255, image, 0, glow);
  cv.divide(marks, wiped);
  const darkness = darkestPlane(cv, marks);
  cv.invert(darkness);
  // Each cell takes about its darkest pixel, so a fine line counts in full.
  const cellSide = oddShare(picture, 1 / Math.sqrt(tones.width * tones.height));
  const cells = cv
    .samples(cv.shrink(cv.dilate(darkness, cellSide), tones))
    .slice();
  for (const cell of surroundOf(tones)) cells[cell] = 0;

  // A few specks may be darker than the pen.
  const darkest = cells.slice().sort().at(-Math.min(25, cells.length)) ?? 0;
  const bar = Math.max(faintestInk, inkShare * darkest);
  const box = mainMarks(
    regionsOf(tones, (cell) => (cells[cell] ?? 0) > bar),
    tones,
  );
  return (
    box && {
      x: box.left / tones.width,
      y: box.top / tones.height,
      width: (box.right - box.left) / tones.width,
      height: (box.bottom - box.top) / tones.height,
    }
  );
};
