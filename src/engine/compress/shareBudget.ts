import { sum } from '../units';

export interface Need {
  /** How busy the picture is, against the others. */
  weight: number;
  /** The least that its file can shrink to, and the most that it can use. */
  least: number;
  most: number;
}

const shareAt = (level: number, { weight, least, most }: Need): number =>
  Math.min(most, Math.max(least, Math.floor(level * weight)));

const halvings = 48;

/**
 * Shares in proportion to weight that fill the budget, where a file that needs
 * less takes less and one that cannot shrink so far takes more.
 */
export const shareBudget = (
  budget: number,
  needs: Need[],
): ((need: Need) => number) => {
  let low = 0;
  let high = (budget + 1) / Math.min(...needs.map(({ weight }) => weight));
  for (let step = 0; step < halvings; step++) {
    const level = (low + high) / 2;
    if (sum(needs.map((need) => shareAt(level, need))) <= budget) low = level;
    else high = level;
  }
  return (need) => shareAt(low, need);
};
