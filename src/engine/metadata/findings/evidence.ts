import type { Blocks } from '../blocks/blocks';
import { readExif } from '../exif/tiff';
import type { Field } from '../exif/tiff';
import type { Tags } from './exifTags';
import { exifTags, mostBlocks } from './exifTags';
import { fieldText } from './fieldText';
import { iptcValue } from './iptc';
import type { Trailer } from './trailer';
import { readTrailer } from './trailer';
import { firstText } from './wording';
import { xmpText, xmpValue } from './xmp';

export interface Evidence {
  blocks: Blocks;
  exif: Tags[];
  /** The main and photo directories as stored, with what `exif` leaves out. */
  fields: (Field & { little: boolean })[];
  xmp: string;
  trailer: Trailer;
}

export const evidenceIn = async (blocks: Blocks): Promise<Evidence> => ({
  blocks,
  exif: await exifTags(blocks.exif),
  fields: blocks.exif.slice(0, mostBlocks).flatMap((block) => {
    const { little = false, main = [], photo = [] } = readExif(block) ?? {};
    return [...main, ...photo].map((field) => ({ ...field, little }));
  }),
  xmp: xmpText(blocks.xmp),
  trailer: readTrailer(blocks.trailer),
});

/** Where each standard keeps one fact: tags, properties, datasets and keywords. */
export interface Places {
  exif?: number[];
  xmp?: string[];
  iptc?: number[];
  png?: string[];
}

export const valuesAt = (
  found: Evidence,
  { exif = [], xmp = [], iptc = [], png = [] }: Places,
): string[] =>
  [
    ...exif.flatMap((wanted) =>
      found.fields.filter(({ tag }) => tag === wanted).map(fieldText),
    ),
    ...xmp.map((name) => xmpValue(found.xmp, name)),
    ...iptc.map((dataset) => iptcValue(found.blocks.iptc, dataset)),
    ...png.map((keyword) => found.blocks.text.get(keyword)),
  ].flatMap((value) => firstText(value) ?? []);

export const valueAt = (found: Evidence, places: Places): string | undefined =>
  valuesAt(found, places)[0];
