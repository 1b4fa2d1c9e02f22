import { diskKey } from './uniqueNames';

interface Stem {
  /** As it was picked. */
  original: string;
  /** What privacy mode left of it. */
  own: string;
  position: number;
}

/** Numbers by position the names that only a time or place told apart, so that they still sort. */
export const keptInOrder = (stems: Stem[]): Stem[] => {
  const originals = new Map<string, Set<string>>();
  for (const { own, original } of stems) {
    const alike = originals.get(diskKey(own)) ?? new Set();
    originals.set(diskKey(own), alike.add(diskKey(original)));
  }
  const last = Math.max(10, ...stems.map(({ position }) => position));
  const digits = String(last).length;
  return stems.map((stem) => {
    const { own, original, position } = stem;
    if (own === original || originals.get(diskKey(own))?.size === 1)
      return stem;
    return { ...stem, own: `${own}_${String(position).padStart(digits, '0')}` };
  });
};
