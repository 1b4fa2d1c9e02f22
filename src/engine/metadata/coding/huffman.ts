import { u8 } from '../bytes';

/** From the next 16 bits to a code's length (high byte) and symbol; 0 if none. */
export const symbolLookup = (table: Uint8Array): Uint16Array => {
  const lookup = new Uint16Array(0x10000);
  let code = 0;
  let symbol = 17;
  for (let length = 1; length <= 16; length++) {
    for (let left = u8(table, length); left > 0; left--) {
      const next = code + (0x10000 >> length);
      lookup.fill((length << 8) | u8(table, symbol++), code, next);
      code = next;
    }
  }
  return lookup;
};

/** The 16 bits from this one on. The hottest loops spell it out to save the call. */
export const bitsAt = (data: Uint8Array, bit: number): number => {
  const at = bit >> 3;
  const three =
    ((data[at] ?? 0) << 16) | ((data[at + 1] ?? 0) << 8) | (data[at + 2] ?? 0);
  return (three >> (8 - (bit & 7))) & 0xffff;
};
