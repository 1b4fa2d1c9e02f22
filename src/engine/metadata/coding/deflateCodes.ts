export const quickBits = 10;

/** A Huffman code of deflate. An entry is a symbol times 16 plus its length. */
export interface Code {
  /** By the next bits; 0 where the code is longer than they are. */
  quick: Uint16Array;
  /** By a longer code's bits, with a one in front to mark its length. */
  long: Map<number, number>;
}

export const codeOf = (lengths: Uint8Array): Code => {
  const quick = new Uint16Array(1 << quickBits);
  const long = new Map<number, number>();
  // Deflate stores codes backwards, so the counter carries from the top.
  let backwards = 0;
  for (let length = 1; length <= 15; length++) {
    let symbol = lengths.indexOf(length);
    for (; symbol >= 0; symbol = lengths.indexOf(length, symbol + 1)) {
      const entry = (symbol << 4) | length;
      const step = 1 << length;
      if (length > quickBits) long.set(step | backwards, entry);
      else
        for (let at = backwards; at < 1 << quickBits; at += step)
          quick[at] = entry;
      let carry = step >> 1;
      for (; backwards & carry; carry >>= 1) backwards ^= carry;
      backwards |= carry;
    }
  }
  return { quick, long };
};

/** The entry for the code that these bits begin with; 0 if none. */
export const entryOf = ({ quick, long }: Code, bits: number): number => {
  let entry = quick[bits & (quick.length - 1)];
  for (let mark = 2 << quickBits; !entry && mark <= 0x8000; mark <<= 1) {
    entry = long.get(mark | (bits & (mark - 1)));
  }
  return entry ?? 0;
};

export interface BlockCodes {
  literals: Code;
  distances: Code;
}

export const fixedCodes = (): BlockCodes => ({
  literals: codeOf(
    new Uint8Array(288).fill(8).fill(9, 144, 256).fill(7, 256, 280),
  ),
  distances: codeOf(new Uint8Array(32).fill(5)),
});
