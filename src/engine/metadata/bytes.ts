import { Buffer } from 'buffer';

// A read past the end gives zeros, so a parser checks lengths, not each read.
export const u8 = (bytes: Uint8Array, at: number): number => bytes[at] ?? 0;

export const u16 = (bytes: Uint8Array, at: number): number =>
  (u8(bytes, at) << 8) | u8(bytes, at + 1);

export const u32 = (bytes: Uint8Array, at: number): number =>
  u16(bytes, at) * 0x10000 + u16(bytes, at + 2);

export const u16le = (bytes: Uint8Array, at: number): number =>
  u8(bytes, at) | (u8(bytes, at + 1) << 8);

export const u24le = (bytes: Uint8Array, at: number): number =>
  u16le(bytes, at) | (u8(bytes, at + 2) << 16);

export const u32le = (bytes: Uint8Array, at: number): number =>
  u16le(bytes, at) + u16le(bytes, at + 2) * 0x10000;

export const littleEndian = (value: number, size: number): number[] =>
  Array.from({ length: size }, (_, index) => (value >>> (8 * index)) & 0xff);

export const bigEndian = (value: number, size: number): number[] =>
  littleEndian(value, size).reverse();

export const bufferOf = (bytes: Uint8Array): Buffer =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

/** A short signature or name, a character per byte. */
export const textAt = (bytes: Uint8Array, at: number, length: number): string =>
  String.fromCharCode(...bytes.subarray(at, at + length));

export const hasText = (bytes: Uint8Array, text: string, at = 0): boolean =>
  textAt(bytes, at, text.length) === text;

export const isZero = (bytes: Uint8Array): boolean =>
  bytes.every((byte) => byte === 0);

export const sum = (values: Iterable<number>): number =>
  Array.from(values).reduce((total, value) => total + value, 0);

export const alignedTo = (step: number, length: number): number =>
  Math.ceil(length / step) * step;

/** Bytes, or text that stands for a byte per character. */
export type Piece = Uint8Array | readonly number[] | string;

export const lengthOf = (pieces: readonly Piece[]): number =>
  sum(pieces.map((piece) => piece.length));

/** Always a fresh array that owns its whole buffer. */
export const join = (pieces: readonly Piece[]): Uint8Array => {
  const joined = new Uint8Array(lengthOf(pieces));
  let at = 0;
  for (const piece of pieces) {
    joined.set(
      typeof piece === 'string' ? Buffer.from(piece, 'latin1') : piece,
      at,
    );
    at += piece.length;
  }
  return joined;
};
