// opencv.js has no SIMD and rounds each level through a call, so these are several times quicker.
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

type Levels = { data: Uint8Array | Uint8ClampedArray };

/** The result for every pair of levels, rounded and clamped as OpenCV does. */
const tableOf = (result: (level: number, other: number) => number) => {
  const table = new Uint8ClampedArray(0x10000);
  for (let at = 0; at < table.length; at++)
    table[at] = result(at & 255, at >> 8);
  return table;
};

const wordsOf = ({ data }: Levels) =>
  new Int32Array(data.buffer, data.byteOffset, data.length >> 2);

/** Four levels at a time, and then those that are left over. */
const combine = (
  image: Levels,
  other: Levels,
  table: Uint8ClampedArray,
): void => {
  const [words, others] = [wordsOf(image), wordsOf(other)];
  for (let at = 0; at < words.length; at++) {
    const a = words[at] ?? 0;
    const b = others[at] ?? 0;
    words[at] =
      (table[((b << 8) & 0xff00) | (a & 255)] ?? 0) |
      ((table[(b & 0xff00) | ((a >> 8) & 255)] ?? 0) << 8) |
      ((table[((b >> 8) & 0xff00) | ((a >> 16) & 255)] ?? 0) << 16) |
      ((table[((b >> 16) & 0xff00) | (a >>> 24)] ?? 0) << 24);
  }
  const { data } = image;
  for (let at = 4 * words.length; at < data.length; at++) {
    data[at] = table[((other.data[at] ?? 0) << 8) | (data[at] ?? 0)] ?? 0;
  }
};

export const blend: SharpenTools<Levels>['blend'] = (
  image,
  weight,
  other,
  otherWeight,
  offset,
) =>
  combine(
    image,
    other,
    tableOf((a, b) => a * weight + b * otherWeight + offset),
  );

export const divide = (image: Levels, divisor: Levels): void =>
  combine(
    image,
    divisor,
    tableOf((a, b) => (b === 0 ? 0 : (255 * a) / b)),
  );

/** All that sharpening needs, so every codec worker can do it without loading OpenCV. */
export const plainFilters: SharpenTools<Rgba> = { blur, blend };
