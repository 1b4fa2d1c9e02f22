import { Unzlib } from 'fflate';
import { join } from './bytes';

const maxInflated = 8_000_000;
// Deflate expands at most a thousandfold, which bounds what one step can add.
const step = 4096;

/** Null for a broken stream, or one far larger than any profile or text. */
export const inflate = (packed: Uint8Array): Uint8Array | null => {
  const parts: Uint8Array[] = [];
  let size = 0;
  const stream = new Unzlib((part) => {
    parts.push(part);
    size += part.length;
  });
  try {
    for (let at = 0; at < packed.length && size <= maxInflated; at += step) {
      stream.push(packed.subarray(at, at + step), at + step >= packed.length);
    }
  } catch {
    return null;
  }
  return size <= maxInflated ? join(parts) : null;
};
