import type { Size } from '@/engine/picture';
import type { SharpenTools } from '@/engine/vision/sharpen';

type Rgba = Size & { data: Uint8ClampedArray<ArrayBuffer> };

// Two channels at a time, with room above each for a sum of sixteen.
const pairs = 0x00ff00ff;
const half = 0x00080008;

/** The 1-2-1 kernel down and across, mirrored at the frame as in OpenCV. */
const blur = ({ data, width, height }: Rgba): Rgba => {
  const source = new Int32Array(data.buffer);
  const result = new Int32Array(source.length);
  const [even, odd] = [new Int32Array(width), new Int32Array(width)];
  const mirrored = (at: number, count: number) =>
    Math.max(0, count - 1 - Math.abs(count - 1 - Math.abs(at)));
  for (let y = 0; y < height; y++) {
    const row = y * width;
    const above = mirrored(y - 1, height) * width;
    const below = mirrored(y + 1, height) * width;
    for (let x = 0; x < width; x++) {
      const a = source[above + x] ?? 0;
      const b = source[row + x] ?? 0;
      const c = source[below + x] ?? 0;
      even[x] = (a & pairs) + 2 * (b & pairs) + (c & pairs);
      odd[x] = ((a >> 8) & pairs) + 2 * ((b >> 8) & pairs) + ((c >> 8) & pairs);
    }
    for (let x = 0; x < width; x++) {
      const left = x > 0 ? x - 1 : mirrored(-1, width);
      const right = x < width - 1 ? x + 1 : mirrored(width, width);
      const low = (even[left] ?? 0) + 2 * (even[x] ?? 0) + (even[right] ?? 0);
      const high = (odd[left] ?? 0) + 2 * (odd[x] ?? 0) + (odd[right] ?? 0);
      result[row + x] =
        (((low + half) >> 4) & pairs) | ((((high + half) >> 4) & pairs) << 8);
    }
  }
  return { data: new Uint8ClampedArray(result.buffer), width, height };
};

const blend: SharpenTools<Rgba>['blend'] = (
  { data },
  weight,
  { data: other },
  otherWeight,
  offset,
) => {
  const fixed = (value: number) => Math.round(value * 4096) | 0;
  const [a, b, c] = [fixed(weight), fixed(otherWeight), fixed(offset + 0.5)];
  for (let at = 0; at < data.length; at++) {
    data[at] =
      (Math.imul(data[at] ?? 0, a) + Math.imul(other[at] ?? 0, b) + c) >> 12;
  }
};

/**
 * The two calls that sharpening needs. opencv.js has no SIMD and takes seconds
 * to load, so these are quicker, and every codec worker can run them.
 */
export const plainFilters: SharpenTools<Rgba> = { blur, blend };
