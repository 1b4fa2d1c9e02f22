import { lookupOf } from './huffman';
import type { BlockTables, SkipUnits } from './layer';
import type { Strides } from './strides';
import { endsBlock, measureStride, stridesOf, unmeasured } from './strides';

/** The bit after one block; Infinity for an unknown code. */
const skipBlock = (
  data: Uint8Array,
  from: number,
  dcLengths: Uint8Array,
  ac: Strides | undefined,
): number => {
  let at = (from >> 3) + 3;
  let bits =
    (data[at - 3] ?? 0) * 65536 +
    (data[at - 2] ?? 0) * 256 +
    (data[at - 1] ?? 0);
  let spare = 8 - (from & 7);
  const dcLength = dcLengths[(bits >> spare) & 0xffff];
  if (!dcLength) return Infinity;
  if (!ac) return from + dcLength;
  spare -= dcLength;

  const { coefficients, lengths, single } = ac;
  for (let left = 63; left > 0;) {
    for (; spare < 0; spare += 16, at += 2) {
      bits = (bits << 16) + (data[at] ?? 0) * 256 + (data[at + 1] ?? 0);
    }
    const window = (bits >> spare) & 0xffff;
    const covered = coefficients[window] as number;
    if (covered < left) {
      spare -= lengths[window] as number;
      left -= covered;
    } else if (covered === unmeasured) {
      measureStride(ac, window);
    } else if (covered >= endsBlock && covered - endsBlock < left) {
      spare -= lengths[window] as number;
      break;
    } else {
      // The block may fill up part of the way through the stride.
      const length = single.lengths[window];
      if (!length) return Infinity;
      spare -= length;
      left -= 1 + (single.runs[window] ?? 0);
    }
  }
  return at * 8 - 16 - spare;
};

/** For a sequential layer, or a progressive one that begins the DC coefficients. */
export const blockSkipper = (blocks: BlockTables[]): SkipUnits => {
  const made = new Map<Uint8Array | undefined, Strides | undefined>();
  for (const { ac } of blocks)
    made.set(ac, made.get(ac) ?? (ac && stridesOf(ac)));
  const acStrides = blocks.map(({ ac }) => made.get(ac));
  const dcLengths = blocks.map(({ dc }) => dc && lookupOf(dc).lengths);

  return (data, position, until) => {
    const end = data.length * 8;
    for (let { bit } = position; position.unit < until; position.unit++) {
      for (let index = 0, dc; (dc = dcLengths[index]); index++) {
        bit = skipBlock(data, bit, dc, acStrides[index]);
        if (bit > end) return;
      }
      position.bit = bit;
    }
  };
};
