import type { ImageFormat } from '../picture';
import type { Piece } from './bytes';
import { join } from './bytes';
import { headerSegments, markers, writeSegment } from './jpeg/segments';
import { writeChunk } from './png/chunks';
import { writableFormatOf } from './sniff';
import { readWebp } from './webp/read';
import { writeWebp } from './webp/write';

const emptyJpegSegment = 4;
const longestJpegSegment = 0xffff;
const emptyPngChunk = 12;

const zeros = (count: number): Uint8Array => new Uint8Array(Math.max(0, count));

/** Even shares, so that none is too small for its own header. */
const blankSegments = (length: number): Piece[] => {
  const count = Math.ceil(length / longestJpegSegment);
  return Array.from({ length: count }, (_, index) => {
    const share = Math.floor((length + index) / count);
    return writeSegment(markers.padding, zeros(share - emptyJpegSegment));
  }).flat();
};

type Padder = (image: Uint8Array, length: number) => Uint8Array;

const padders: Record<ImageFormat, Padder> = {
  jpeg: (image, length) => {
    // Some readers look for the frame header only in the file's first part.
    const headerEnd = headerSegments(image).at(-1)?.end;
    return join([
      image.subarray(0, headerEnd),
      ...blankSegments(length - image.length),
      image.subarray(headerEnd),
    ]);
  },
  png: (image, length) =>
    join([
      image.subarray(0, -emptyPngChunk),
      writeChunk('paDd', zeros(length - image.length - emptyPngChunk)),
      image.subarray(-emptyPngChunk),
    ]),
  webp: (image, length) => {
    const webp = readWebp(image);
    const shortest = writeWebp(webp, zeros(0)).length;
    return writeWebp(webp, zeros(length - shortest));
  },
};

/**
 * Lengthens a finished file with zeros, in a block that readers skip. The block's
 * own header can take it past `length`, by 25 bytes at most.
 */
export const padTo: Padder = (image, length) =>
  image.length >= length
    ? image
    : padders[writableFormatOf(image)](image, length);
