import { touchTarget } from '@/constants';

export const doubleTapMs = 500;

export interface Tap {
  /** Tells one control from another. */
  control: string;
  time: number;
  /** A key or a screen reader has no place. */
  x?: number;
  y?: number;
}

let last: Tap | null = null;

/**
 * False for the second half of a double tap, which would land on whatever the first
 * brought under the finger. Only a repeatable control takes both halves.
 */
export const acceptsTap = (tap: Tap, repeatable: boolean): boolean => {
  const isSecond =
    last?.x &&
    last.y &&
    tap.x &&
    tap.y &&
    tap.time - last.time < doubleTapMs &&
    Math.hypot(tap.x - last.x, tap.y - last.y) < touchTarget;
  if (isSecond && !(repeatable && tap.control === last?.control)) return false;
  last = tap;
  return true;
};
