import { kilobyte } from '../units';

/** The sizes in bytes that count as on target. */
export interface ByteWindow {
  min: number;
  max: number;
}

/**
 * The top counts 1,000 bytes to a KB and the bottom is 90% at 1,024, so a result
 * passes whichever way a portal counts.
 */
export const windowUnder = (max: number): ByteWindow => ({
  min: Math.ceil((max * 9216) / 10_000),
  max,
});

export const targetWindow = (targetKB: number): ByteWindow =>
  windowUnder(targetKB * kilobyte);

export const isWithin = (bytes: number, { min, max }: ByteWindow): boolean =>
  bytes >= min && bytes <= max;
