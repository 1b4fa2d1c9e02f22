import type { Finding } from '@/engine/metadata';

// The most private first.
const kindNames: Record<Finding['kind'], string> = {
  location: 'location',
  date: 'date',
  camera: 'camera',
  author: 'author',
  caption: 'caption',
  video: 'video',
  preview: 'hidden preview',
  other: 'other details',
};

/** "Location, date and caption", or past `most` kinds, "… and 2 more". */
export const namedKinds = (
  kinds: Finding['kind'][],
  most = Infinity,
): string => {
  const all = (Object.keys(kindNames) as Finding['kind'][])
    .filter((kind) => kinds.includes(kind))
    .map((kind) => kindNames[kind]);
  const names =
    all.length > most
      ? [...all.slice(0, most - 1), `${all.length - most + 1} more`]
      : all;
  return names
    .join(', ')
    .replace(/, (?!.*,)/, ' and ')
    .replace(/^./, (first) => first.toUpperCase());
};
