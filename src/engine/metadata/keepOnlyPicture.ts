import type { Orientation } from '../picture';
import { orientationExif } from './exif/write';
import { filterJpeg } from './jpeg/filter';
import { filterPng } from './png/filter';
import { writableFormatOf } from './sniff';
import { filterWebp } from './webp/filter';

const filters = { jpeg: filterJpeg, png: filterPng, webp: filterWebp };

/**
 * A new file with the same coded pixels and only what it takes to draw them.
 * The source's own orientation goes too, unless it is passed in.
 */
export const keepOnlyPicture = (
  bytes: Uint8Array,
  { orientation = 1 }: { orientation?: Orientation } = {},
): Uint8Array =>
  filters[writableFormatOf(bytes)](
    bytes,
    orientation === 1 ? null : orientationExif(orientation),
  );
