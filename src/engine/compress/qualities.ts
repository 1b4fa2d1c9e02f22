export const qualities = {
  /** The range that a target-size search may use. */
  search: { min: 10, max: 95 },
  /** Detail enhancement runs only below this. */
  enhanceBelow: 50,
  /** Auto gives up pixels rather than go under this. */
  auto: 50,
  visuallyLossless: 92,
} as const;
