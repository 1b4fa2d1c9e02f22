import { hasText } from '../bytes';
import { readJpeg } from '../jpeg/read';
import type { Segment } from '../jpeg/segments';
import {
  exifBlocks,
  headerSegments,
  markers,
  payloads,
} from '../jpeg/segments';
import type { Blocks, Extra } from './blocks';
import { blocksWith } from './blocks';

const extraOf = ({ marker, body }: Segment): Extra[] => {
  switch (marker) {
    case markers.jfif:
      return hasText(body, 'JFXX') || body[12] ? ['thumbnail'] : [];
    case markers.comment:
      return ['comment'];
    case markers.jumbf:
      return ['credentials'];
    case markers.photoshop:
      return ['editing'];
    default:
      return marker > markers.profile && marker !== markers.adobe
        ? ['unknown']
        : [];
  }
};

const blocksIn = (segments: Segment[]): Blocks =>
  blocksWith({
    exif: exifBlocks(segments),
    xmp: payloads(segments, markers.exif, 'http://ns.adobe.com/xap/1.0/\0'),
    iptc: payloads(segments, markers.photoshop, 'Photoshop 3.0\0'),
    extras: segments.flatMap(extraOf),
  });

export const jpegHeaderBlocks = (bytes: Uint8Array): Blocks =>
  blocksIn(headerSegments(bytes));

export const jpegBlocks = (bytes: Uint8Array): Blocks => {
  const { segments, end } = readJpeg(bytes);
  return { ...blocksIn(segments), trailer: bytes.subarray(end) };
};
