import { carriedKindSchema } from '../../model/privacy';
import type { CarriedKind, PrivacyLevel } from '../../model/privacy';
import { blocksWith } from '../blocks/blocks';
import { headerBlocks } from '../blocks/read';
import { compactExif } from '../exif/compact';
import {
  merged,
  noZone,
  positionFields,
  takenField,
  textField,
} from '../exif/newFields';
import { withRequiredTags } from '../exif/required';
import { readExif, tags } from '../exif/tiff';
import type { Exif, Field } from '../exif/tiff';
import { writeExif } from '../exif/write';
import { isoTime, takenIn } from './dates';
import { findingsIn } from './describeMetadata';
import { evidenceIn } from './evidence';
import type { Evidence } from './evidence';
import { exifTags } from './exifTags';
import { positionIn } from './position';

export interface CarriedMetadata {
  /** For `withExif`, which never lengthens it. */
  exif: Uint8Array;
  kinds: CarriedKind[];
}

// Android's media scanner ignores a date that has no offset.
const dateAlone = (date: Field[]): Exif => ({
  little: false,
  main: [],
  photo: [...date, textField(tags.takenOffset, noZone)],
  gps: [],
});

/** The source's Exif, with the date and place from wherever it tells them. */
const completedExif = async (found: Evidence, date: Field[]): Promise<Exif> => {
  const block = found.blocks.exif.map(compactExif).find(Boolean);
  const own = await exifTags(block ? [block] : []);
  const position = !positionIn(own, '') && positionIn(found.exif, found.xmp);
  const exif = block && readExif(block);
  const { little = false, main = [], photo = [], gps = [] } = exif ?? {};
  return {
    little,
    main,
    photo: merged(...photo, ...date),
    gps: position ? merged(...gps, ...positionFields(little, position)) : gps,
  };
};

/** What a level lets an output keep of its source; null for nothing. */
export const carriedMetadata = async (
  source: Uint8Array,
  privacy: PrivacyLevel,
): Promise<CarriedMetadata | null> => {
  if (privacy === 'full') return null;
  const found = await evidenceIn(headerBlocks(source));
  const taken = takenIn(found);
  const date = taken ? [takenField(isoTime(taken))] : [];
  const exif = writeExif(
    withRequiredTags(
      privacy === 'off' ? await completedExif(found, date) : dateAlone(date),
    ),
  );
  // Read from the new block, so that it tells what is really inside.
  const findings = await findingsIn(blocksWith({ exif: [exif] }));
  const kinds = findings.map(({ kind }) =>
    carriedKindSchema.catch('other').parse(kind),
  );
  return kinds.length > 0 ? { exif, kinds: [...new Set(kinds)] } : null;
};
