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

type Levels = Uint8Array | Uint8ClampedArray;

/** The same bytes, so that what is written to them stops at 0 and 255. */
const clamped = ({ buffer, byteOffset, length }: Levels) =>
  new Uint8ClampedArray(buffer, byteOffset, length);

export const blend = (
  image: { data: Levels },
  weight: number,
  second: { data: Levels },
  otherWeight: number,
  offset: number,
): void => {
  const [data, other] = [clamped(image.data), clamped(second.data)];
  const fixed = (value: number) => Math.round(value * 4096) | 0;
  const [a, b, c] = [fixed(weight), fixed(otherWeight), fixed(offset + 0.5)];
  for (let at = 0; at < data.length; at++) {
    data[at] =
      (Math.imul(data[at] ?? 0, a) + Math.imul(other[at] ?? 0, b) + c) >> 12;
  }
};

// Dividing by zero gives zero, as in OpenCV.
const reciprocals = new Int32Array(256).map((_, level) =>
  level === 0 ? 0 : Math.round((255 * 4096) / level),
);

export const divide = (
  image: { data: Levels },
  { data: divisor }: { data: Levels },
): void => {
  const data = clamped(image.data);
  for (let at = 0; at < data.length; at++) {
    const factor = reciprocals[divisor[at] ?? 0] ?? 0;
    data[at] = (Math.imul(data[at] ?? 0, factor) + 2048) >> 12;
  }
};

/** All that sharpening needs, so every codec worker can do it without loading OpenCV. */
export const plainFilters: SharpenTools<Rgba> = { blur, blend };
