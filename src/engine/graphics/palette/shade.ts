'worklet';

/**
 * A colour in a space where distance follows the difference that is seen:
 * lightness, two weaker colour axes and opacity, all premultiplied.
 */
export interface Shade {
  light: number;
  blue: number;
  red: number;
  alpha: number;
  /** How many pixels have it; those on a sharp edge count for less. */
  weight: number;
}

/** Opaque, as a pixel of an `Int32Array`. */
export const black = 0xff000000 | 0;

const blueScale = 0.4;
const redScale = 0.55;

/** From a pixel as a little-endian word, which has red in its lowest byte. */
export const shadeOf = (pixel: number, weight: number): Shade => {
  const alpha = pixel >>> 24;
  const cover = alpha / 255;
  const r = (pixel & 255) * cover;
  const b = ((pixel >> 16) & 255) * cover;
  const light = 0.3 * r + 0.59 * ((pixel >> 8) & 255) * cover + 0.11 * b;
  const blue = (b - light) * blueScale;
  return { light, blue, red: (r - light) * redScale, alpha, weight };
};

/** Red, green, blue and alpha. */
export const rgbaOf = ({ light, blue, red, alpha }: Shade): number[] => {
  const r = light + red / redScale;
  const b = light + blue / blueScale;
  const g = (light - 0.3 * r - 0.11 * b) / 0.59;
  return [r, g, b]
    .map((level) => (level * 255) / Math.max(alpha, 1))
    .concat(alpha)
    .map((level) => Math.max(0, Math.min(255, Math.round(level))));
};

export const meanOf = (shades: Shade[]): Shade => {
  const sum = { light: 0, blue: 0, red: 0, alpha: 0, weight: 0 };
  shades.forEach(({ light, blue, red, alpha, weight }) => {
    sum.light += light * weight;
    sum.blue += blue * weight;
    sum.red += red * weight;
    sum.alpha += alpha * weight;
    sum.weight += weight;
  });
  const { weight } = sum;
  return {
    light: sum.light / weight,
    blue: sum.blue / weight,
    red: sum.red / weight,
    alpha: sum.alpha / weight,
    weight,
  };
};

/** The hue in degrees, and the chroma: about the spread between the channels. */
export const tintOf = (shade: Shade): { hue: number; chroma: number } => {
  const r = shade.red / redScale;
  const b = shade.blue / blueScale;
  const g = (-0.3 * r - 0.11 * b) / 0.59;
  const x = r - (g + b) / 2;
  const y = (Math.sqrt(3) / 2) * (g - b);
  return { hue: (Math.atan2(y, x) * 180) / Math.PI, chroma: Math.hypot(x, y) };
};
