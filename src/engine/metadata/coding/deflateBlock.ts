import { u24le } from '../bytes';
import type { BlockCodes } from './deflateCodes';
import { codeOf, entryOf } from './deflateCodes';

export interface Reader {
  data: Uint8Array;
  bit: number;
  /** The bytes that the stream so far inflates to. */
  size: number;
}

const peek = ({ data, bit }: Reader): number =>
  u24le(data, bit >>> 3) >> (bit & 7);

export const take = (reader: Reader, count: number): number => {
  const bits = peek(reader) & ((1 << count) - 1);
  reader.bit += count;
  return bits;
};

const lengthOrder = [
  16, 17, 18, 0, 8, 7, 9, 6, 10, 5, 11, 4, 12, 3, 13, 2, 14, 1, 15,
];

/** The codes that a dynamic block declares; null if they are garbled. */
export const readCodes = (reader: Reader): BlockCodes | null => {
  const literalCount = 257 + take(reader, 5);
  const lengths = new Uint8Array(literalCount + 1 + take(reader, 5));
  const ofLengths = new Uint8Array(lengthOrder.length);
  for (const symbol of lengthOrder.slice(0, 4 + take(reader, 4))) {
    ofLengths[symbol] = take(reader, 3);
  }
  const code = codeOf(ofLengths);
  for (let at = 0; at < lengths.length;) {
    const entry = entryOf(code, peek(reader));
    if (entry === 0) return null;
    reader.bit += entry & 15;
    const symbol = entry >> 4;
    if (symbol < 16) lengths[at++] = symbol;
    else if (symbol === 17) at += 3 + take(reader, 3);
    else if (symbol === 18) at += 11 + take(reader, 7);
    else lengths.fill(lengths[at - 1] ?? 0, at, (at += 3 + take(reader, 2)));
  }
  return {
    literals: codeOf(lengths.subarray(0, literalCount)),
    distances: codeOf(lengths.subarray(literalCount)),
  };
};

/** Counts what a block's codes stand for, up to its end or about byte `until`. */
export const skipCodes = (
  reader: Reader,
  { literals, distances }: BlockCodes,
  until: number,
): 'ended' | 'paused' | 'garbled' => {
  const { data } = reader;
  const quickLiterals = literals.quick;
  const quickDistances = distances.quick;
  let { size } = reader;
  let at = (reader.bit >>> 3) + 1;
  let held = 8 - (reader.bit & 7);
  let bits = (data[at - 1] ?? 0) >> (8 - held);
  let outcome: ReturnType<typeof skipCodes> = 'paused';
  for (;;) {
    if (held < 15) {
      if (at > until) break;
      bits |= ((data[at++] ?? 0) | ((data[at++] ?? 0) << 8)) << held;
      held += 16;
    }
    let entry = quickLiterals[bits & 1023] || entryOf(literals, bits);
    let used = entry & 15;
    bits >>= used;
    held -= used;
    if (entry < 256 << 4) {
      if (entry === 0) return 'garbled';
      size++;
      continue;
    }
    const length = (entry >> 4) - 257;
    if (length < 0) {
      outcome = 'ended';
      break;
    }
    if (length < 8) size += length + 3;
    else if (length === 28) size += 258;
    else {
      if (held < 5) {
        bits |= (data[at++] ?? 0) << held;
        held += 8;
      }
      used = (length >> 2) - 1;
      size += 3 + ((4 + (length & 3)) << used) + (bits & ((1 << used) - 1));
      bits >>= used;
      held -= used;
    }
    if (held < 15) {
      bits |= ((data[at++] ?? 0) | ((data[at++] ?? 0) << 8)) << held;
      held += 16;
    }
    entry = quickDistances[bits & 1023] || entryOf(distances, bits);
    if (entry === 0) return 'garbled';
    used = (entry & 15) + (entry < 4 << 4 ? 0 : (entry >> 5) - 1);
    if (held < used) {
      used -= held;
      bits = (data[at++] ?? 0) | ((data[at++] ?? 0) << 8);
      held = 16;
    }
    bits >>= used;
    held -= used;
  }
  reader.bit = at * 8 - held;
  reader.size = size;
  return outcome;
};
