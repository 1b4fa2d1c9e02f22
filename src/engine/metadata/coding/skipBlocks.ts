import { bitsAt, symbolLookup } from './huffman';
import type { BlockTables, SkipUnits } from './layer';
import { longestStride, strideOf } from './strides';

interface AcLookups {
  symbols: Uint16Array;
  /** Filled in as windows are met. */
  strides: Uint16Array;
}

/** The bit after a block's 63 AC coefficients; Infinity for an unknown code. */
const skipAc = (
  data: Uint8Array,
  from: number,
  symbols: Uint16Array,
  strides: Uint16Array,
): number => {
  let bit = from;
  for (let left = 63; left > 0;) {
    const at = bit >> 3;
    const three =
      ((data[at] ?? 0) << 16) |
      ((data[at + 1] ?? 0) << 8) |
      (data[at + 2] ?? 0);
    const window = (three >> (8 - (bit & 7))) & 0xffff;
    let stride =
      strides[window] || (strides[window] = longestStride(symbols, window));
    if (stride >> 6 >= left) stride = strideOf(symbols[window] ?? 0);
    if (stride === 0) return Infinity;
    bit += stride & 31;
    if (stride & 32) break;
    left -= stride >> 6;
  }
  return bit;
};

/** For a sequential layer, or a progressive one that begins the DC coefficients. */
export const blockSkipper = (blocks: BlockTables[]): SkipUnits => {
  const made = new Map<Uint8Array, AcLookups>();
  const lookupsOf = (table: Uint8Array): AcLookups => {
    const lookups = made.get(table) ?? {
      symbols: symbolLookup(table),
      strides: new Uint16Array(0x10000),
    };
    made.set(table, lookups);
    return lookups;
  };
  const unit = blocks.map(({ dc, ac }) => ({
    dc: dc && lookupsOf(dc).symbols,
    ac: ac && lookupsOf(ac),
  }));

  return (data, position, until) => {
    const end = data.length * 8;
    for (let { bit } = position; position.unit < until; position.unit++) {
      for (let index = 0, block; (block = unit[index]); index++) {
        const { dc, ac } = block;
        const entry = dc?.[bitsAt(data, bit)];
        if (!entry) return;
        bit += (entry >> 8) + (entry & 15);
        if (ac) bit = skipAc(data, bit, ac.symbols, ac.strides);
        if (bit > end) return;
      }
      position.bit = bit;
    }
  };
};
