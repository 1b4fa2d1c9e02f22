import { transfer } from 'comlink';
import type { Size } from '@/engine/picture';

/** Straight RGBA. An ImageData would be copied at every hop between threads. */
export interface Pixels extends Size {
  data: Uint8Array<ArrayBuffer>;
  colorSpace: PredefinedColorSpace;
  mayBeTransparent: boolean;
}

export const handOver = <Sent extends Pixels | ImageData>(pixels: Sent): Sent =>
  transfer(pixels, [pixels.data.buffer]);
