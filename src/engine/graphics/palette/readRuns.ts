'worklet';

import type { Size } from '../../picture';
import type { Pixels } from '../pixels';
import { black, shadeOf, type Shade } from './shade';

/** A picture as runs of one colour, none of which crosses a row's end. */
export interface Runs extends Size {
  shades: Shade[];
  /** Each as its place in `shades` `<< 8 |` its length. */
  runs: Int32Array;
  /** Where each row's runs begin. */
  rowStarts: Int32Array;
  /** False where close colours were merged, to bound their number. */
  exact: boolean;
  /** The mean squared step from a pixel to the next. */
  detail: number;
  /** It has a patch of opaque black, as a cover box is, and not only dark strokes. */
  solidBlack: boolean;
}

// Past these counts, new colours are rounded to six bits a channel, then five.
const exactShades = 2000;
const fineShades = 8000;
const flatRun = 12;
const patchSide = 5;
// On an edge of this contrast an error is half as easy to see.
const maskingContrast = 24;
const leastWeight = 0.06;

export const readRuns = ({ data, width, height }: Pixels): Runs => {
  const pixels = new Int32Array(data.buffer, data.byteOffset, width * height);
  const rowStarts = new Int32Array(height);
  const known = new Map<number, number>();
  const weights: number[] = [];
  const rowBytes = width * 4;
  let runs = new Int32Array(width * 2);
  let count = 0;
  let exact = true;
  let steps = 0;
  let solidBlack = false;

  for (let y = 0, at = 0; y < height; y++) {
    rowStarts[y] = count;
    if (count + width > runs.length) {
      const larger = new Int32Array(runs.length * 2);
      larger.set(runs);
      runs = larger;
    }
    for (const rowEnd = at + width; at < rowEnd;) {
      const start = at;
      const stop = start + 255 < rowEnd ? start + 255 : rowEnd;
      const pixel = pixels[at++] ?? 0;
      while (at < stop && pixels[at] === pixel) at++;
      const length = at - start;

      let colour = pixel >>> 24 === 0 ? 0 : pixel;
      let id = known.get(colour);
      if (id === undefined && length < flatRun && known.size >= exactShades) {
        // The top bits fill the gap, so that black, white and opaque stay so.
        colour = (colour & 0xfcfcfcfc) | ((colour >>> 6) & 0x03030303);
        id = known.get(colour);
        if (id === undefined && known.size >= fineShades) {
          colour = (colour & 0xf8f8f8f8) | ((colour >>> 5) & 0x07070707);
          id = known.get(colour);
        }
        exact = false;
      }
      if (id === undefined) {
        id = weights.push(0) - 1;
        known.set(colour, id);
      }
      runs[count++] = (id << 8) | length;

      if (pixel === black && length >= patchSide) {
        const below = start + (length >> 1) + (patchSide - 1) * width;
        solidBlack ||=
          pixels[below] === black && pixels[below - 2 * width] === black;
      }

      const green = (pixel >> 8) & 255;
      const next = pixels[at] ?? pixel;
      const step = ((next >> 8) & 255) - green;
      const fade = (next >>> 24) - (pixel >>> 24);
      steps += step * step + fade * fade;
      const middle = (start + (length >> 1)) * 4 + 1;
      const down =
        (data[middle - rowBytes] ?? green) - (data[middle + rowBytes] ?? green);
      const across =
        length > 2 ? 0 : green + step - (data[start * 4 - 3] ?? green);
      const masking = (down * down + across * across) / maskingContrast ** 2;
      weights[id] =
        (weights[id] ?? 0) + length * (leastWeight + 1 / (1 + masking));
    }
  }

  const shades: Shade[] = [];
  known.forEach((id, colour) => shades.push(shadeOf(colour, weights[id] ?? 0)));
  const detail = steps / pixels.length;
  runs = runs.subarray(0, count);
  return { width, height, shades, runs, rowStarts, exact, detail, solidBlack };
};
