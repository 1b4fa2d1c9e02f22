export const qualities = {
  /** The range that a target-size search may use. */
  search: { min: 10, max: 95 },
  /** Detail enhancement runs only below this. */
  enhanceBelow: 50,
  /** Auto gives up pixels rather than go under this. */
  auto: 50,
  /** The same for a page, whose text needs pixels more than quality. */
  autoForPages: 25,
  /** A file grows past its source rather than go under this. */
  modest: 75,
  visuallyLossless: 92,
  highest: 100,
} as const;
