export const imageFormats = ['jpeg', 'png', 'webp'] as const;

/** A format that the app writes. */
export type ImageFormat = (typeof imageFormats)[number];

/** A format that the app reads. */
export type SourceFormat = ImageFormat | 'heic';

/** Exif's numbering of the eight ways to store a picture; 1 is upright. */
export type Orientation = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export type Rect = Point & Size;

/** Clockwise from the top left, as fractions of the upright picture. */
export type Corners = [Point, Point, Point, Point];

/** Degrees clockwise. */
export type Rotation = 0 | 90 | 180 | 270;

/** What a file's structure says of its picture. The size is the upright one. */
export interface ImageFacts extends Size {
  format: SourceFormat;
  orientation: Orientation;
  /** It has an alpha channel or a colour key, which may still be all opaque. */
  hasAlpha: boolean;
  animated: boolean;
  /** PNG, or WebP in its lossless coding. */
  lossless: boolean;
  /** `profiled` is RGB or grey under a profile other than sRGB. */
  colour: 'srgb' | 'profiled' | 'cmyk';
}

export const pixelCount = ({ width, height }: Size): number => width * height;

export const longestSide = ({ width, height }: Size): number =>
  Math.max(width, height);

export const sameSize = (a: Size, b: Size): boolean =>
  a.width === b.width && a.height === b.height;

export const scaleSize = ({ width, height }: Size, factor: number): Size => ({
  width: Math.max(1, Math.round(width * factor)),
  height: Math.max(1, Math.round(height * factor)),
});

/** Never enlarges. */
export const boundSize = (size: Size, maxSide: number): Size =>
  scaleSize(size, Math.min(1, maxSide / longestSide(size)));

/** Stored size to upright size, or back. */
export const orientSize = (
  { width, height }: Size,
  orientation: Orientation,
): Size =>
  orientation >= 5 ? { width: height, height: width } : { width, height };
