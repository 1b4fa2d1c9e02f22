import type { ImageFormat } from '../picture';
import { join } from './bytes';
import type { StoredPicture } from './exif/forPicture';
import { exifForPicture } from './exif/forPicture';
import { exifPrefix } from './exif/tiff';
import { markers, nextSegment, writeSegment } from './jpeg/segments';
import { pngSignature, readChunks, writeChunk } from './png/chunks';
import { writableFormatOf } from './sniff';
import { readWebp } from './webp/read';
import { writeWebp } from './webp/write';

type Embed = (cleanImage: Uint8Array, exif: Uint8Array) => Uint8Array;

// Each replaces the one-tag block that the filter may have written.
const embedders: Record<ImageFormat, Embed> = {
  jpeg: (image, exif) => {
    const first = nextSegment(image, 2);
    const next =
      first.marker === markers.jfif ? nextSegment(image, first.end) : first;
    return join([
      image.subarray(0, next.start),
      ...writeSegment(markers.exif, exifPrefix, exif),
      image.subarray(next.marker === markers.exif ? next.end : next.start),
    ]);
  },
  png: (image, exif) => {
    const [header = [], ...rest] = readChunks(image)
      .chunks.filter(({ type }) => type !== 'eXIf')
      .map(({ whole }) => whole);
    return join([pngSignature, header, writeChunk('eXIf', exif), ...rest]);
  },
  webp: (image, exif) => writeWebp({ ...readWebp(image), exif }),
};

/** Puts a `carriedMetadata` block into a cleaned file. */
export const withExif = (
  cleanImage: Uint8Array,
  exif: Uint8Array,
  picture: StoredPicture,
): Uint8Array =>
  embedders[writableFormatOf(cleanImage)](
    cleanImage,
    exifForPicture(exif, picture),
  );
