import { holdsJpeg } from '../blocks/search';
import { noZone } from '../exif/newFields';
import { readExif, tags } from '../exif/tiff';
import type { Evidence } from './evidence';
import { valueAt, valuesAt } from './evidence';
import { places } from './places';
import { listed } from './wording';

export const preview = ({ blocks, xmp, trailer }: Evidence): string =>
  listed(
    (blocks.extras.includes('thumbnail') ||
      blocks.exif.some(
        (block) => readExif(block)?.hasThumbnail || holdsJpeg(block),
      ) ||
      xmp.includes('GImg:image')) &&
      'a thumbnail',
    (trailer.hasPicture ||
      blocks.extras.includes('layer') ||
      /G(Image|Depth):/.test(xmp)) &&
      'an extra picture (such as an HDR layer or a depth map)',
  );

export const video = ({ trailer }: Evidence): string =>
  trailer.hasVideo ? "a motion photo's video clip" : '';

export const other = (found: Evidence): string => {
  const { blocks, fields, xmp, trailer } = found;
  const { extras } = blocks;
  const has = (...wanted: number[]): boolean =>
    fields.some(({ tag }) => wanted.includes(tag));
  return listed(
    has(tags.exposureTime, tags.aperture) && 'camera settings',
    has(tags.makerNote) && "the camera maker's notes",
    valuesAt(found, places.zone).some((zone) => zone !== noZone) &&
      'the time zone',
    valueAt(found, places.software) && 'the software used',
    (extras.includes('editing') || /\b(x[am]pMM|crs):/.test(xmp)) &&
      'editing details',
    extras.includes('credentials') && 'content credentials',
    extras.includes('text') && 'text notes',
    extras.includes('unknown') && "a camera's or an app's own data",
    blocks.trailer.length > 0 &&
      !trailer.hasPicture &&
      !trailer.hasVideo &&
      "data after the picture's end",
  );
};
