import type { BlockCodes, Reader } from './deflateBlock';
import { longIndex } from './deflateCodes';

/**
 * Counts what a block's codes stand for, up to its end or about word `until`.
 * `words` are the reader's data, two bytes at a time.
 */
export const skipCodes = (
  reader: Reader,
  words: Uint16Array,
  { literals, distances }: BlockCodes,
  until: number,
): 'ended' | 'paused' | 'garbled' => {
  const { values, lengths } = literals;
  const { values: distanceValues, lengths: distanceLengths } = distances;
  let { size } = reader;
  let at = reader.bit >>> 4;
  let held = 16 - (reader.bit & 15);
  let bits = (words[at++] as number) >> (16 - held);
  let outcome: 'ended' | 'paused' = 'paused';
  for (;;) {
    if (held < 15) {
      if (at > until) break;
      bits += (words[at++] as number) << held;
      held += 16;
    }
    let index = bits & 2047;
    let value = values[index] as number;
    if (value === 0)
      value = values[(index = longIndex(literals, bits))] as number;
    let used = lengths[index] as number;
    bits >>= used;
    held -= used;
    if (value > 0) {
      size += value;
      if (value < 2) continue;
    } else if (value < -256) {
      if (held < 5) {
        bits += (words[at++] as number) << held;
        held += 16;
      }
      const step = -value - 261;
      used = step >> 2;
      size += 3 + ((4 + (step & 3)) << used) + (bits & ((1 << used) - 1));
      bits >>= used;
      held -= used;
    } else {
      if (value === 0) return 'garbled';
      outcome = 'ended';
      break;
    }

    if (held < 15) {
      bits += (words[at++] as number) << held;
      held += 16;
    }
    index = bits & 2047;
    value = distanceValues[index] as number;
    if (value < 1) {
      value = distanceValues[(index = longIndex(distances, bits))] as number;
      if (value < 1) return 'garbled';
    }
    used = (distanceLengths[index] as number) + value - 1;
    if (held < used) {
      used -= held;
      bits = words[at++] as number;
      held = 16;
    }
    bits >>= used;
    held -= used;
  }
  reader.bit = at * 16 - held;
  reader.size = size;
  return outcome;
};
