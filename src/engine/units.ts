export const kilobyte = 1000;

const units = [
  [1e9, 'GB'],
  [1e6, 'MB'],
] as const;

export const formatBytes = (bytes: number): string => {
  if (bytes < kilobyte) return `${bytes} B`;
  // Rounds up, so that a file just over a limit never reads as on it.
  const kilobytes = Math.ceil(bytes / kilobyte);
  for (const [size, unit] of units) {
    const tenths = Math.ceil((kilobytes * kilobyte * 10) / size);
    if (kilobytes * kilobyte >= size) return `${tenths / 10} ${unit}`;
  }
  return `${kilobytes} KB`;
};

export const sum = (values: number[]): number =>
  values.reduce((total, value) => total + value, 0);

export const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));
