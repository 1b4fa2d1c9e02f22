import { buf as crc32 } from 'crc-32';
import type { Piece } from '../bytes';
import { bigEndian, join, textAt, u32 } from '../bytes';
import { cutOff, damaged } from '../refusals';

export const pngSignature = '\x89PNG\r\n\x1a\n';

export const pngHeaderEnd = 33;

export interface Chunk {
  type: string;
  data: Uint8Array;
  /** With its length, type and checksum. */
  whole: Uint8Array;
}

/** The chunks up to and including IEND, and whatever follows them. */
export const readChunks = (
  bytes: Uint8Array,
): { chunks: Chunk[]; trailer: Uint8Array } => {
  const chunks: Chunk[] = [];
  for (let at = pngSignature.length; ;) {
    if (at + 12 > bytes.length) throw cutOff();
    const type = textAt(bytes, at + 4, 4);
    if (!/^[A-Za-z]{4}$/.test(type)) throw damaged('its blocks are garbled');
    const end = at + 12 + u32(bytes, at);
    if (end > bytes.length) throw cutOff();
    const whole = bytes.subarray(at, end);
    chunks.push({ type, data: whole.subarray(8, -4), whole });
    if (type === 'IEND') return { chunks, trailer: bytes.subarray(end) };
    at = end;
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
