import { hasText, join } from '@/engine/metadata/bytes';
import {
  headerSegments,
  nextSegment,
  profilePrefix,
} from '@/engine/metadata/jpeg/segments';
import { readChunks } from '@/engine/metadata/png/chunks';
import type { Parcel } from './routines';

const pngHeaderEnd = 33;
const pngColourTypeAt = 25;
const greyWithAlpha = 4;
const pngColourChunks = ['iCCP', 'cICP', 'sRGB', 'gAMA', 'cHRM'];

/** The segments or chunks that say what a file's colours mean. */
export const colourTagsOf = (
  file: Uint8Array,
  format: Parcel['format'],
): Uint8Array[] => {
  if (format === 'jpeg') {
    return headerSegments(file)
      .filter(({ body }) => hasText(body, profilePrefix))
      .map(({ start, end }) => file.subarray(start, end));
  }
  // OpenCV widens these to colour, which a grey profile does not fit.
  if (file[pngColourTypeAt] === greyWithAlpha) return [];
  return readChunks(file)
    .chunks.filter(({ type }) => pngColourChunks.includes(type))
    .map(({ whole }) => whole);
};

/** Puts them behind the first segment or chunk of a file that OpenCV wrote. */
export const withColourTags = (
  file: Uint8Array,
  format: Parcel['format'],
  tags: Uint8Array[],
): Uint8Array => {
  const at = format === 'png' ? pngHeaderEnd : nextSegment(file, 2).end;
  return join([file.subarray(0, at), ...tags, file.subarray(at)]);
};
