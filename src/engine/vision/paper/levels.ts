'worklet';

/** A cover's black, as it comes back from a JPEG. */
export const pureBlack = 12;
/** No paper is darker. Dividing by less would turn the noise in black to white. */
export const dimmestPaper = 40;

/** The level that this share of them lie at or below. */
export const quantile = (
  levels: Uint8Array | number[],
  share: number,
): number => {
  const counts = new Uint32Array(256);
  for (const level of levels) counts[level] = (counts[level] ?? 0) + 1;
  let left = Math.max(1, share * levels.length);
  const found = counts.findIndex((count) => (left -= count) <= 0);
  return found < 0 ? 255 : found;
};

/** A byte would wrap round instead. */
export const clampLevel = (level: number): number =>
  Math.max(0, Math.min(255, Math.round(level)));
