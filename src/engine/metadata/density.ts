import type { ImageFormat } from '../picture';
import { bigEndian, join } from './bytes';
import { jfifSegment, markers, nextSegment } from './jpeg/segments';
import { pngHeaderEnd, writeChunk } from './png/chunks';
import { writableFormatOf } from './sniff';

const metresPerInch = 0.0254;

type Writer = (image: Uint8Array, dpi: number) => Uint8Array;

const writers: Record<ImageFormat, Writer> = {
  jpeg: (image, dpi) => {
    const first = nextSegment(image, 2);
    return join([
      image.subarray(0, 2),
      ...jfifSegment(Math.round(dpi)),
      image.subarray(first.marker === markers.jfif ? first.end : 2),
    ]);
  },
  png: (image, dpi) => {
    const perMetre = bigEndian(Math.round(dpi / metresPerInch), 4);
    return join([
      image.subarray(0, pngHeaderEnd),
      writeChunk('pHYs', perMetre, perMetre, [1]),
      image.subarray(pngHeaderEnd),
    ]);
  },
  // WebP has no field for it.
  webp: (image) => image,
};

/** States the print density in a freshly encoded, filtered file. */
export const withDensity: Writer = (image, dpi) =>
  writers[writableFormatOf(image)](image, dpi);
