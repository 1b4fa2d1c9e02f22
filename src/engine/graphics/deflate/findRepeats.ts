'worklet';

const windowSize = 32_768;
const longestRepeat = 258;
const deepestSearch = 12;

/** What a literal byte costs, by the spread of the bytes that start a run. */
const literalBits = (data: Uint8Array): number => {
  const counts = new Uint32Array(256);
  let total = 0;
  for (let at = 1; at < data.length; at += 7) {
    const byte = data[at] ?? 0;
    if (byte === data[at - 1]) continue;
    counts[byte] = (counts[byte] ?? 0) + 1;
    total++;
  }
  return counts.reduce(
    (bits, count) =>
      count ? bits - (count / total) * Math.log2(count / total) : bits,
    0.5,
  );
};

/**
 * LZ77 for rows of palette indices. A token is a literal byte, or a repeat as
 * `distance << 9 | length`. The byte before and the row above are always tried,
 * so runs need no place in the hash chains, where they would cost most of the time.
 */
export const findRepeats = (data: Uint8Array, stride: number): Uint32Array => {
  const end = data.length;
  const tokens = new Uint32Array(end);
  const latest = new Int32Array(65_536).fill(-windowSize);
  const earlier = new Int32Array(windowSize);
  const bitsPerByte = Math.max(2.5, literalBits(data));
  const { clz32, imul, min } = Math;
  let count = 0;
  let hashed = 0;
  let lastFour = 0;
  // A repeat waits a byte, in case a better one starts there.
  let held = 0;
  let heldGain = 0;

  for (let at = 0; at < end;) {
    let chain = -windowSize;
    for (; hashed < at + 4; hashed++) {
      const four = (lastFour << 8) | (data[hashed] ?? 0);
      chain = -windowSize;
      if (four === lastFour || hashed < 3) {
        lastFour = four;
        continue;
      }
      lastFour = four;
      const slot = imul(four, 0x2f0b4c47) >>> 16;
      chain = latest[slot] ?? 0;
      earlier[(hashed - 3) & 0x7fff] = chain;
      latest[slot] = hashed - 3;
    }

    const stop = min(end, at + longestRepeat);
    let best = 0;
    let length = 2;
    let gain = 0;
    for (let tries = 0; tries < deepestSearch && at + length < stop; tries++) {
      const from = tries === 0 ? at - 1 : tries === 1 ? at - stride : chain;
      const distance = at - from;
      if (from < 0 || distance >= windowSize) {
        if (tries > 1) break;
        continue;
      }
      if (tries > 1) chain = earlier[from & 0x7fff] ?? 0;
      if (data[from + length] !== data[at + length]) continue;
      let to = at;
      while (to < stop && data[to] === data[to - distance]) to++;
      const cost = 38 - clz32(distance) + (tries > 1 ? 3 : 1);
      const saved = (to - at) * bitsPerByte - cost;
      if (to - at <= length || saved <= gain) continue;
      length = to - at;
      gain = saved;
      best = (distance << 9) | length;
    }

    if (held && gain <= heldGain + bitsPerByte) {
      tokens[count++] = held;
      at += (held & 511) - 1;
      held = 0;
      continue;
    }
    if (held) tokens[count++] = data[at - 1] ?? 0;
    held = length < 16 ? best : 0;
    heldGain = gain;
    if (!held) tokens[count++] = best || (data[at] ?? 0);
    at += best && !held ? length : 1;
  }
  return tokens.subarray(0, count);
};
