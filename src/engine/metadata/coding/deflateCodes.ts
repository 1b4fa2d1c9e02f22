const quickBits = 11;
const quickSize = 1 << quickBits;

/** A Huffman code of deflate. Its tables go by the next 11 bits. */
export interface Code {
  /** What each symbol stands for; 0 where there is none. */
  values: Int16Array;
  lengths: Uint8Array;
  /** A longer code's index, by its bits with a one in front to mark their length. */
  long: Map<number, number>;
}

export const codeOf = (codeLengths: Uint8Array, meanings: number[]): Code => {
  const values = new Int16Array(quickSize + codeLengths.length);
  const lengths = new Uint8Array(values.length);
  const long = new Map<number, number>();
  // Deflate stores codes backwards, so the counter carries from the top.
  let backwards = 0;
  for (let length = 1; length <= 15; length++) {
    const step = 1 << length;
    let symbol = codeLengths.indexOf(length);
    for (; symbol >= 0; symbol = codeLengths.indexOf(length, symbol + 1)) {
      const index = length > quickBits ? quickSize + symbol : backwards;
      if (length > quickBits) long.set(step + backwards, index);
      values[index] = meanings[symbol] ?? 0;
      lengths[index] = length;
      let carry = step >> 1;
      for (; backwards & carry; carry >>= 1) backwards ^= carry;
      backwards |= carry;
    }
    // The codes so far hold whatever the next bit is.
    if (length < quickBits) {
      values.set(values.subarray(0, step), step);
      lengths.set(lengths.subarray(0, step), step);
    }
  }
  return { values, lengths, long };
};

/** Where the tables hold the long code that these bits begin with, if there is one. */
export const longIndex = ({ long }: Code, bits: number): number => {
  for (let mark = 2 * quickSize; mark <= 0x8000; mark *= 2) {
    const index = long.get(mark + (bits & (mark - 1)));
    if (index) return index;
  }
  return bits & (quickSize - 1);
};
