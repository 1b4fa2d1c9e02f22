import { Unzlib } from 'fflate';
import { join } from './bytes';

const maxInflated = 8_000_000;
// Deflate expands at most a thousandfold, which bounds what one step can add.
const step = 4096;
// No block is longer than this, so more input without output is past the end.
const longestBlock = 0x10000 + step;

/**
 * Like libpng, it does not mind how a stream ends. Null for a broken one, or
 * one far larger than any profile or text.
 */
export const inflate = (packed: Uint8Array): Uint8Array | null => {
  const parts: Uint8Array[] = [];
  let size = 0;
  let at = 0;
  let lastOutputAt = 0;
  const stream = new Unzlib((part) => {
    parts.push(part);
    size += part.length;
    if (part.length > 0) lastOutputAt = at;
  });
  try {
    for (
      ;
      at < packed.length && at - lastOutputAt <= longestBlock;
      at += step
    ) {
      stream.push(packed.subarray(at, at + step));
      if (size > maxInflated) return null;
    }
  } catch {
    return null;
  }
  return join(parts);
};
