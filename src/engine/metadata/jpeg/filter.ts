import type { Piece } from '../bytes';
import { join, lengthOf, u8 } from '../bytes';
import { exifPrefix } from '../exif/tiff';
import { writeProfile } from '../icc/write';
import { isFrame } from './frame';
import { jpegProfile } from './inspect';
import type { Layer } from './layer';
import type { Jpeg } from './read';
import { leadingSegments } from './read';
import {
  jfifSegment,
  markers,
  payloads,
  profilePrefix,
  writeSegment,
} from './segments';

const jfif = jfifSegment();

const profilePartLength = 65519;

type CodedData = (layer: Layer) => Piece[];

/** Of each segment, the part that draws the picture, if any does. */
const drawingSegments = (
  { segments, frame, usedTables }: Jpeg,
  codedData: CodedData,
): Piece[] =>
  segments.flatMap(({ marker, body, tables = [], layer }) => {
    if (layer) {
      const header = body.subarray(0, 4 + 2 * u8(body, 0));
      return writeSegment(marker, header).concat(codedData(layer));
    }
    if (isFrame(marker))
      return writeSegment(marker, body.subarray(0, 6 + 3 * u8(body, 5)));
    const needed =
      marker === markers.arithmetic && frame.arithmetic
        ? tables
        : tables.filter((table) => usedTables.has(table));
    return needed.length > 0 ? writeSegment(marker, join(needed)) : [];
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
  jpeg: Jpeg,
  exif: Uint8Array | null,
  codedData: CodedData = ({ coded }) => [coded],
): Piece[] => {
  const { hasJfif, jfifIsTrue, adobe } = channelHints(jpeg);
  const rest = [
    ...(exif ? writeSegment(markers.exif, exifPrefix, exif) : []),
    ...profileSegments(jpeg),
    ...adobe,
    ...drawingSegments(jpeg, codedData),
    [0xff, markers.end],
  ];
  // Upload forms often know a JPEG by a JFIF or Exif header, so one that loses
  // its Exif gets the other, unless that would make the file grow.
  const fits = 2 + lengthOf(jfif) + lengthOf(rest) <= jpeg.end;
  const header = hasJfif || (jfifIsTrue && fits) ? jfif : [];
  return [[0xff, markers.start], ...header, ...rest];
};
