import type { Orientation, Size } from '../../picture';
import { bigEndian, join, littleEndian } from '../bytes';
import type { Field } from './tiff';
import { readExif, tags, types } from './tiff';
import { numberField, writeExif } from './write';

export type StoredPicture = Size & { orientation: Orientation };

/** Of fields with the same tag, the last one counts. */
const merged = (...fields: Field[]): Field[] => [
  ...new Map(fields.map((field) => [field.tag, field])).values(),
];

const fourBytes = (tag: number, type: number, value: string): Field => ({
  tag,
  type,
  count: 4,
  value: join([value]),
});

/** Sets the size and orientation, and adds the tags that Exif requires. */
export const exifForPicture = (
  block: Uint8Array,
  { width, height, orientation }: StoredPicture,
): Uint8Array => {
  const source = readExif(block);
  const { little = false, main = [], photo = [], gps = [] } = source ?? {};
  const short = (tag: number, value: number): Field =>
    numberField(little, tag, types.short, value);
  const dotsPerInch = (tag: number): Field => ({
    tag,
    type: types.rational,
    count: 1,
    value: join([72, 1].map((n) => (little ? littleEndian : bigEndian)(n, 4))),
  });
  return writeExif({
    little,
    main: merged(
      dotsPerInch(tags.xResolution),
      dotsPerInch(tags.yResolution),
      short(tags.resolutionUnit, 2),
      short(tags.chromaPosition, 1),
      ...main,
      short(tags.orientation, orientation),
    ),
    photo: merged(
      fourBytes(tags.components, types.bytes, '\x01\x02\x03\0'),
      fourBytes(tags.flashpixVersion, types.bytes, '0100'),
      short(tags.colourSpace, 0xffff),
      ...photo,
      // Phones use recent tags under an older version number.
      fourBytes(tags.exifVersion, types.bytes, '0232'),
      numberField(little, tags.width, types.long, width),
      numberField(little, tags.height, types.long, height),
    ),
    gps:
      gps.length > 0
        ? merged(fourBytes(tags.gpsVersion, types.byte, '\x02\x03\0\0'), ...gps)
        : [],
  });
};
