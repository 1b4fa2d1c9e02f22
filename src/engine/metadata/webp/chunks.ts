import type { Piece } from '../bytes';
import { lengthOf, littleEndian, textAt, u32le } from '../bytes';
import { cutOff } from '../refusals';

export interface Chunk {
  type: string;
  data: Uint8Array;
}

const drawingTypes = ['VP8 ', 'VP8L', 'ALPH', 'ANMF'];

export const splitChunks = (list: Uint8Array): Chunk[] => {
  const chunks: Chunk[] = [];
  for (let at = 0; at + 8 <= list.length;) {
    const type = textAt(list, at, 4);
    const size = u32le(list, at + 4);
    const end = at + 8 + size;
    if (end > list.length && drawingTypes.includes(type)) throw cutOff();
    chunks.push({ type, data: list.subarray(at + 8, end) });
    // Some writers leave out the byte that pads a chunk to an even length.
    const unpadded = /^(EXIF|XMP |VP8[ L]|ANMF)$/.test(textAt(list, end, 4));
    at = end + (unpadded ? 0 : size % 2);
  }
  return chunks;
};

export const readChunks = (
  bytes: Uint8Array,
): { chunks: Chunk[]; trailer: Uint8Array } => {
  const end = 8 + u32le(bytes, 4);
  // The last chunk's padding may be counted and yet be missing.
  if (end > bytes.length + 1) throw cutOff();
  return {
    chunks: splitChunks(bytes.subarray(12, end)),
    trailer: bytes.subarray(end),
  };
};

export const writeChunk = (type: string, data: Piece[]): Piece[] => {
  const size = lengthOf(data);
  return [type, littleEndian(size, 4), ...data, littleEndian(0, size % 2)];
};
