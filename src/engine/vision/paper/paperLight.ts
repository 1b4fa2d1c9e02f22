'worklet';

import type { Size } from '../../picture';
import type { OpenCv } from '../openCv';
import { barePaper, type Tones } from './barePaper';
import { oddShare, within } from './planes';
import { neighboursOf } from './regions';

const printSide = 720;
const toneSide = 180;
/** Wider than a heading's strokes. */
const printShare = 0.015;

export const tonesOf = <Image>(
  cv: OpenCv<Image>,
  colour: Image,
  size: Size,
): Tones => {
  const [small, grid] = [within(size, printSide), within(size, toneSide)];
  const wiped = cv.close(cv.shrink(colour, small), oddShare(small, printShare));
  const samples = cv.samples(cv.median(cv.shrink(wiped, grid), 3)).slice();
  return { ...grid, samples };
};

/** Spreads the tones of bare paper over all else, ring by ring. */
const spreadOver = (tones: Tones, bare: Uint8Array): Uint8Array => {
  const light = tones.samples.map((level, at) =>
    bare[Math.floor(at / 3)] ? level : 255,
  );
  const known = bare.slice();
  const queued = bare.slice();
  const queue: number[] = [];
  bare.forEach((isBare, cell) => isBare && queue.push(cell));
  for (let at = 0; at < queue.length; at++) {
    const cell = queue[at] ?? 0;
    const around = neighboursOf(cell, tones);
    if (!known[cell]) {
      const sources = around.filter((next) => known[next]);
      for (let plane = 0; plane < 3; plane++) {
        let sum = 0;
        for (const next of sources) sum += light[3 * next + plane] ?? 0;
        light[3 * cell + plane] = Math.round(sum / sources.length);
      }
      known[cell] = 1;
    }
    for (const next of around) {
      if (!queued[next]) queue.push(next);
      queued[next] = 1;
    }
  }
  return light;
};

/** What the sheet would look like with nothing on it, as a small picture. */
export const paperLight = <Image>(
  cv: OpenCv<Image>,
  colour: Image,
  size: Size,
): Image => {
  const tones = tonesOf(cv, colour, size);
  const bare = barePaper(tones);
  const spread = cv.fromSamples(spreadOver(tones, bare), tones);
  const light = cv.samples(cv.blur(spread, 21)).slice();
  bare.forEach((isBare, cell) => {
    if (isBare)
      light.set(tones.samples.subarray(3 * cell, 3 * cell + 3), 3 * cell);
  });
  return cv.blur(cv.fromSamples(light, tones), 3);
};
