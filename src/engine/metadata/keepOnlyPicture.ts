import type { ImageFormat, Orientation } from '../picture';
import { join } from './bytes';
import { orientationExif } from './exif/write';
import { filterJpeg } from './jpeg/filter';
import { readJpeg } from './jpeg/read';
import { filterPng } from './png/filter';
import { readPng } from './png/read';
import { cutOff } from './refusals';
import { writableFormatOf } from './sniff';
import { filterWebp } from './webp/filter';
import { readWebp } from './webp/read';

export const exifFor = (orientation: Orientation): Uint8Array | null =>
  orientation === 1 ? null : orientationExif(orientation);

const closed = <T extends { closed: boolean }>(image: T): T => {
  if (!image.closed) throw cutOff();
  return image;
};

type Filter = (bytes: Uint8Array, exif: Uint8Array | null) => Uint8Array;

const filters: Record<ImageFormat, Filter> = {
  jpeg: (bytes, exif) => join(filterJpeg(closed(readJpeg(bytes)), exif)),
  png: (bytes, exif) => join(filterPng(closed(readPng(bytes)), exif)),
  webp: (bytes, exif) => filterWebp(readWebp(bytes), exif),
};

/**
 * A new file with the same coded pixels and only what it takes to draw them.
 * The source's own orientation goes too, unless it is passed in. It trusts the
 * coded data, so it is for freshly encoded files; see `cleanOriginal`.
 */
export const keepOnlyPicture = (
  bytes: Uint8Array,
  { orientation = 1 }: { orientation?: Orientation } = {},
): Uint8Array => filters[writableFormatOf(bytes)](bytes, exifFor(orientation));
