'worklet';

import type { OpenCv } from '../openCv';
import { clampLevel, quantile } from './levels';
import type { Page } from './page';
import { levelsOf } from './planes';

/** A well exposed page has its paper at this share of white. */
const exposure = 0.85;

/**
 * The light to take off. A photo is brightened only as far as the page is dim,
 * and evenly, so that neither its highlights nor a card's tint burn it out.
 */
export const lightToRemove = <Image>(
  cv: OpenCv<Image>,
  colour: Image,
  { grid, light, photos }: Page,
): Image => {
  const seen = levelsOf(cv, cv.interpolate(colour, grid));
  const lifted = light.slice();
  for (const cells of photos) {
    for (let plane = 0; plane < 3; plane++) {
      const within = (levels: Uint8Array) =>
        cells.map((cell) => levels[3 * cell + plane] ?? 0);
      const white = Math.max(
        quantile(within(light), 0.5),
        quantile(within(seen), 0.97),
      );
      for (const cell of cells)
        lifted[3 * cell + plane] = clampLevel(white / exposure);
    }
  }
  return cv.fromSamples(lifted, grid);
};
