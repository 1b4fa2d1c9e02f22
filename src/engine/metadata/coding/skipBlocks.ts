import { lookupOf, swapTable } from './huffman';
import type { BlockTables, SkipUnits } from './layer';
import { endsBlock, measureStride, stridesOf, unmeasured } from './strides';

/** For a sequential layer, or a progressive one that begins the DC coefficients. */
export const blockSkipper = (blocks: BlockTables[]): SkipUnits => {
  const acStrides = blocks.map(({ ac }) => ac && stridesOf(ac));
  const dcLengths = blocks.map(({ dc }) => dc && lookupOf(dc).lengths);

  return (data, position, until) => {
    const words = new Uint16Array(data.buffer);
    const swapped = swapTable();
    const end = data.length * 8;
    let at = position.bit >> 4;
    let spare = -16 - (position.bit & 15);
    let bits = 0;
    for (; position.unit < until; position.unit++) {
      for (let index = 0, dc; (dc = dcLengths[index]); index++) {
        for (; spare < 0; spare += 16, at += 1) {
          bits = (bits << 16) | (swapped[words[at] as number] as number);
        }
        const dcLength = dc[(bits >> spare) & 0xffff] as number;
        if (dcLength < 1) return;
        spare -= dcLength;
        const ac = acStrides[index];
        if (!ac) continue;
        const { coefficients, lengths } = ac;
        for (let left = 63; left > 0;) {
          for (; spare < 0; spare += 16, at += 1) {
            bits = (bits << 16) | (swapped[words[at] as number] as number);
          }
          const window = (bits >> spare) & 0xffff;
          const covered = coefficients[window] as number;
          if (covered < left) {
            spare -= lengths[window] as number;
            left -= covered;
          } else if (covered >= unmeasured) {
            measureStride(ac, window);
          } else if (covered >= endsBlock && covered - endsBlock < left) {
            spare -= lengths[window] as number;
            break;
          } else {
            // The block may fill up part of the way through the stride.
            const length = ac.single.lengths[window];
            if (!length) return;
            spare -= length;
            left -= 1 + (ac.single.runs[window] as number);
          }
        }
      }
      const bit = at * 16 - 16 - spare;
      if (bit > end) return;
      position.bit = bit;
    }
  };
};
