export const kilobyte = 1000;

export const formatBytes = (bytes: number): string => {
  if (bytes < kilobyte) return `${bytes} B`;
  if (bytes < 999_500) return `${Math.round(bytes / kilobyte)} KB`;
  if (bytes < 999_950_000) return `${Math.round(bytes / 1e5) / 10} MB`;
  return `${Math.round(bytes / 1e8) / 10} GB`;
};

export const sum = (values: number[]): number =>
  values.reduce((total, value) => total + value, 0);

export const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));
