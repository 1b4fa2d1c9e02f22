// A stride passes over several codes of a block at once, which is what makes
// the walk affordable without a JIT. It packs the bits that they take (5 bits),
// whether they end the block (1 bit) and the coefficients that they cover.

const endsBlock = 32;

/** The stride over one code and its value; 0 for no such code. */
export const strideOf = (entry: number): number => {
  if (entry === 0) return 0;
  const bits = (entry >> 8) + (entry & 15);
  const ends = (entry & 15) === 0 && (entry & 0xf0) !== 0xf0;
  return ends ? bits | endsBlock : bits | ((((entry >> 4) & 15) + 1) << 6);
};

/** The stride over every code that lies wholly within these 16 bits. */
export const longestStride = (lookup: Uint16Array, window: number): number => {
  let stride = 0;
  for (let used = 0; used < 16 && !(stride & endsBlock); used = stride & 31) {
    const entry = lookup[(window << used) & 0xffff] ?? 0;
    if (entry === 0 || used + (entry >> 8) > 16) break;
    stride += strideOf(entry);
  }
  return stride;
};
