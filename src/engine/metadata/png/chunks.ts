import { buf as crc32 } from 'crc-32';
import type { Piece } from '../bytes';
import { bigEndian, join, textAt, u32 } from '../bytes';

export const pngSignature = '\x89PNG\r\n\x1a\n';

export const pngHeaderEnd = 33;

export interface Chunk {
  type: string;
  data: Uint8Array;
  /** With its length, type and checksum. */
  whole: Uint8Array;
  /** The file ends within these pixels, or within their checksum. */
  cut?: boolean;
}

export interface ChunkList {
  chunks: Chunk[];
  /** The last of them is IEND. */
  closed: boolean;
  trailer: Uint8Array;
}

/** The chunks up to IEND, or as far as they go, and whatever follows them. */
export const readChunks = (bytes: Uint8Array): ChunkList => {
  const chunks: Chunk[] = [];
  for (let at = pngSignature.length; ;) {
    const type = textAt(bytes, at + 4, 4);
    const length = u32(bytes, at);
    const whole = bytes.subarray(at, at + 12 + length);
    const cut = whole.length < 12 + length;
    if (!/^[A-Za-z]{4}$/.test(type) || (cut && !/^(ID|fd)AT$/.test(type))) {
      return { chunks, closed: false, trailer: bytes.subarray(at) };
    }
    chunks.push({ type, data: whole.subarray(8, 8 + length), whole, cut });
    at += whole.length;
    if (type === 'IEND')
      return { chunks, closed: true, trailer: bytes.subarray(at) };
  }
};

export const isIntact = ({ whole }: Chunk): boolean =>
  crc32(whole.subarray(4, -4)) >>> 0 === u32(whole, whole.length - 4);

export const writeChunk = (type: string, ...data: Piece[]): Uint8Array => {
  const typed = join([type, ...data]);
  return join([
    bigEndian(typed.length - 4, 4),
    typed,
    bigEndian(crc32(typed), 4),
  ]);
};
