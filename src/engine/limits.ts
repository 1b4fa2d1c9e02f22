export const limits = {
  sourceBytes: 200_000_000,
  sourcePixels: 250_000_000,
  /** Past this a picture is "huge", and is decoded at `side` pixels. */
  hugePixels: 64_000_000,
  side: 8000,
  pdfPages: 200,
  zipBytes: 4_000_000_000,
  recentJobs: 20,
} as const;
