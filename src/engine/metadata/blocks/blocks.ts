import type { Extra } from './extras';

/** What a file carries beside its picture, whatever its format. */
export interface Blocks {
  /** Bare Exif blocks, the one that readers use first. */
  exif: Uint8Array[];
  xmp: Uint8Array[];
  iptc: Uint8Array[];
  /** PNG's plain text by its keyword. */
  text: Map<string, string>;
  comments: Uint8Array[];
  extras: Extra[];
  /** What follows the picture's end. */
  trailer: Uint8Array;
}

export const blocksWith = (found: Partial<Blocks>): Blocks => ({
  exif: [],
  xmp: [],
  iptc: [],
  text: new Map(),
  comments: [],
  extras: [],
  trailer: new Uint8Array(),
  ...found,
});
