import { Failure } from '../failure';
import type { ImageFormat, SourceFormat } from '../picture';
import { textAt, u32 } from './bytes';
import { unsupported } from './refusals';

const headLength = 64;

const brandsOf = (head: Uint8Array): string[] => {
  const box = textAt(head, 0, Math.min(u32(head, 0), headLength));
  return box.startsWith('ftyp', 4) ? (box.slice(8).match(/[^]{4}/g) ?? []) : [];
};

/** The format that a file's first 64 bytes announce. */
export const sniffFormat = (head: Uint8Array): SourceFormat | null => {
  const text = textAt(head, 0, 12);
  if (text.startsWith('\xff\xd8\xff')) return 'jpeg';
  if (text.startsWith('\x89PNG\r\n\x1a\n')) return 'png';
  if (text.startsWith('RIFF') && text.startsWith('WEBP', 8)) return 'webp';
  return brandsOf(head).some((brand) => /^hei[cxms]$/.test(brand))
    ? 'heic'
    : null;
};

const otherKinds: [RegExp, string][] = [
  [/^GIF8/, 'GIF'],
  [/^[^]{4}ftyp[^]*avi[fs]/, 'AVIF'],
  [/^(II[*+RU]|MM\0[*+]|FUJIFILM|[^]{4}ftypcrx)/, 'TIFF and camera RAW'],
  [/^[^]{4}ftypm[is]f1/, 'HEIF'],
  [/^([^]{4}ftyp|RIFF[^]{4}AVI)/, 'Video'],
  [/^(\xff\n|[^]{4}JXL )/, 'JPEG XL'],
  [/^BM[^]{4}\0{4}/, 'BMP'],
  [/^%PDF/, 'PDF'],
  [/<svg/, 'SVG'],
];

/** Like `sniffFormat`, but refuses any other file by its name. */
export const formatOf = (bytes: Uint8Array): SourceFormat => {
  if (bytes.length === 0) throw new Failure('empty', 'The file is empty.');
  const format = sniffFormat(bytes);
  if (format) return format;
  const head = textAt(bytes, 0, headLength);
  const kind = otherKinds.find(([signature]) => signature.test(head));
  throw kind
    ? unsupported(kind[1])
    : new Failure('unsupported', 'This is not a JPEG, PNG or WebP picture.');
};

export const writableFormatOf = (bytes: Uint8Array): ImageFormat => {
  const format = formatOf(bytes);
  if (format === 'heic') throw unsupported('HEIC');
  return format;
};
