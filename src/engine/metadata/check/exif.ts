import { Cursor } from './cursor';

const exifFound = 'Exif data, which can hold location, camera and date';

const orientationEntry = '\x01\x12\0\x03\0\0\0\x01';
const directoryEntry = '\x87\x69\0\x04\0\0\0\x01';
const takenEntry = '\x90\x03\0\x02\0\0\0\x14';
const clockReading =
  /^\d{4}:(0[1-9]|1[0-2]):(0[1-9]|[12]\d|3[01]) ([01]\d|2[0-3])(:[0-5]\d){2}\0$/;

/** An entry's offset must point just past the end of its directory. */
const endDirectory = (exif: Cursor): void => {
  const offset = exif.number(4);
  exif.zeros(4);
  exif.demand(offset === exif.at);
};

/**
 * The only Exif allowed, byte for byte: the orientation, and where `date`
 * allows it, a second directory with the date taken.
 */
export const checkExif = (
  block: Uint8Array,
  { date }: { date: boolean },
): void => {
  const exif = new Cursor(block, exifFound);
  exif.literal('MM\0*\0\0\0\x08');
  const entries = exif.number(2);
  const isTurned = block[exif.at] === 0x01;
  const isDated = date && entries === (isTurned ? 2 : 1);
  exif.demand(isDated || (isTurned && entries === 1));
  if (isTurned) {
    exif.literal(orientationEntry);
    const orientation = exif.number(2);
    exif.demand(orientation >= 1 && orientation <= 8);
    exif.zeros(isDated ? 2 : 6);
  }
  if (isDated) {
    exif.literal(directoryEntry);
    endDirectory(exif);
    exif.literal(`\0\x01${takenEntry}`);
    endDirectory(exif);
    exif.demand(clockReading.test(exif.text(20)));
  }
  exif.finish();
};
