import { u24le, u8 } from '../bytes';
import type { Code } from './deflateCodes';
import { codeOf } from './deflateCodes';

export interface Reader {
  data: Uint8Array;
  bit: number;
  /** The bytes that the stream so far inflates to. */
  size: number;
}

export interface BlockCodes {
  /** Values are the bytes that a code adds, or minus its symbol where it takes more to tell. */
  literals: Code;
  /** Values are the bits that follow a code, plus one. */
  distances: Code;
}

const peek = ({ data, bit }: Reader): number =>
  u24le(data, bit >>> 3) >> (bit & 7);

export const take = (reader: Reader, count: number): number => {
  const bits = peek(reader) & ((1 << count) - 1);
  reader.bit += count;
  return bits;
};

const literalMeanings = Array.from({ length: 286 }, (_, symbol) => {
  if (symbol < 256) return 1;
  if (symbol === 285) return 258;
  return symbol > 256 && symbol < 265 ? symbol - 254 : -symbol;
});
const distanceMeanings = Array.from({ length: 30 }, (_, symbol) =>
  Math.max(1, symbol >> 1),
);

const codesOf = (literals: Uint8Array, distances: Uint8Array): BlockCodes => ({
  literals: codeOf(literals, literalMeanings),
  distances: codeOf(distances, distanceMeanings),
});

export const fixedCodes = (): BlockCodes =>
  codesOf(
    new Uint8Array(288).fill(8).fill(9, 144, 256).fill(7, 256, 280),
    new Uint8Array(32).fill(5),
  );

const lengthOrder = [
  16, 17, 18, 0, 8, 7, 9, 6, 10, 5, 11, 4, 12, 3, 13, 2, 14, 1, 15,
];
const lengthSymbols = lengthOrder.map((_, symbol) => symbol);

/** The codes that a dynamic block declares; null if they are garbled. */
export const readCodes = (reader: Reader): BlockCodes | null => {
  const literalCount = 257 + take(reader, 5);
  const lengths = new Uint8Array(literalCount + 1 + take(reader, 5));
  const ofLengths = new Uint8Array(lengthOrder.length);
  for (const symbol of lengthOrder.slice(0, 4 + take(reader, 4))) {
    ofLengths[symbol] = take(reader, 3);
  }
  const code = codeOf(ofLengths, lengthSymbols);
  for (let at = 0; at < lengths.length;) {
    const index = peek(reader) & 127;
    const symbol = code.values[index] ?? 0;
    if (!code.lengths[index]) return null;
    reader.bit += u8(code.lengths, index);
    if (symbol < 16) lengths[at++] = symbol;
    else if (symbol === 17) at += 3 + take(reader, 3);
    else if (symbol === 18) at += 11 + take(reader, 7);
    else lengths.fill(lengths[at - 1] ?? 0, at, (at += 3 + take(reader, 2)));
  }
  return codesOf(
    lengths.subarray(0, literalCount),
    lengths.subarray(literalCount),
  );
};
