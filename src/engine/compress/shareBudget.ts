import { sum } from '../units';

/** The least that a file can shrink to, and the most that it can use. */
export interface Need {
  least: number;
  most: number;
}

const shareAt = (level: number, { least, most }: Need): number =>
  Math.min(most, Math.max(least, level));

/**
 * The highest equal share that fits the budget, where a file that needs less
 * takes less and one that cannot shrink so far takes more.
 */
export const shareBudget = (
  budget: number,
  needs: Need[],
): ((need: Need) => number) => {
  let low = 0;
  for (let high = budget; low < high;) {
    const level = Math.ceil((low + high) / 2);
    if (sum(needs.map((need) => shareAt(level, need))) <= budget) low = level;
    else high = level - 1;
  }
  return (need) => shareAt(low, need);
};
