import { hasText, isZero, textAt } from '../bytes';
import { readJpeg } from '../jpeg/read';
import type { Segment } from '../jpeg/segments';
import {
  exifBlocks,
  headerSegments,
  markers,
  payloads,
} from '../jpeg/segments';
import type { Blocks } from './blocks';
import { blocksWith } from './blocks';
import type { Extra } from './extras';
import { credentialExtras, photoshopExtras } from './extras';
import { holdsJpeg } from './search';

const extraOf = ({ marker, body }: Segment): Extra[] => {
  if (marker < markers.jfif || marker > markers.padding) return [];
  if (marker === markers.padding && isZero(body)) return ['padding'];
  if (marker === markers.photoshop) return photoshopExtras(body);
  if (marker === markers.jumbf) return credentialExtras(body);
  if (hasText(body, 'JFXX')) return ['thumbnail'];
  if (hasText(body, 'JFIF')) {
    return [
      ...(body[7] ? (['density'] as const) : []),
      ...(body[12] ? (['thumbnail'] as const) : []),
    ];
  }
  if (/^(Exif|http|ICC_|Adob|MPF\0)/.test(textAt(body, 0, 4))) return [];
  return holdsJpeg(body) ? ['unknown', 'thumbnail'] : ['unknown'];
};

const blocksIn = (segments: Segment[]): Blocks =>
  blocksWith({
    exif: exifBlocks(segments),
    xmp: payloads(segments, markers.exif, 'http://ns.adobe.com/xap/1.0/\0'),
    iptc: payloads(segments, markers.photoshop, 'Photoshop 3.0\0'),
    comments: payloads(segments, markers.comment, ''),
    extras: segments.flatMap(extraOf),
  });

export const jpegHeaderBlocks = (bytes: Uint8Array): Blocks =>
  blocksIn(headerSegments(bytes));

export const jpegBlocks = (bytes: Uint8Array): Blocks => {
  const { segments, end } = readJpeg(bytes);
  return { ...blocksIn(segments), trailer: bytes.subarray(end) };
};
