import type { Lookup } from './huffman';
import { lookupOf, windows } from './huffman';

/** Added to a stride's coefficients where it ends the block. */
export const endsBlock = 128;
export const unmeasured = 255;

/** A stride passes over all the AC codes in one window at once. */
export interface Strides {
  single: Lookup;
  lengths: Uint8Array;
  coefficients: Uint8Array;
}

// A file is walked to cut it and again to check it, and one camera's files share their tables.
const recent = new Map<string, Strides>();
const mostRecent = 8;

export const stridesOf = (table: Uint8Array): Strides => {
  const key = table.join();
  const known = recent.get(key);
  if (known) return known;
  const strides = {
    single: lookupOf(table),
    lengths: new Uint8Array(windows),
    coefficients: new Uint8Array(windows).fill(unmeasured),
  };
  if (recent.size === mostRecent) recent.clear();
  recent.set(key, strides);
  return strides;
};

/** Measured as windows are met, since a small picture meets few of them. */
export const measureStride = (strides: Strides, window: number): void => {
  const { lengths, runs, sizes } = strides.single;
  let length = 0;
  let coefficients = 0;
  while (length < 16 && coefficients < 64) {
    const rest = (window << length) & 0xffff;
    const step = lengths[rest];
    const size = sizes[rest] as number;
    if (!step || length + step - size > 16) break;
    const run = runs[rest] as number;
    length += step;
    coefficients += size === 0 && run < 15 ? endsBlock : run + 1;
  }
  strides.lengths[window] = length;
  // An unknown code gets a stride too long to take.
  strides.coefficients[window] = coefficients || 64;
};
