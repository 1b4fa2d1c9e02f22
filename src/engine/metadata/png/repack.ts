import { Inflate, Zlib } from 'fflate';
import { join } from '../bytes';
import { cutOff, damaged } from '../refusals';
import type { Steps } from '../steps';

// Deflate expands at most a thousandfold, which bounds what one step can add.
const packedStep = 1024;
const plainStep = 16_384;

/** A new zlib stream of the first `size` bytes that this one inflates to. */
export function* repack(packed: Uint8Array, size: number): Steps<Uint8Array> {
  const output: Uint8Array[] = [];
  const packer = new Zlib((part) => output.push(part));
  const inflated: Uint8Array[] = [];
  const unpacker = new Inflate((part) => inflated.push(part));
  let left = size;
  for (let at = 2; left > 0; at += packedStep) {
    if (at >= packed.length) throw cutOff();
    try {
      unpacker.push(packed.subarray(at, at + packedStep));
    } catch {
      throw damaged('its picture data is garbled');
    }
    const rows = join(inflated.splice(0)).subarray(0, left);
    left -= rows.length;
    for (let from = 0; from < rows.length; from += plainStep) {
      packer.push(rows.subarray(from, from + plainStep));
      yield;
    }
  }
  packer.push(new Uint8Array(), true);
  return join(output);
}
