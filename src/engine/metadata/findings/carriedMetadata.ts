import type { CarriedKind, PrivacyLevel } from '../../model/privacy';
import { blocksWith } from '../blocks/blocks';
import { headerBlocks } from '../blocks/read';
import { compactExif } from '../exif/compact';
import { merged, positionFields, takenField } from '../exif/newFields';
import { withRequiredTags } from '../exif/required';
import { readExif } from '../exif/tiff';
import { writeExif } from '../exif/write';
import { readCapture } from './capture';
import { isoTime, momentIn, takenIn } from './dates';
import { findingsIn } from './describeMetadata';
import { exifTags } from './exifTags';
import { positionIn } from './position';
import { xmpText } from './xmp';

export interface CarriedMetadata {
  /** For `withExif`, which lengthens it only by the 12 bytes of a turn. */
  exif: Uint8Array;
  kinds: CarriedKind[];
}

const dateAlone = async (
  source: Uint8Array,
): Promise<CarriedMetadata | null> => {
  const { takenAt } = await readCapture(source);
  if (!takenAt) return null;
  const photo = [takenField(takenAt)];
  const exif = writeExif({ little: false, main: [], photo, gps: [] });
  return { exif, kinds: ['date'] };
};

/** The source's Exif, with the place and date that only its XMP tells. */
const completedExif = async (source: Uint8Array): Promise<Uint8Array> => {
  const blocks = headerBlocks(source);
  const block = blocks.exif.map(compactExif).find(Boolean);
  const own = await exifTags(block ? [block] : []);
  const [all, xmp] = [await exifTags(blocks.exif), xmpText(blocks.xmp)];
  const position = !positionIn(own, '') && positionIn(all, xmp);
  const taken = !momentIn(own[0]?.DateTimeOriginal) && takenIn(all, xmp);

  const exif = block && readExif(block);
  const { little = false, main = [], photo = [], gps = [] } = exif ?? {};
  return writeExif(
    withRequiredTags({
      little,
      main,
      photo: taken ? merged(...photo, takenField(isoTime(taken))) : photo,
      gps: position ? merged(...gps, ...positionFields(little, position)) : gps,
    }),
  );
};

/** What a level lets an output keep of its source; null for nothing. */
export const carriedMetadata = async (
  source: Uint8Array,
  privacy: PrivacyLevel,
): Promise<CarriedMetadata | null> => {
  if (privacy === 'full') return null;
  if (privacy === 'keepDate') return dateAlone(source);
  const exif = await completedExif(source);
  // Read from the new block, so that it tells what is really inside.
  const findings = await findingsIn(blocksWith({ exif: [exif] }));
  const kinds = findings.map(({ kind }): CarriedKind =>
    kind === 'location' ||
    kind === 'date' ||
    kind === 'camera' ||
    kind === 'author'
      ? kind
      : 'other',
  );
  return kinds.length > 0 ? { exif, kinds: [...new Set(kinds)] } : null;
};
