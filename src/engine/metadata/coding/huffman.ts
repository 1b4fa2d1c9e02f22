import { u8 } from '../bytes';

// Without a JIT, a bit operation costs as much as reading a table, and a call
// three times that. So symbols are taken apart beforehand, and each walk keeps
// its own few lines that slide a 16-bit window along the data, and reads
// tables with no fallback.

/** What the code at the start of a window stands for. */
export interface Lookup {
  /** The length of the code and of the value after it; 0 for no such code. */
  lengths: Uint8Array;
  /** The zero coefficients that come before the value. */
  runs: Uint8Array;
  /** The length of the value. */
  sizes: Uint8Array;
}

export const windows = 0x10000;

export const lookupOf = (table: Uint8Array): Lookup => {
  const lengths = new Uint8Array(windows);
  const runs = new Uint8Array(windows);
  const sizes = new Uint8Array(windows);
  let code = 0;
  let at = 17;
  for (let length = 1; length <= 16; length++) {
    for (let left = u8(table, length); left > 0; left--) {
      const symbol = u8(table, at++);
      const next = code + (windows >> length);
      lengths.fill(length + (symbol & 15), code, next);
      runs.fill(symbol >> 4, code, next);
      sizes.fill(symbol & 15, code, next);
      code = next;
    }
  }
  return { lengths, runs, sizes };
};

let swapped: Uint16Array | undefined;

/** Puts a pair of bytes in JPEG's order, as every device is little-endian. */
export const swapTable = (): Uint16Array =>
  (swapped ??= new Uint16Array(windows).map(
    (_, word) => (word << 8) | (word >> 8),
  ));
