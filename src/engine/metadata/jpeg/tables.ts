import { sum, u8 } from '../bytes';

const split = (
  body: Uint8Array,
  lengthAt: (at: number) => number,
): Uint8Array[] => {
  const tables: Uint8Array[] = [];
  for (let at = 0; ;) {
    const end = at + lengthAt(at);
    if (end > body.length) return tables;
    tables.push(body.subarray(at, end));
    at = end;
  }
};

// Each gives the whole tables at the start of a segment, and not what follows.

export const quantisationTables = (body: Uint8Array): Uint8Array[] =>
  split(body, (at) => {
    if (u8(body, at) & ~0x13) return Infinity;
    return u8(body, at) & 0x10 ? 129 : 65;
  });

export const huffmanTables = (body: Uint8Array): Uint8Array[] =>
  split(body, (at) => {
    const symbols = sum(body.subarray(at + 1, at + 17));
    return u8(body, at) & ~0x13 || symbols > 256 ? Infinity : 17 + symbols;
  });

export const arithmeticTables = (body: Uint8Array): Uint8Array[] =>
  split(body, (at) => (u8(body, at) & ~0x13 ? Infinity : 2));
