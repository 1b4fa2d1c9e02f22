import { u8 } from '../bytes';
import { lookupOf } from '../coding/huffman';
import type {
  BlockTables,
  LayerCoding,
  Position,
  SkipUnits,
} from '../coding/layer';
import { cutOff } from '../refusals';

// Ten blocks of two codes and a value each, or one code and 63 bare bits.
const longestUnitBytes = 64;

/** The bits of a table's lowest symbol, with the least value that it can take. */
const lowestCode = (table: Uint8Array | undefined): string => {
  if (!table) return '';
  const symbol = Math.min(...table.subarray(17));
  const { lengths, runs, sizes } = lookupOf(table);
  const window = lengths.findIndex(
    (length, at) => length > 0 && runs[at] === 0 && sizes[at] === symbol,
  );
  // An AC table needs symbol 0, which ends a block.
  if (window < 0 || (u8(table, 0) >= 0x10 && symbol > 0)) throw cutOff();
  const code = window
    .toString(2)
    .padStart(16, '0')
    .slice(0, u8(lengths, window) - symbol);
  return code + '1'.padEnd(symbol, '0').slice(0, symbol);
};

/**
 * Codes the units from `position` up to `until` with no detail, in the colour of
 * the last whole one. Gives the data from that position's byte on.
 */
export type FillBlank = (
  data: Uint8Array,
  position: Position,
  until: number,
) => Uint8Array;

export const blankFiller = (
  { blocks }: LayerCoding,
  skip: SkipUnits,
): FillBlank => {
  const blankBlock = ({ dc, ac }: BlockTables): string =>
    lowestCode(dc) + lowestCode(ac);
  let blankUnit: string | undefined;
  return (data, position, until) => {
    blankUnit ??= blocks.map(blankBlock).join('');
    const filled = new Uint8Array(
      2 + (until - position.unit) * longestUnitBytes,
    );
    filled[0] = u8(data, position.bit >> 3) & (0xff00 >> (position.bit & 7));
    position.bit &= 7;
    for (let { unit } = position; unit < until; unit++) {
      [...(position.emptyBlocks > 0 ? '' : blankUnit)].forEach(
        (digit, index) => {
          const bit = position.bit + index;
          filled[bit >> 3] =
            u8(filled, bit >> 3) | (Number(digit) << (7 - (bit & 7)));
        },
      );
      skip(filled, position, unit + 1);
    }
    return filled;
  };
};
