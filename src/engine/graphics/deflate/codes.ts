'worklet';

/** The depth of each symbol in a Huffman tree over these counts. */
const treeDepths = (counts: number[]): number[] => {
  const depths = counts.map(() => 0);
  const trees = counts
    .map((count, symbol) => ({ count, symbols: [symbol] }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
  for (;;) {
    const [a, b] = [trees.pop(), trees.pop()];
    if (!a || !b) return depths;
    const symbols = a.symbols.concat(b.symbols);
    for (const symbol of symbols) depths[symbol] = (depths[symbol] ?? 0) + 1;
    const count = a.count + b.count;
    let place = trees.length;
    while ((trees[place - 1]?.count ?? Infinity) <= count) place--;
    trees.splice(place, 0, { count, symbols });
  }
};

export interface HuffmanCode {
  lengths: number[];
  /** Reversed, as deflate sends a code's first bit lowest. */
  words: number[];
}

/** The canonical code of RFC 1951, with no word longer than `longest`. */
export const huffmanCode = (seen: number[], longest: number): HuffmanCode => {
  // Decoders refuse a code of fewer than two words.
  let counts = seen.map((count, symbol) => count || (symbol < 2 ? 1 : 0));
  let lengths = treeDepths(counts);
  while (Math.max(...lengths) > longest) {
    counts = counts.map((count) => Math.ceil(count / 4));
    lengths = treeDepths(counts);
  }
  const words = lengths.map(() => 0);
  for (let length = 1, next = 0; length <= longest; length++, next <<= 1) {
    for (let symbol = 0; symbol < lengths.length; symbol++) {
      if (lengths[symbol] !== length) continue;
      let word = 0;
      for (let bit = 0; bit < length; bit++) {
        word = (word << 1) | ((next >> bit) & 1);
      }
      words[symbol] = word;
      next++;
    }
  }
  return { lengths, words };
};
