'worklet';

import type { PaletteSurvey } from '../../ports/pixelRoutines';
import { deflateRows } from '../deflate/deflateRows';
import type { Pixels } from '../pixels';
import { paletteChooser } from './choosePalette';
import { packRows } from './packRows';
import { readRuns, type Runs } from './readRuns';

// With fewer than four, text takes the colour of whatever bar stands over it.
const paletteSizes = [4, 6, 8, 16, 48];
const bandRows = 16;
const sampledRuns = 30_000;
// A blank row costs about as much as this many more runs.
const rowCost = 4;

/**
 * Bands of rows, tall enough to repeat as the whole does, and closer together
 * where the picture is busy. `share` is the part of the whole cost that they bear.
 */
const sampleOf = (picture: Runs): { sample: Runs; share: number } => {
  const { rowStarts, runs, height } = picture;
  const costBefore = (y: number): number =>
    (rowStarts[y] ?? runs.length) + y * rowCost;
  const whole = costBefore(height);
  const wanted = Math.max(sampledRuns / whole, (8 * bandRows) / height);
  const starts: number[] = [];
  let cost = 0;
  for (let y = 0; y < height; y += bandRows) {
    const end = Math.min(height, y + bandRows);
    if (cost > costBefore(end) * wanted) continue;
    cost += costBefore(end) - costBefore(y);
    starts.push(...rowStarts.subarray(y, end));
  }
  return {
    sample: { ...picture, rowStarts: Int32Array.from(starts) },
    share: cost / whole,
  };
};

/** Errors are taken from the whole picture, and sizes from a sample of it. */
export const surveyPalettes = (pixels: Pixels): PaletteSurvey => {
  const picture = readRuns(pixels);
  const { width, height, detail } = picture;
  const { sample, share } = sampleOf(picture);
  const { most, choose } = paletteChooser(picture, 256);
  const sizes = paletteSizes.filter((size) => size < most);
  const forecasts = sizes.concat(most).map((colours) => {
    const rounds = colours > 16 ? 0 : 1;
    const palette = choose(colours, rounds);
    const { rows, stride } = packRows(sample, palette);
    const { length } = deflateRows(rows, stride);
    return {
      colours,
      bytes: length / share,
      error: palette.error / (width * height),
    };
  });
  return { forecasts, detail };
};
