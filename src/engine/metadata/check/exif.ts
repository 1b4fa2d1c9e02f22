import { Cursor } from './cursor';

const exifFound = 'Exif data, which can hold location, camera and date';

/** The only Exif allowed: one directory, one orientation tag, nothing after. */
export const checkExif = (block: Uint8Array): void => {
  const exif = new Cursor(block, exifFound);
  exif.literal('MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01');
  const orientation = exif.number(2);
  exif.demand(orientation >= 1 && orientation <= 8);
  exif.zeros(6);
  exif.finish();
};
