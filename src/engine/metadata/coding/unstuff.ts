import { alignedTo } from '../bytes';
import type { Steps } from '../steps';

const bytesPerStep = 200_000;

/**
 * Holds each restart interval of this layer in turn, as there can be thousands.
 * The walk looks ahead, and a read past the buffer makes a JIT give up on it.
 */
export const unstuffBuffer = (layer: Uint8Array): Uint8Array =>
  new Uint8Array(alignedTo(2, layer.length) + 8);

/**
 * A JPEG's coded bytes without the zero that follows each 0xFF, at the start of
 * `buffer`. It stops at a 0xFF that has none, and `end` says where.
 */
export function* unstuff(
  coded: Uint8Array,
  buffer: Uint8Array,
): Steps<{ data: Uint8Array; end: number }> {
  let length = 0;
  let pause = bytesPerStep;
  for (let from = 0; ;) {
    const found = coded.indexOf(0xff, from);
    const end = found < 0 ? coded.length : found;
    buffer.set(coded.subarray(from, end), length);
    length += end - from;
    if (coded[end + 1] !== 0) return { data: buffer.subarray(0, length), end };
    buffer[length++] = 0xff;
    from = end + 2;
    if (from > pause) {
      pause += bytesPerStep;
      yield;
    }
  }
}
