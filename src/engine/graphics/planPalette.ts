import type { Forecast, PaletteSurvey } from '../ports/pixelRoutines';
import { paletteDistortion, shrinkDistortion, together } from './distortion';

export interface PalettePlan {
  colours: number;
  /** With fewer the picture is no longer itself, and missing the target is better. */
  fewest: number;
  /** Against the raster. */
  scale: number;
  distortion: number;
}

// Text and flat drawings stay under this error with a few colours; photos never do.
const bearableError = 30;
const fewestForPhotos = 16;

/** Twice the side takes about 2^1.35 times the bytes. */
export const bytesPerSide = 1.35;

/** Shrinking blends colours and ends exact repeats, which a large palette pays for. */
const shrinkCost = (colours: number): number => 1 + 0.06 * Math.log2(colours);

/** The scale at which a whole picture's `excess` over its budget is gone. */
export const fittingScale = (excess: number, colours: number): number =>
  (excess * shrinkCost(colours)) ** (-1 / bytesPerSide);

/** The palette between two forecasts that comes to these bytes. */
const between = (low: Forecast, high: Forecast, bytes: number): Forecast => {
  const part = (bytes - low.bytes) / (high.bytes - low.bytes);
  const colours = Math.floor(
    low.colours * (high.colours / low.colours) ** part,
  );
  const reached =
    Math.log(colours / low.colours) / Math.log(high.colours / low.colours);
  const error = low.error ** (1 - reached) * high.error ** reached;
  return { colours, bytes, error };
};

/**
 * The colours and the scale that should look best within `maxBytes`. Where
 * nothing fits above `leastScale`, it is the plan that comes closest.
 */
export const planPalette = (
  { forecasts, detail }: PaletteSurvey,
  surveyScale: number,
  { maxBytes, leastScale }: Record<'maxBytes' | 'leastScale', number>,
): PalettePlan => {
  const budget = maxBytes * surveyScale ** bytesPerSide;
  const fewest = Math.min(
    fewestForPhotos,
    forecasts.find(({ error }) => error <= bearableError)?.colours ?? Infinity,
  );
  const filling = forecasts.flatMap((low, at) => {
    const high = forecasts[at + 1];
    const straddles = high && low.bytes <= budget && high.bytes > budget;
    return straddles ? [between(low, high, budget)] : [];
  });
  const plans = [...forecasts, ...filling].map(({ colours, bytes, error }) => {
    // A surveyed copy has paid for its shrinking already.
    const excess = bytes / budget / (surveyScale < 1 ? shrinkCost(colours) : 1);
    const scale = bytes <= budget ? 1 : fittingScale(excess, colours);
    const distortion = together(
      paletteDistortion(error),
      shrinkDistortion(scale / surveyScale, detail),
    );
    return { colours, fewest, scale, distortion };
  });
  const allowed = plans.filter(
    ({ colours, scale }) => colours >= fewest && scale >= leastScale,
  );
  if (allowed.length === 0) {
    return { colours: fewest, fewest, scale: leastScale, distortion: Infinity };
  }
  return allowed.reduce((a, b) => (b.distortion < a.distortion ? b : a));
};
