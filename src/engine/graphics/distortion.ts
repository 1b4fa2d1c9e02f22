// Estimates of Butteraugli's 3-norm, fitted to screenshots of apps. They only
// rank the ways to meet a target, since measuring each would take seconds.

export const paletteDistortion = (error: number): number =>
  1.6 * error ** 0.3 + 0.07 * error;

/** The blocks of a shrunk picture are seen enlarged. */
export const lossyDistortion = (quality: number, scale = 1): number =>
  (2 * (35 / quality) ** 0.45) / Math.min(1, scale) ** 0.6;

/** Any shrinking blurs edges that were drawn on whole pixels. */
export const shrinkDistortion = (scale: number, detail: number): number =>
  scale < 1 ? 0.17 * detail ** 0.37 * (1 / scale - 0.2 * scale ** 3) : 0;

export const together = (a: number, b: number): number =>
  Math.cbrt(a ** 3 + b ** 3);
