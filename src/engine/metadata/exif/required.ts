import { join } from '../bytes';
import { merged, rationalField } from './newFields';
import type { Exif, Field } from './tiff';
import { tags, types } from './tiff';
import { numberField } from './write';

const fourBytes = (tag: number, type: number, value: string): Field => ({
  tag,
  type,
  count: 4,
  value: join([value]),
});

/** Adds the tags that Exif requires, with the picture's own left to be set. */
export const withRequiredTags = ({ little, main, photo, gps }: Exif): Exif => {
  const short = (tag: number, value: number): Field =>
    numberField(little, tag, types.short, value);
  return {
    little,
    main: merged(
      rationalField(little, tags.xResolution, [72, 1]),
      rationalField(little, tags.yResolution, [72, 1]),
      short(tags.resolutionUnit, 2),
      short(tags.chromaPosition, 1),
      ...main,
      short(tags.orientation, 1),
    ),
    photo: merged(
      fourBytes(tags.components, types.bytes, '\x01\x02\x03\0'),
      fourBytes(tags.flashpixVersion, types.bytes, '0100'),
      short(tags.colourSpace, 0xffff),
      ...photo,
      // Phones use recent tags under an older version number.
      fourBytes(tags.exifVersion, types.bytes, '0232'),
      numberField(little, tags.width, types.long, 0),
      numberField(little, tags.height, types.long, 0),
    ),
    gps:
      gps.length > 0
        ? merged(fourBytes(tags.gpsVersion, types.byte, '\x02\x03\0\0'), ...gps)
        : [],
  };
};
