import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { scratchFolder } from './diskFiles';
import { runExiftool } from './runExiftool';

type Source = string | Uint8Array;

const onDisk = (sources: Source[]) => {
  const folder = scratchFolder();
  return sources.map((source, index) => {
    if (typeof source === 'string') return source;
    const file = path.join(folder, String(index));
    writeFileSync(file, source);
    return file;
  });
};

/** Each file's tags as `Group:Name`, from one run of exiftool. */
export const readTags = (
  sources: Source[],
  ...options: string[]
): Record<string, unknown>[] =>
  JSON.parse(
    runExiftool([
      ...['-q', '-json', '-a', '-u', '-n', '-ee', '-G1'],
      ...options,
      ...onDisk(sources),
    ]),
  );

const drawing = [
  /^(SourceFile|System:.*|ExifTool:ExifToolVersion|Composite:(ImageSize|Megapixels))$/,
  /^File:(FileType(Extension)?|MIMEType|Image(Width|Height)|ExifByteOrder)$/,
  /^File:(EncodingProcess|BitsPerSample|ColorComponents|YCbCrSubSampling)$/,
  /^JFIF:(JFIFVersion|ResolutionUnit|[XY]Resolution)$/,
  /^Adobe:(DCTEncodeVersion|APP14Flags[01]|ColorTransform)$/,
  /^IFD0:Orientation$/,
  /^PNG:(Image(Width|Height)|BitDepth|ColorType|Compression|Filter|Interlace)$/,
  /^PNG:(Palette|Transparency|Gamma|(WhitePoint|Red|Green|Blue)[XY]|Animation\w+)$/,
  /^RIFF:(Image(Width|Height)|VP8Version|\w+Scale|WebP_Flags|Alpha\w+)$/,
  /^RIFF:(AnimationLoopCount|BackgroundColor|Duration)$/,
  /^ICC-header:(Profile(Version|Class|ConnectionSpace|FileSignature)|ColorSpaceData)$/,
  /^ICC-header:(RenderingIntent|ConnectionSpaceIlluminant)$/,
  /^ICC_Profile:(\w+(MatrixColumn|TRC)|MediaWhitePoint|ChromaticAdaptation|[AB]To[AB]\d)$/,
];

// A profile's header and labels cannot be left out, only left blank.
const isBlankLabel = (name: string, value: unknown) =>
  /^(ICC-header:|ICC_Profile:Profile|PNG:ProfileName)/.test(name) &&
  /^([0: \0]*|none|icc)$/.test(String(value));

// Blank padding, whose bytes its own tests look at.
const paddingWarning = '[minor] Unknown APP15 segment';

/** What Exif requires beside a date, at the only values that tell nothing. */
const besideDate = (tags: Record<string, unknown>): Record<string, unknown> => {
  const taken = tags['ExifIFD:DateTimeOriginal'];
  if (!taken) return {};
  const [width, height] = String(tags['Composite:ImageSize']).split(' ');
  const stated = tags['JFIF:ResolutionUnit'] && tags['JFIF:XResolution'];
  return {
    'IFD0:XResolution': stated || 72,
    'IFD0:YResolution': stated || 72,
    'IFD0:ResolutionUnit': 2,
    'IFD0:YCbCrPositioning': 1,
    'ExifIFD:ExifVersion': '0232',
    'ExifIFD:OffsetTimeOriginal': '+00:00',
    'ExifIFD:ComponentsConfiguration': '1 2 3 0',
    'ExifIFD:FlashpixVersion': '0100',
    'ExifIFD:ColorSpace': 0xffff,
    'ExifIFD:ExifImageWidth': Number(width),
    'ExifIFD:ExifImageHeight': Number(height),
    'Composite:SubSecDateTimeOriginal': `${taken}+00:00`,
  };
};

/** All in one file's tags that goes beyond what draws the picture. */
export const privateNames = (tags: Record<string, unknown>): string[] =>
  Object.keys(tags).filter(
    (name) =>
      !drawing.some((pattern) => pattern.test(name)) &&
      !isBlankLabel(name, tags[name]) &&
      besideDate(tags)[name] !== tags[name] &&
      !String(tags[name]).startsWith(paddingWarning),
  );

export const privateTags = (sources: Source[]): string[][] =>
  readTags(sources).map(privateNames);

/** The first value of a tag in any group. */
export const tagNamed = (tags: Record<string, unknown>, name: string) =>
  Object.entries(tags).find(([key]) => key.endsWith(`:${name}`))?.[1];
