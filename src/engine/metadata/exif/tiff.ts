import type { Orientation } from '../../picture';
import { hasText, isZero, u16, u16le, u32, u32le } from '../bytes';

export interface Field {
  tag: number;
  type: number;
  count: number;
  /** In the byte order of its block. */
  value: Uint8Array;
}

export interface Exif {
  little: boolean;
  main: Field[];
  photo: Field[];
  gps: Field[];
}

export const exifPrefix = 'Exif\0\0';

export const tags = {
  gpsVersion: 0,
  latitudeSide: 1,
  latitude: 2,
  longitudeSide: 3,
  longitude: 4,
  orientation: 0x112,
  xResolution: 0x11a,
  yResolution: 0x11b,
  resolutionUnit: 0x128,
  chromaPosition: 0x213,
  exposureTime: 0x829a,
  aperture: 0x829d,
  photo: 0x8769,
  gps: 0x8825,
  exifVersion: 0x9000,
  taken: 0x9003,
  takenOffset: 0x9011,
  components: 0x9101,
  makerNote: 0x927c,
  userComment: 0x9286,
  flashpixVersion: 0xa000,
  colourSpace: 0xa001,
  width: 0xa002,
  height: 0xa003,
} as const;

export const types = {
  byte: 1,
  text: 2,
  short: 3,
  long: 4,
  rational: 5,
  bytes: 7,
} as const;

const thumbnailLengths = [0x117, 0x202];

const typeSizes = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];

/** PNG and WebP should hold a bare block, but writers often add JPEG's prefix. */
export const bareExif = (block: Uint8Array): Uint8Array =>
  hasText(block, 'Exif\0') ? block.subarray(exifPrefix.length) : block;

const isValue = ({ tag }: Field): boolean =>
  tag !== tags.photo && tag !== tags.gps;

/** Reads what is sound in an Exif block and skips the rest. */
export const readExif = (
  block: Uint8Array,
): (Exif & { orientation: Orientation; hasThumbnail: boolean }) | null => {
  const little = hasText(block, 'II*\0');
  if (!little && !hasText(block, 'MM\0*')) return null;
  const [short, long] = little ? [u16le, u32le] : [u16, u32];

  const directory = (start: number): Field[] => {
    const fields: Field[] = [];
    if (start < 8) return fields;
    const end = Math.min(start + 2 + 12 * short(block, start), block.length);
    for (let at = start + 2; at + 12 <= end; at += 12) {
      const type = short(block, at + 2);
      const count = long(block, at + 4);
      const size = (typeSizes[type] ?? 0) * count;
      const from = size > 4 ? long(block, at + 8) : at + 8;
      if (size === 0 || from < 8 || from + size > block.length) continue;
      const value = block.subarray(from, from + size);
      fields.push({ tag: short(block, at), type, count, value });
    }
    return fields;
  };

  const first = long(block, 4);
  const main = directory(first);
  const numberAt = (tag: number): number => {
    const field = main.find((each) => each.tag === tag);
    if (!field) return 0;
    return (field.type === types.short ? short : long)(field.value, 0);
  };
  const orientation = numberAt(tags.orientation);
  const second = long(block, first + 2 + 12 * short(block, first));
  return {
    little,
    main: main.filter(isValue),
    photo: directory(numberAt(tags.photo)).filter(isValue),
    gps: directory(numberAt(tags.gps)),
    orientation:
      orientation >= 1 && orientation <= 8 ? (orientation as Orientation) : 1,
    hasThumbnail: directory(second).some(
      ({ tag, value }) => thumbnailLengths.includes(tag) && !isZero(value),
    ),
  };
};

export const orientationIn = (block: Uint8Array | undefined): Orientation =>
  (block && readExif(block)?.orientation) ?? 1;
