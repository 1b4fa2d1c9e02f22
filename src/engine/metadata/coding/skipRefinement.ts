import { bitsAt } from './huffman';
import type { LayerCoding, SkipUnits } from './layer';

const countBits = (bits: number): number => {
  const pairs = bits - ((bits >>> 1) & 0x55555555);
  const fours = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return (((fours + (fours >>> 4)) & 0x0f0f0f0f) % 255) | 0;
};

/** Of 64 flags in two halves, how many are set from this place on. */
const countFrom = (low: number, high: number, place: number): number => {
  if (place < 32) return countBits(low >>> place) + countBits(high >>> 0);
  return place < 64 ? countBits(high >>> place) : 0;
};

/**
 * A later layer of a band. Each coefficient that is already non-zero takes one
 * bit with no code, so the walk needs what earlier layers noted.
 */
export const refinementSkipper =
  (
    { first, last }: LayerCoding,
    lookup: Uint16Array,
    nonZero: Int32Array,
  ): SkipUnits =>
  (data, position, until) => {
    const end = data.length * 8;
    const lowBand = last < 32 ? -1 >>> (31 - last) : -1;
    const highBand = last < 32 ? 0 : -1 >>> (63 - last);
    for (let { bit, emptyBlocks, unit } = position; unit < until;) {
      let low = nonZero[2 * unit] ?? 0;
      let high = nonZero[2 * unit + 1] ?? 0;
      let place = first;
      while (emptyBlocks === 0 && place <= last) {
        const at = bit >> 3;
        const three =
          ((data[at] ?? 0) << 16) |
          ((data[at + 1] ?? 0) << 8) |
          (data[at + 2] ?? 0);
        const entry = lookup[(three >> (8 - (bit & 7))) & 0xffff];
        if (!entry) return;
        let zeros = (entry >> 4) & 15;
        const size = entry & 15;
        bit += (entry >> 8) + size;
        if (size === 0 && zeros < 15) {
          emptyBlocks = (1 << zeros) + (bitsAt(data, bit) >> (16 - zeros));
          bit += zeros;
          break;
        }
        for (; place <= last; place++) {
          if (((place < 32 ? low : high) >> place) & 1) bit++;
          else if (zeros-- === 0) break;
        }
        if (size > 0) {
          if (size > 1 || place > last) return;
          if (place < 32) low |= 1 << place;
          else high |= 1 << place;
        }
        place++;
      }
      if (emptyBlocks > 0) {
        if (low | high) bit += countFrom(low & lowBand, high & highBand, place);
        emptyBlocks--;
      }
      if (bit > end) return;
      nonZero[2 * unit] = low;
      nonZero[2 * unit + 1] = high;
      position.bit = bit;
      position.emptyBlocks = emptyBlocks;
      position.unit = ++unit;
    }
  };
