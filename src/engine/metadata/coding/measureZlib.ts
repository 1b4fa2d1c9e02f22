import type { Steps } from '../steps';
import type { Reader } from './deflateBlock';
import { fixedCodes, readCodes, take } from './deflateBlock';
import { skipCodes } from './skipCodes';

const wordsPerStep = 16_384;

export interface ZlibMeasure {
  /** Where the stream ends, after its checksum. */
  end: number;
  /** What it inflates to. */
  size: number;
  /** Its padding bits are zero, and it declares no codes for an empty block. */
  tidy: boolean;
}

/** Follows a zlib stream without inflating it; null if it is cut off or garbled. */
export function* measureZlib(data: Uint8Array): Steps<ZlibMeasure | null> {
  const reader: Reader = { data, bit: 16, size: 0 };
  // Every device is little-endian, as deflate is.
  const words = new Uint16Array(Math.ceil(data.length / 2));
  new Uint8Array(words.buffer).set(data);
  const fixed = fixedCodes();
  const padsWithZeros = (): boolean => take(reader, -reader.bit & 7) === 0;
  let tidy = true;
  for (let last = false; !last;) {
    last = take(reader, 1) === 1;
    const kind = take(reader, 2);
    const before = reader.size;
    if (kind === 0) {
      tidy = padsWithZeros() && tidy;
      const length = take(reader, 16);
      if (length + take(reader, 16) !== 0xffff) return null;
      reader.bit += 8 * length;
      reader.size += length;
      continue;
    }
    const codes = kind === 1 ? fixed : kind === 2 ? readCodes(reader) : null;
    if (!codes) return null;
    for (let outcome = 'paused'; outcome !== 'ended'; yield) {
      outcome = skipCodes(reader, words, codes, reader.bit / 16 + wordsPerStep);
      if (outcome === 'garbled' || reader.bit > 8 * data.length) return null;
    }
    if (kind === 2 && reader.size === before) tidy = false;
  }
  tidy = padsWithZeros() && tidy;
  const end = reader.bit / 8 + 4;
  return end > data.length ? null : { end, size: reader.size, tidy };
}
