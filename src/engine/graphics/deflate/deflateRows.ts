'worklet';

import { findRepeats } from './findRepeats';
import { writeBlock } from './writeBlock';

const tokensPerBlock = 20_000;

const adler32 = (data: Uint8Array): number => {
  let low = 1;
  let high = 0;
  for (let at = 0; at < data.length;) {
    for (const stop = Math.min(data.length, at + 3800); at < stop; at++) {
      low += data[at] ?? 0;
      high += low;
    }
    low %= 65_521;
    high %= 65_521;
  }
  return (high << 16) | low;
};

/**
 * A zlib stream of a picture's rows. A phone's worklet thread cannot call fflate,
 * and on the drawing thread it is too slow; see docs/development/benchmarks.md.
 */
export const deflateRows = (rows: Uint8Array, stride: number): Uint8Array => {
  const tokens = findRepeats(rows, stride);
  const blocks = Math.max(1, Math.ceil(tokens.length / tokensPerBlock));
  // A token takes at most 48 bits, and a block's codes 300 bytes.
  const stream = new Uint8Array(tokens.length * 6 + blocks * 300 + 8);
  let length = 0;
  let pending = 0;
  let pendingBits = 0;
  const put = (value: number, count: number): void => {
    pending |= (value & ((1 << count) - 1)) << pendingBits;
    for (pendingBits += count; pendingBits >= 8; pendingBits -= 8) {
      stream[length++] = pending;
      pending >>>= 8;
    }
  };

  put(0xda78, 16);
  const size = Math.ceil(tokens.length / blocks);
  for (let block = 1; block <= blocks; block++) {
    const part = tokens.subarray((block - 1) * size, block * size);
    writeBlock(put, part, block === blocks);
  }
  put(0, -pendingBits & 7);
  const checksum = adler32(rows);
  for (let shift = 24; shift >= 0; shift -= 8) put(checksum >>> shift, 8);
  return stream.slice(0, length);
};
