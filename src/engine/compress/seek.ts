import type { Size } from '../picture';
import { clamp } from '../units';
import type { ByteWindow } from './window';

/** One encoding of a photo, metadata already filtered. */
export interface Pass {
  bytes: Uint8Array;
  size: Size;
  quality: number;
}

export type Encode = (
  size: Size,
  quality: number,
  maySharpen?: boolean,
) => Promise<Pass>;

/** A whole-number setting that makes the file grow as it is turned up. */
export interface SearchParameter {
  min: number;
  max: number;
  /** A scale on which the logarithm of the file's size is roughly straight. */
  toAxis(value: number): number;
  fromAxis(position: number): number;
  /** A first guess at that line's slope; two passes replace it. */
  slope: number;
  /** A value that is tried before any below it. */
  stop?: number;
  encodeAt(value: number): Promise<Pass>;
}

interface Trial {
  value: number;
  pass: Pass;
}

const maxPasses = 8;

const predict = (
  parameter: SearchParameter,
  trials: Trial[],
  aim: number,
): number => {
  const [last, before] = trials
    .slice(-2)
    .reverse()
    .map(({ value, pass }) => ({
      x: parameter.toAxis(value),
      y: Math.log(pass.bytes.length),
    }));
  if (!last) return parameter.max;
  const slope = before
    ? (last.y - before.y) / (last.x - before.x)
    : parameter.slope;
  const step = (Math.log(aim) - last.y) / Math.max(slope, parameter.slope / 20);
  return Math.round(parameter.fromAxis(last.x + step));
};

/**
 * A binary search that cuts where the passes so far predict the target, and in
 * the middle when they mislead, so it assumes no encoder's curve. It returns the
 * best pass that fits, or else the smallest.
 */
export const seek = async (
  parameter: SearchParameter,
  first: Trial,
  window: ByteWindow,
  enough = window.min,
): Promise<Pass> => {
  const trials: Trial[] = [];
  let fits: Trial | undefined;
  let over: Trial | undefined;
  let smallest = first.pass;

  for (let trial = first; ;) {
    trials.push(trial);
    const { length } = trial.pass.bytes;
    if (length >= enough && length <= window.max) return trial.pass;
    if (length < smallest.bytes.length) smallest = trial.pass;
    if (length > window.max) over = trial;
    else fits = trial;

    const low = fits ? fits.value + 1 : parameter.min;
    const high = over ? over.value - 1 : parameter.max;
    if (low > high || trials.length === maxPasses) {
      return fits?.pass ?? smallest;
    }

    const guess = predict(parameter, trials, (window.min + window.max) / 2);
    let value = clamp(guess, low, high);
    if (fits && over && (guess < low - 1 || guess > high + 1)) {
      value = Math.round((low + high) / 2);
    }
    if (parameter.stop && parameter.stop <= high)
      value = Math.max(value, parameter.stop);
    if (!fits && trials.length === maxPasses - 1) value = low;
    trial = { value, pass: await parameter.encodeAt(value) };
  }
};
