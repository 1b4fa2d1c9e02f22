import type { Exif, Field } from './tiff';
import { readExif, tags, types } from './tiff';
import { fieldSize, writeExif } from './write';

/** The main directory's tags that stay true of a re-encoded picture. */
const mainTags = new Set([
  0x10d, // DocumentName
  0x10e, // ImageDescription
  0x10f, // Make
  0x110, // Model
  0x11a, // XResolution
  0x11b, // YResolution
  0x128, // ResolutionUnit
  0x131, // Software
  0x132, // DateTime
  0x13b, // Artist
  0x13c, // HostComputer
  0x4746, // Rating
  0x8298, // Copyright
  0x9c9b, // Windows' title, comment, author, keywords and subject
  0x9c9c,
  0x9c9d,
  0x9c9e,
  0x9c9f,
]);

/** Tags that point into the old file, hold previews, or describe its pixels. */
const stalePhotoTags = new Set([
  0x9102, // CompressedBitsPerPixel
  0x9214, // SubjectArea
  0x927c, // MakerNote
  0xa005, // The interoperability directory
  0xa214, // SubjectLocation
  0xea1c, // Padding
  0xea1d, // OffsetSchema
]);

const longestBinaryValue = 128;
/** For each of three directories, so that they fit JPEG's 64 KB segment. */
const directoryBudget = 8000;

const isBlank = (text: Uint8Array): boolean =>
  text.every((byte) => byte === 0 || byte === 0x20);

const saysSomething = ({ tag, type, value }: Field): boolean => {
  if (value.length > directoryBudget) return false;
  if (tag === tags.userComment) return !isBlank(value.subarray(8));
  return type !== types.text || !isBlank(value);
};

// Below 0x829a lie the tags that describe or point at image data.
const isPhotoField = ({ tag, type, value }: Field): boolean =>
  tag >= 0x829a &&
  !stalePhotoTags.has(tag) &&
  (type === types.text ||
    tag === tags.userComment ||
    value.length <= longestBinaryValue);

/** Each tag once, and the smallest first, so that date and place always fit. */
const withinBudget = (fields: Field[]): Field[] => {
  const byTag = new Map([...fields].reverse().map((each) => [each.tag, each]));
  let spent = 0;
  return [...byTag.values()]
    .filter(saysSomething)
    .sort((a, b) => a.value.length - b.value.length)
    .filter((field) => (spent += fieldSize(field)) <= directoryBudget);
};

/** A sound, small copy of an Exif block, or null if nothing in it carries over. */
export const compactExif = (block: Uint8Array): Uint8Array | null => {
  const source = readExif(block);
  if (!source) return null;
  const exif: Exif = {
    little: source.little,
    main: withinBudget(source.main.filter(({ tag }) => mainTags.has(tag))),
    photo: withinBudget(source.photo.filter(isPhotoField)),
    gps: withinBudget(source.gps.filter(({ tag }) => tag <= 0x1f)),
  };
  const count = exif.main.length + exif.photo.length + exif.gps.length;
  return count > 0 ? writeExif(exif) : null;
};
