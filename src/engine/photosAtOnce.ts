import type { Codec } from './ports';

/**
 * A photo also waits for the storage and the screen, so a short batch is quicker in
 * one round than in two. A long one keeps to the lanes, which bound its memory.
 */
export const photosAtOnce = (count: number, { lanes }: Codec): number =>
  count <= 2 * lanes ? 2 * lanes : lanes;
