import type { Size } from '@/engine/picture';

export const countOf = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

const listed = 3;

export const listOf = (names: string[]): string =>
  names.slice(0, listed).join(', ') +
  (names.length > listed ? ` and ${names.length - listed} more` : '');

export const dimensionsOf = ({
  width,
  height,
}: Record<keyof Size, number | null>): string => `${width} × ${height}`;

/** Rounds down, so that nothing is ever "100% smaller". */
export const changeInSize = (before: number, after: number): string => {
  const percent = Math.floor((Math.abs(before - after) / before) * 100);
  if (!percent) return 'about the same';
  return `${percent}% ${after < before ? 'smaller' : 'larger'}`;
};
