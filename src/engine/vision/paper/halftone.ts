'worklet';

import type { Size } from '../../picture';
import type { OpenCv } from '../openCv';

/** Bayer's order. It repeats, so it deflates far better than scattered dots. */
const tile = [0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5];
const side = 4;
/** Tones beyond these are solid, so that print on them stays clear. */
const [darkest, lightest] = [30, 225];
/** Edges are steepened, or a thin line would fall between the dots. */
const edgeGain = 3;

const screenOf = ({ width, height }: Size): Uint8Array => {
  const screen = new Uint8Array(width * height);
  for (let at = 0; at < side * width; at++) {
    const rank =
      tile[side * Math.floor(at / width) + ((at % width) % side)] ?? 0;
    screen[at] = darkest + ((lightest - darkest) * rank) / (tile.length - 1);
  }
  for (let filled = side * width; filled < screen.length; filled *= 2) {
    screen.copyWithin(filled, 0, filled);
  }
  return screen;
};

/** A grey picture as black and white dots. */
export const halftone = <Image>(
  cv: OpenCv<Image>,
  grey: Image,
  size: Size,
): Image => {
  const dots = cv.blur(grey, 3);
  cv.blend(dots, -edgeGain, grey, 1 + edgeGain, 0);
  cv.threshold(dots, cv.fromSamples(screenOf(size), size));
  return dots;
};
