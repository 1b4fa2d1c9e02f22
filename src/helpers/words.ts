import { presentBundle, presentImages } from '@/engine/model/lookups';
import { outputOf } from '@/engine/model/outputs';
import type { JobRecord } from '@/engine/model/record';
import type { SourceItem } from '@/engine/model/sourceItem';
import { pageCount } from '@/engine/pdf/layout';
import type { Size } from '@/engine/picture';

export const countOf = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

const listed = 3;

export const listOf = (names: string[]): string =>
  names.slice(0, listed).join(', ') +
  (names.length > listed ? ` and ${names.length - listed} more` : '');

export const dimensionsOf = ({
  width,
  height,
}: Record<keyof Size, number | null>): string => `${width} × ${height}`;

/** Rounds down, so that nothing is ever "100% smaller". */
export const changeInSize = (before: number, after: number): string => {
  const percent = Math.floor((Math.abs(before - after) / before) * 100);
  if (!percent) return 'about the same';
  return `${percent}% ${after < before ? 'smaller' : 'larger'}`;
};

/** "2 photos and 1 scanned page". */
export const selectionWords = (items: SourceItem[]): string => {
  const scans = items.filter(({ kind }) => kind === 'scan').length;
  const photos = items.length - scans;
  return [
    ...(photos > 0 ? [countOf(photos, 'photo')] : []),
    ...(scans > 0 ? [countOf(scans, 'scanned page')] : []),
  ].join(' and ');
};

/** Cuts a long name in the middle, so that its end and its extension stay. */
export const shortName = (name: string, most = 40): string => {
  const letters = [...name];
  if (letters.length <= most) return name;
  return `${letters.slice(0, most - 12).join('')}…${letters.slice(-11).join('')}`;
};

/** "JPEG", "WebP". */
export const formatWords = ({ mime }: { mime: string }): string =>
  mime.replace('image/', '').toUpperCase().replace('WEBP', 'WebP');

/** "PDF of 3 pages", "2 JPEGs", or "4 pictures" of mixed formats. */
export const outputWords = (record: JobRecord): string => {
  const { output } = record.settings;
  if (presentBundle(record)) {
    const { noun, paged } = outputOf(record.settings);
    const { length } = record.images;
    const count = paged ? pageCount(length, record.settings) : length;
    return `${output.toUpperCase()} of ${countOf(count, noun)}`;
  }
  const images = presentImages(record);
  const [format, other] = new Set(images.map(formatWords));
  return countOf(images.length, format && !other ? format : 'picture');
};
