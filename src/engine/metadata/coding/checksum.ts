import { buf as crc32 } from 'crc-32';
import type { Steps } from '../steps';

const bytesPerStep = 100_000;

/** PNG's CRC of a chunk that may be megabytes long. */
export function* checksumOf(bytes: Uint8Array): Steps<number> {
  let checksum = 0;
  for (let at = 0; at < bytes.length; at += bytesPerStep) {
    checksum = crc32(bytes.subarray(at, at + bytesPerStep), checksum);
    yield;
  }
  return checksum >>> 0;
}
