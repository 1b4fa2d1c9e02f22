import { isFailure } from '../../failure';
import type { Blocks } from '../blocks/blocks';
import { allBlocks } from '../blocks/read';
import { assertNothingPrivate } from '../check/assertNothingPrivate';
import { readExif } from '../exif/tiff';
import type { Tags } from './exifTags';
import { exifTags } from './exifTags';
import { datasets, iptcValue } from './iptc';
import { positionIn } from './position';
import type { Trailer } from './trailer';
import { readTrailer } from './trailer';
import {
  cameraWords,
  capitalised,
  dateWords,
  firstText,
  listed,
  positionWords,
} from './wording';
import { xmpText, xmpValue } from './xmp';

export interface Finding {
  kind:
    'location' | 'camera' | 'date' | 'author' | 'preview' | 'video' | 'other';
  value: string;
}

interface Evidence {
  blocks: Blocks;
  exif: Tags[];
  xmp: string;
  trailer: Trailer;
}

/** Exif and XMP give most tags the same name. */
const tagged = (
  { exif, xmp }: Evidence,
  ...names: string[]
): string | undefined =>
  firstText(
    ...names.flatMap((name) => [
      ...exif.map((tags) => tags[name]),
      xmpValue(xmp, name),
    ]),
  );

const location = (found: Evidence): string => {
  const { blocks, exif, xmp, trailer } = found;
  const position = positionIn(exif, xmp) ?? trailer.position;
  return listed(
    position && positionWords(position),
    firstText(tagged(found, 'City'), iptcValue(blocks.iptc, datasets.city)),
    firstText(
      tagged(found, 'Country'),
      iptcValue(blocks.iptc, datasets.country),
    ),
  );
};

const camera = (found: Evidence): string => {
  const serial = tagged(found, 'SerialNumber', 'BodySerialNumber');
  const name =
    cameraWords(tagged(found, 'Make'), tagged(found, 'Model')) ||
    firstText(found.blocks.text.get('Source'));
  return listed(
    name ?? (serial && 'A camera'),
    serial && `serial number ${serial}`,
  );
};

const date = (found: Evidence): string | undefined =>
  [
    ...['DateTimeOriginal', 'CreateDate', 'DateCreated', 'ModifyDate'].map(
      (name) => tagged(found, name),
    ),
    iptcValue(found.blocks.iptc, datasets.date),
    found.blocks.text.get('Creation Time'),
    found.blocks.text.get('tIME'),
  ]
    .map((stamp) => dateWords(firstText(stamp)))
    .find(Boolean);

const author = (found: Evidence): string | undefined =>
  firstText(
    tagged(found, 'Artist', 'creator', 'OwnerName'),
    iptcValue(found.blocks.iptc, datasets.author),
    found.blocks.text.get('Author'),
    tagged(found, 'Copyright', 'rights'),
    iptcValue(found.blocks.iptc, datasets.copyright),
    found.blocks.text.get('Copyright'),
  );

const preview = ({ blocks, xmp, trailer }: Evidence): string =>
  capitalised(
    listed(
      (blocks.extras.includes('thumbnail') ||
        blocks.exif.some((block) => readExif(block)?.hasThumbnail) ||
        xmp.includes('GImg:image')) &&
        'a thumbnail',
      (trailer.hasPicture || /G(Image|Depth):/.test(xmp)) &&
        'an extra picture (such as an HDR layer or a depth map)',
    ),
  );

const other = (found: Evidence): string => {
  const { blocks, exif, trailer } = found;
  const { extras } = blocks;
  return capitalised(
    listed(
      (extras.includes('comment') || tagged(found, 'ImageDescription')) &&
        'comments or captions',
      exif.some((tags) => 'ExposureTime' in tags) && 'camera settings',
      tagged(found, 'Software', 'CreatorTool') && 'the software used',
      (extras.includes('editing') || blocks.xmp.length > 0) &&
        'editing details',
      extras.includes('credentials') && 'content credentials',
      extras.includes('unknown') && "the maker's own data",
      blocks.trailer.length > 0 &&
        !trailer.hasPicture &&
        !trailer.hasVideo &&
        "data after the picture's end",
    ),
  );
};

const isClean = (bytes: Uint8Array): boolean => {
  try {
    assertNothingPrivate(bytes);
    return true;
  } catch (error) {
    if (isFailure(error, 'leak')) return false;
    throw error;
  }
};

export const findingsIn = async (blocks: Blocks): Promise<Finding[]> => {
  const found: Evidence = {
    blocks,
    exif: await exifTags(blocks.exif),
    xmp: xmpText(blocks.xmp),
    trailer: readTrailer(blocks.trailer),
  };
  const lines: [Finding['kind'], string | undefined][] = [
    ['location', location(found)],
    ['camera', camera(found)],
    ['date', date(found)],
    ['author', author(found)],
    ['preview', preview(found)],
    ['video', found.trailer.hasVideo ? "A motion photo's video clip" : ''],
    ['other', other(found)],
  ];
  return lines.flatMap(([kind, value]) => (value ? { kind, value } : []));
};

/** What a readable file holds beside its picture, at most one line a kind. */
export const describeMetadata = async (
  bytes: Uint8Array,
): Promise<Finding[]> => {
  const findings = await findingsIn(allBlocks(bytes));
  if (findings.length > 0 || isClean(bytes)) return findings;
  return [
    { kind: 'other', value: 'Technical details, such as print settings' },
  ];
};
