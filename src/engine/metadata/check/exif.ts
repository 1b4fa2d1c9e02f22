import type { Size } from '../../picture';
import { Cursor } from './cursor';

export const exifFound = 'Exif data, which can hold location, camera and date';

const [text, short, long, rational, bytes] = [2, 3, 4, 5, 7];
const clockReading =
  /^\d{4}:(0[1-9]|1[0-2]):(0[1-9]|[12]\d|3[01]) ([01]\d|2[0-3])(:[0-5]\d){2}\0$/;

const numbers = (exif: Cursor, size: number, ...values: number[]): void =>
  values.forEach((value) => exif.demand(exif.number(size) === value));

/** Passes an entry's tag, type and count, and gives its value or offset. */
const entry = (exif: Cursor, tag: number, type: number, count = 1): number => {
  numbers(exif, 2, tag, type);
  numbers(exif, 4, count);
  if (type !== short) return exif.number(4);
  const value = exif.number(2);
  exif.zeros(2);
  return value;
};

type Constant = [tag: number, type: number, count: number, value: number];

const constants = (exif: Cursor, ...entries: Constant[]): void =>
  entries.forEach(([tag, type, count, value]) =>
    exif.demand(entry(exif, tag, type, count) === value),
  );

const checkOrientation = (exif: Cursor): void => {
  const orientation = entry(exif, 0x112, short);
  exif.demand(orientation >= 1 && orientation <= 8);
};

/** All that follows the orientation. Every value has one place, so offsets are constants too. */
const checkDated = (exif: Cursor, dpi: number): Size => {
  constants(
    exif,
    [0x11a, rational, 1, 86], // XResolution
    [0x11b, rational, 1, 94], // YResolution
    [0x128, short, 1, 2], // ResolutionUnit
    [0x213, short, 1, 1], // YCbCrPositioning
    [0x8769, long, 1, 102], // The second directory
  );
  numbers(exif, 4, 0, dpi, 1, dpi, 1);
  numbers(exif, 2, 8);
  constants(
    exif,
    [0x9000, bytes, 4, 0x30323332], // ExifVersion
    [0x9003, text, 20, 204], // DateTimeOriginal
    [0x9011, text, 7, 224], // OffsetTimeOriginal
    [0x9101, bytes, 4, 0x01020300], // ComponentsConfiguration
    [0xa000, bytes, 4, 0x30313030], // FlashpixVersion
    [0xa001, short, 1, 0xffff], // ColorSpace
  );
  const width = entry(exif, 0xa002, long);
  const height = entry(exif, 0xa003, long);
  exif.zeros(4);
  exif.demand(clockReading.test(exif.text(20)));
  exif.literal('+00:00\0\0');
  return { width, height };
};

/**
 * The only Exif allowed, byte for byte: the orientation, and where `date`
 * allows it, the date taken with the tags that Exif then requires. Gives the
 * size that those state, which must be the picture's.
 */
export const checkExif = (
  block: Uint8Array,
  { date, dpi }: { date: boolean; dpi: number | null },
): Size | null => {
  const exif = new Cursor(block, exifFound);
  exif.literal('MM\0*\0\0\0\x08');
  const entries = exif.number(2);
  const isDated = date && entries === 6;
  exif.demand(isDated || entries === 1);
  checkOrientation(exif);
  const size = isDated ? checkDated(exif, dpi ?? 72) : null;
  if (!isDated) exif.zeros(4);
  exif.finish();
  return size;
};
