import type { ChosenSettings } from '../model/settings';
import { kilobyte } from '../units';

/** The sizes in bytes that count as on target. */
export interface ByteWindow {
  min: number;
  max: number;
}

/** A result may end under `min` where more bytes add nothing, but never under `atLeast`. */
export interface SizeLimit extends ByteWindow {
  atLeast: number;
}

/**
 * The top counts 1,000 bytes to a KB and the bottom is 90% at 1,024, so a result
 * passes whichever way a portal counts.
 */
export const windowUnder = (max: number): ByteWindow => ({
  min: Math.ceil((max * 9216) / 10_000),
  max,
});

export const limitBetween = (atLeast: number, max: number): SizeLimit => ({
  min: Math.max(atLeast, windowUnder(max).min),
  max,
  atLeast,
});

/** Null in Quality mode. */
export const limitOf = ({
  mode,
  targetKB,
  minKB,
}: Pick<ChosenSettings, 'mode' | 'targetKB' | 'minKB'>): SizeLimit | null =>
  mode === 'target' && targetKB
    ? limitBetween((minKB ?? 0) * 1024, targetKB * kilobyte)
    : null;

export const isWithin = (bytes: number, { min, max }: ByteWindow): boolean =>
  bytes >= min && bytes <= max;
