import type { Piece } from '../bytes';
import { bigEndian, hasText, lengthOf, u16 } from '../bytes';
import { cutOff, damaged } from '../refusals';

export const markers = {
  huffman: 0xc4,
  arithmetic: 0xcc,
  start: 0xd8,
  end: 0xd9,
  layer: 0xda,
  quantisation: 0xdb,
  restartInterval: 0xdd,
  jfif: 0xe0,
  exif: 0xe1,
  profile: 0xe2,
  jumbf: 0xeb,
  photoshop: 0xed,
  adobe: 0xee,
  padding: 0xef,
  comment: 0xfe,
} as const;

export const profilePrefix = 'ICC_PROFILE\0';

export interface Segment {
  marker: number;
  body: Uint8Array;
  start: number;
  end: number;
}

export const isRestart = (marker: number): boolean => (marker & 0xf8) === 0xd0;

/** The next segment, past any padding and fill bytes, as decoders find it. */
export const nextSegment = (bytes: Uint8Array, from: number): Segment => {
  let start = bytes.indexOf(0xff, from);
  for (; start >= 0; start = bytes.indexOf(0xff, start + 1)) {
    const marker = bytes[start + 1] ?? 0;
    if (marker <= 1 || marker === 0xff || isRestart(marker)) continue;
    if (marker === markers.end) {
      return { marker, body: bytes.subarray(0, 0), start, end: start + 2 };
    }
    // Another picture begins where this one should have gone on.
    if (marker === markers.start) throw cutOff();
    if (marker < 0xc0) throw damaged('it has a block that no JPEG has');
    const end = start + 2 + Math.max(2, u16(bytes, start + 2));
    if (end > bytes.length) throw cutOff();
    return { marker, body: bytes.subarray(start + 4, end), start, end };
  }
  throw cutOff();
};

/** The segments before the first layer, without walking the picture data. */
export const headerSegments = (bytes: Uint8Array): Segment[] => {
  const segments: Segment[] = [];
  let segment = nextSegment(bytes, 2);
  while (segment.marker !== markers.layer && segment.marker !== markers.end) {
    segments.push(segment);
    segment = nextSegment(bytes, segment.end);
  }
  return segments;
};

/** What follows the prefix in each segment of this kind. */
export const payloads = (
  segments: Segment[],
  marker: number,
  prefix: string,
): Uint8Array[] =>
  segments
    .filter((each) => each.marker === marker && hasText(each.body, prefix))
    .map(({ body }) => body.subarray(prefix.length));

export const exifBlocks = (segments: Segment[]): Uint8Array[] =>
  payloads(segments, markers.exif, 'Exif\0').map((rest) => rest.subarray(1));

export const writeSegment = (marker: number, ...body: Piece[]): Piece[] => [
  [0xff, marker, ...bigEndian(lengthOf(body) + 2, 2)],
  ...body,
];

/** With no thumbnail. Without a density it says only that pixels are square. */
export const jfifSegment = (dpi?: number): Piece[] => {
  const density = bigEndian(dpi ?? 1, 2);
  const unit = dpi === undefined ? 0 : 1;
  return writeSegment(
    markers.jfif,
    'JFIF\0',
    [1, 1, unit],
    density,
    density,
    [0, 0],
  );
};
