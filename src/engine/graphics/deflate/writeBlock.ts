'worklet';

import { huffmanCode } from './codes';

export type PutBits = (value: number, count: number) => void;

const endOfBlock = 256;
const lengthOrder = [
  16, 17, 18, 0, 8, 7, 9, 6, 10, 5, 11, 4, 12, 3, 13, 2, 14, 1, 15,
];

const tally = (symbols: number[] | Uint16Array, size: number): number[] => {
  const counts = new Array<number>(size).fill(0);
  for (let at = 0; at < symbols.length; at++) {
    const symbol = symbols[at] ?? 0;
    if (symbol < size) counts[symbol] = (counts[symbol] ?? 0) + 1;
  }
  return counts;
};

/** One block of RFC 1951 with codes of its own, from `findRepeats`' tokens. */
export const writeBlock = (
  put: PutBits,
  tokens: Uint32Array,
  isLast: boolean,
): void => {
  const { clz32, max } = Math;
  const symbols = new Uint16Array(tokens.length + 1).fill(endOfBlock);
  const ranges = new Uint16Array(tokens.length).fill(endOfBlock);
  for (let at = 0; at < tokens.length; at++) {
    const token = tokens[at] ?? 0;
    symbols[at] = token;
    if (token < 256) continue;
    const length = (token & 511) - 3;
    const lengthBits = max(0, 29 - clz32(length));
    symbols[at] =
      length === 255 ? 285 : 257 + 4 * lengthBits + (length >> lengthBits);
    const distance = (token >> 9) - 1;
    const distanceBits = max(0, 30 - clz32(distance));
    ranges[at] = 2 * distanceBits + (distance >> distanceBits);
  }
  const main = huffmanCode(tally(symbols, 286), 15);
  const far = huffmanCode(tally(ranges, 30), 15);
  const lengths = main.lengths.concat(far.lengths);
  const header = huffmanCode(tally(lengths, 19), 7);

  put(isLast ? 5 : 4, 3);
  put(29 | (29 << 5) | (15 << 10), 14);
  for (const symbol of lengthOrder) put(header.lengths[symbol] ?? 0, 3);
  for (const length of lengths) {
    put(header.words[length] ?? 0, header.lengths[length] ?? 0);
  }
  for (let at = 0; at < symbols.length; at++) {
    const symbol = symbols[at] ?? 0;
    put(main.words[symbol] ?? 0, main.lengths[symbol] ?? 0);
    if (symbol <= endOfBlock) continue;
    const token = tokens[at] ?? 0;
    const range = ranges[at] ?? 0;
    if (symbol > 264 && symbol < 285) {
      put((token & 511) - 3, (symbol - 261) >> 2);
    }
    put(far.words[range] ?? 0, far.lengths[range] ?? 0);
    if (range > 3) put((token >> 9) - 1, (range >> 1) - 1);
  }
};
