import type { Size } from '../picture';

/** Straight RGBA, a byte each, starting on a multiple of four in its buffer. */
export interface Pixels extends Size {
  data: Uint8Array | Uint8ClampedArray;
}
