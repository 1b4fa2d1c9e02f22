import { u32 } from '../bytes';
import type { Lookup } from './huffman';
import { swapTable } from './huffman';
import type { LayerCoding, SkipUnits } from './layer';

/** How many blocks an end-of-band code declares empty, by the bits after it. */
const emptyRun = (data: Uint8Array, bit: number, power: number): number =>
  power === 0
    ? 1
    : (1 << power) + ((u32(data, bit >> 3) << (bit & 7)) >>> (32 - power));

/**
 * For a layer of AC coefficients. In a refining one, each coefficient that is
 * already non-zero takes one bit with no code. So `nonZero` has 64 flags a block,
 * kept from layer to layer. The first, which DC leaves free, holds the highest
 * place set.
 */
export const bandSkipper =
  (coding: LayerCoding, lookup: Lookup, nonZero: Uint8Array): SkipUnits =>
  (data, position, until) => {
    const { first, last, refines } = coding;
    const { lengths, runs, sizes } = lookup;
    const words = new Uint16Array(data.buffer);
    const swapped = swapTable();
    const added = new Uint32Array(64);
    let { emptyBlocks, unit } = position;
    let at = position.bit >> 4;
    let spare = -16 - (position.bit & 15);
    let bits = 0;
    while (unit < until) {
      const block = 64 * unit;
      const bandEnd = block + last;
      const highest = block + (nonZero[block] as number);
      const refinedTo = refines ? (highest < bandEnd ? highest : bandEnd) : -1;
      let place = block + first;
      let count = 0;
      let garbled = false;
      for (
        const stop = emptyBlocks > 0 ? -1 : bandEnd;
        place <= stop;
        place += 1
      ) {
        for (; spare < 0; spare += 16, at += 1) {
          bits = (bits << 16) | (swapped[words[at] as number] as number);
        }
        const window = (bits >> spare) & 0xffff;
        const size = sizes[window] as number;
        let run = runs[window] as number;
        spare -= lengths[window] as number;
        if (size < 1 && run < 15) {
          garbled = !lengths[window];
          emptyBlocks = emptyRun(data, at * 16 - 16 - spare, run);
          spare -= run;
          break;
        }
        for (; place <= refinedTo; place += 1) {
          if ((nonZero[place] as number) > 0) spare -= 1;
          else if (run > 0) run -= 1;
          else break;
        }
        place += run;
        if (size < 1 || place > bandEnd) continue;
        nonZero[place] = 1;
        added[count] = place;
        count += 1;
      }
      garbled ||= place > bandEnd + 1;
      for (; place <= refinedTo; place += 1) spare -= nonZero[place] as number;
      const bit = at * 16 - 16 - spare;
      if (garbled || bit > data.length * 8) {
        // Only a whole block may leave its mark.
        for (const each of added.subarray(0, count)) nonZero[each] = 0;
        return;
      }
      const lastAdded = count > 0 ? (added[count - 1] as number) : 0;
      if (lastAdded > highest) nonZero[block] = lastAdded - block;
      if (emptyBlocks > 0) emptyBlocks -= 1;
      position.bit = bit;
      position.emptyBlocks = emptyBlocks;
      position.unit = ++unit;
    }
  };
