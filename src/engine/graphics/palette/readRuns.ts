'worklet';

import type { Size } from '../../picture';
import type { Pixels } from '../pixels';
import { shadeOf, type Shade } from './shade';

/** A picture as runs of one colour, none of which crosses a row's end. */
export interface Runs extends Size {
  shades: Shade[];
  /** Each run's place in `shades`. */
  ids: Uint32Array;
  lengths: Uint8Array;
  /** False where close colours were merged, to bound their number. */
  exact: boolean;
}

const exactShades = 1500;
const flatRun = 12;
const maskingContrast = 12;

export const readRuns = ({ data, width, height }: Pixels): Runs => {
  const pixels = new Int32Array(data.buffer, data.byteOffset, width * height);
  const ids = new Uint32Array(pixels.length);
  const lengths = new Uint8Array(pixels.length);
  const known = new Map<number, number>();
  const weights: number[] = [];
  let count = 0;
  let exact = true;

  for (let at = 0, rowEnd = width; at < pixels.length;) {
    if (at === rowEnd) rowEnd += width;
    const start = at;
    const stop = start + 255 < rowEnd ? start + 255 : rowEnd;
    const pixel = pixels[at++] ?? 0;
    while (at < stop && pixels[at] === pixel) at++;
    const length = at - start;

    let colour = pixel >>> 24 === 0 ? 0 : pixel;
    let id = known.get(colour);
    if (id === undefined && weights.length >= exactShades && length < flatRun) {
      // Five bits a channel, spread so that black, white and opaque stay so.
      colour = (colour & 0xf8f8f8f8) | ((colour >>> 5) & 0x07070707);
      id = known.get(colour);
      exact = false;
    }
    if (id === undefined) {
      id = weights.push(0) - 1;
      known.set(colour, id);
    }
    const step = (data[start * 4 - 3] ?? 0) - (data[at * 4 + 1] ?? 0);
    const contrast = length > 2 ? 0 : step < 0 ? -step : step;
    weights[id] =
      (weights[id] ?? 0) + length / (1 + contrast / maskingContrast);
    ids[count] = id;
    lengths[count++] = length;
  }

  const shades: Shade[] = [];
  known.forEach((id, colour) => shades.push(shadeOf(colour, weights[id] ?? 0)));
  return {
    width,
    height,
    shades,
    ids: ids.subarray(0, count),
    lengths: lengths.subarray(0, count),
    exact,
  };
};
