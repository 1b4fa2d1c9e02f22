import { bitsAt } from './huffman';
import type { LayerCoding, SkipUnits } from './layer';

/** The first layer of a band of AC coefficients. It notes which are not zero. */
export const bandSkipper =
  (
    { first, last }: LayerCoding,
    lookup: Uint16Array,
    nonZero: Int32Array,
  ): SkipUnits =>
  (data, position, until) => {
    const end = data.length * 8;
    while (position.unit < until) {
      const idle = Math.min(position.emptyBlocks, until - position.unit);
      if (idle > 0) {
        position.emptyBlocks -= idle;
        position.unit += idle;
        continue;
      }
      let { bit } = position;
      let low = 0;
      let high = 0;
      let emptyBlocks = 0;
      for (let place = first; place <= last; place++) {
        const at = bit >> 3;
        const three =
          ((data[at] ?? 0) << 16) |
          ((data[at + 1] ?? 0) << 8) |
          (data[at + 2] ?? 0);
        const entry = lookup[(three >> (8 - (bit & 7))) & 0xffff];
        if (!entry) return;
        const zeros = (entry >> 4) & 15;
        const size = entry & 15;
        bit += (entry >> 8) + size;
        place += zeros;
        if (size > 0) {
          if (place > last) return;
          if (place < 32) low |= 1 << place;
          else high |= 1 << place;
        } else if (zeros < 15) {
          emptyBlocks = (1 << zeros) - 1 + (bitsAt(data, bit) >> (16 - zeros));
          bit += zeros;
          break;
        }
      }
      if (bit > end) return;
      const slot = 2 * position.unit++;
      nonZero[slot] = (nonZero[slot] ?? 0) | low;
      nonZero[slot + 1] = (nonZero[slot + 1] ?? 0) | high;
      position.bit = bit;
      position.emptyBlocks = emptyBlocks;
    }
  };
