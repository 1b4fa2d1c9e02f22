import type { Piece } from '../bytes';
import { bigEndian, join, lengthOf, u16, u8 } from '../bytes';
import { exifPrefix } from '../exif/tiff';
import { writeProfile } from '../icc/write';
import { isFrame } from './frame';
import { jpegProfile } from './inspect';
import type { Jpeg } from './read';
import { leadingSegments, readJpeg } from './read';
import {
  jfifSegment,
  markers,
  payloads,
  profilePrefix,
  writeSegment,
} from './segments';
import { arithmeticTables, huffmanTables, quantisationTables } from './tables';

const jfif = jfifSegment();

const profilePartLength = 65519;

/** The part of a segment that draws the picture; nothing for any other. */
const drawingPart = (marker: number, body: Uint8Array): Piece[] => {
  if (isFrame(marker)) return [body.subarray(0, 6 + 3 * u8(body, 5))];
  switch (marker) {
    case markers.scan:
      return [body.subarray(0, 4 + 2 * u8(body, 0))];
    case markers.restartInterval:
      return [bigEndian(u16(body, 0), 2)];
    case markers.quantisation:
      return quantisationTables(body);
    case markers.huffman:
      return huffmanTables(body);
    case markers.arithmetic:
      return [join(arithmeticTables(body))];
    default:
      return [];
  }
};

const drawingSegments = ({ segments }: Jpeg): Piece[] =>
  segments.flatMap(({ marker, body, scan }) => {
    const part = drawingPart(marker, body);
    if (lengthOf(part) === 0) return [];
    return [...writeSegment(marker, ...part), scan?.coded ?? []];
  });

const profileSegments = (jpeg: Jpeg): Piece[] => {
  const profile = jpegProfile(jpeg);
  if (!profile) return [];
  const icc = writeProfile(profile);
  const count = Math.ceil(icc.length / profilePartLength);
  return Array.from({ length: count }, (_, index) =>
    writeSegment(
      markers.profile,
      profilePrefix,
      [index + 1, count],
      icc.subarray(index * profilePartLength, (index + 1) * profilePartLength),
    ),
  ).flat();
};

/** The JFIF and Adobe segments tell a decoder what the channels are. */
const channelHints = (
  jpeg: Jpeg,
): { hasJfif: boolean; jfifIsTrue: boolean; adobe: Piece[] } => {
  const leading = leadingSegments(jpeg);
  const find = (marker: number, prefix: string, length: number) =>
    payloads(leading, marker, prefix)
      .filter((payload) => payload.length >= length)
      .pop();
  const ids = String.fromCharCode(...jpeg.frame.components.map(({ id }) => id));
  const transform = find(markers.adobe, 'Adobe', 7)?.[6];
  const ordinary =
    ids.length === 1 || (ids.length === 3 && ids !== 'RGB' && transform !== 0);
  return {
    hasJfif: ids.length < 4 && find(markers.jfif, 'JFIF\0', 9) !== undefined,
    jfifIsTrue: ordinary,
    adobe:
      ordinary || transform === undefined
        ? []
        : writeSegment(markers.adobe, 'Adobe\0\x64\0\0\0\0', [
            Math.min(transform, 2),
          ]),
  };
};

export const filterJpeg = (
  bytes: Uint8Array,
  exif: Uint8Array | null,
): Uint8Array => {
  const jpeg = readJpeg(bytes);
  const { hasJfif, jfifIsTrue, adobe } = channelHints(jpeg);
  const rest = [
    ...(exif ? writeSegment(markers.exif, exifPrefix, exif) : []),
    ...profileSegments(jpeg),
    ...adobe,
    ...drawingSegments(jpeg),
    [0xff, markers.end],
  ];
  // Upload forms often know a JPEG by a JFIF or Exif header, so one that loses
  // its Exif gets the other, unless that would make the file grow.
  const fits = 2 + lengthOf(jfif) + lengthOf(rest) <= bytes.length;
  const header = hasJfif || (jfifIsTrue && fits) ? jfif : [];
  return join([[0xff, markers.start], ...header, ...rest]);
};
