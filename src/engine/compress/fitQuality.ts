import { qualities } from './qualities';
import { seek } from './seek';
import type { Encode, Pass } from './seek';
import type { ByteWindow } from './window';

export interface Target {
  window: ByteWindow;
  /** False for PNG, whose only parameter is its dimensions. */
  hasQuality: boolean;
  encode: Encode;
  /** Auto gives up pixels rather than go under this. */
  autoQuality?: number;
}

/** Along this scale, the logarithm of a file's size rises at about that slope. */
export const qualityAxis = (quality: number): number =>
  Math.log(quality / (100 - quality));
export const bytesPerQuality = 0.42;

/** Tunes the quality at the size of the first pass. */
export const fitQuality = async (target: Target, first: Pass): Promise<Pass> =>
  target.hasQuality
    ? seek(
        {
          ...qualities.search,
          toAxis: qualityAxis,
          fromAxis: (position) => 100 / (1 + Math.exp(-position)),
          slope: bytesPerQuality,
          // Sharpening starts below this and adds bytes, so the curve jumps here.
          stop: target.autoQuality ? undefined : qualities.enhanceBelow,
          encodeAt: (quality) => target.encode(first.size, quality),
        },
        { value: first.quality, pass: first },
        target.window,
      )
    : first;
