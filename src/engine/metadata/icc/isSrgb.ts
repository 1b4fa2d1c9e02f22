import { hasText, u16, u32 } from '../bytes';

const fixed = (tag: Uint8Array, at: number): number =>
  (u32(tag, at) | 0) / 0x10000;

/** From a stored value to its light, both from 0 to 1. */
type Curve = (x: number) => number;

const parametric = (tag: Uint8Array): Curve => {
  const [g = 1, a = 1, b = 0, c = 0, d = 0, e = 0, f = 0] = Array.from(
    { length: (tag.length - 12) / 4 },
    (_, index) => fixed(tag, 12 + 4 * index),
  );
  const hasToe = u16(tag, 8) >= 3;
  return (x) => {
    const power = Math.max(0, a * x + b) ** g;
    if (!hasToe) return power + c;
    return x >= d ? power + e : c * x + f;
  };
};

const sampled = (tag: Uint8Array, x: number): number => {
  const count = u32(tag, 8);
  if (count === 0) return x;
  if (count === 1) return x ** (u16(tag, 12) / 256);
  const place = x * (count - 1);
  const below = Math.min(Math.floor(place), count - 2);
  const [low, high] = [u16(tag, 12 + 2 * below), u16(tag, 14 + 2 * below)];
  return (low + (high - low) * (place - below)) / 0xffff;
};

const srgbLevel = (light: number): number =>
  255 *
  (light <= 0.0031308 ? 12.92 * light : 1.055 * light ** (1 / 2.4) - 0.055);

const levels = Array.from({ length: 52 }, (_, index) => index * 5);

const isSrgbCurve = (tag: Uint8Array | undefined): boolean => {
  if (!tag) return false;
  const light: Curve = hasText(tag, 'para')
    ? parametric(tag)
    : (x) => sampled(tag, x);
  return levels.every(
    (level) => Math.abs(srgbLevel(light(level / 255)) - level) < 1,
  );
};

/** sRGB's primaries under D50, on which its makers agree to three decimals. */
const primaries = {
  r: [0.4361, 0.2225, 0.0139],
  g: [0.3851, 0.7169, 0.0971],
  b: [0.1431, 0.0606, 0.7141],
};

const isNear = (tag: Uint8Array | undefined, xyz: number[]): boolean =>
  tag !== undefined &&
  xyz.every((value, axis) => Math.abs(fixed(tag, 8 + 4 * axis) - value) < 1e-3);

/** Coding-independent code points: BT.709 primaries with the sRGB curve. */
export const isSrgbCode = (code: Uint8Array): boolean =>
  hasText(code, '\x01\x0d');

/** Whether these tags draw what an untagged picture draws, within one level. */
export const isSrgb = (
  space: string,
  tags: Map<string, Uint8Array>,
): boolean => {
  const code = tags.get('cicp');
  if (tags.has('A2B0') || (code && !isSrgbCode(code.subarray(8)))) return false;
  if (space === 'GRAY') return isSrgbCurve(tags.get('kTRC'));
  return Object.entries(primaries).every(
    ([channel, xyz]) =>
      isNear(tags.get(`${channel}XYZ`), xyz) &&
      isSrgbCurve(tags.get(`${channel}TRC`)),
  );
};
