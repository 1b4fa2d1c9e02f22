import type { Orientation } from '../../picture';
import type { Piece } from '../bytes';
import { alignedTo, bigEndian, join, littleEndian, sum } from '../bytes';
import type { Exif, Field } from './tiff';
import { tags, types } from './tiff';

export const numberField = (
  little: boolean,
  tag: number,
  type: typeof types.short | typeof types.long,
  value: number,
): Field => ({
  tag,
  type,
  count: 1,
  value: join([
    (little ? littleEndian : bigEndian)(value, type === types.short ? 2 : 4),
  ]),
});

/** Its entry, and its value where that does not fit in the entry. */
export const fieldSize = ({ value }: Field): number =>
  12 + (value.length > 4 ? alignedTo(2, value.length) : 0);

const directorySize = (fields: Field[]): number =>
  fields.length > 0 ? 6 + sum(fields.map(fieldSize)) : 0;

const directory = (
  fields: Field[],
  start: number,
  little: boolean,
): Piece[] => {
  if (fields.length === 0) return [];
  const number = little ? littleEndian : bigEndian;
  const entries: Piece[] = [number(fields.length, 2)];
  const values: Piece[] = [];
  let next = start + 6 + 12 * fields.length;
  for (const field of [...fields].sort((a, b) => a.tag - b.tag)) {
    const { tag, type, count, value } = field;
    entries.push(number(tag, 2), number(type, 2), number(count, 4));
    if (value.length <= 4) {
      entries.push(value, number(0, 4 - value.length));
    } else {
      entries.push(number(next, 4));
      values.push(value, number(0, value.length % 2));
      next += alignedTo(2, value.length);
    }
  }
  return [...entries, number(0, 4), ...values];
};

/** Lays out a new block that holds these fields and not a byte more. */
export const writeExif = ({ little, main, photo, gps }: Exif): Uint8Array => {
  const linked = (photoAt: number, gpsAt: number): Field[] => [
    ...main,
    ...(photo.length > 0
      ? [numberField(little, tags.photo, types.long, photoAt)]
      : []),
    ...(gps.length > 0
      ? [numberField(little, tags.gps, types.long, gpsAt)]
      : []),
  ];
  const photoAt = 8 + directorySize(linked(0, 0));
  const gpsAt = photoAt + directorySize(photo);
  return join([
    little ? 'II*\0\x08\0\0\0' : 'MM\0*\0\0\0\x08',
    ...directory(linked(photoAt, gpsAt), 8, little),
    ...directory(photo, photoAt, little),
    ...directory(gps, gpsAt, little),
  ]);
};

export const orientationExif = (orientation: Orientation): Uint8Array =>
  writeExif({
    little: false,
    main: [numberField(false, tags.orientation, types.short, orientation)],
    photo: [],
    gps: [],
  });
