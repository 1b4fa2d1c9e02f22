/** What a file may hold beside its picture, as the user chose it. */
export interface Allowed {
  /** Fails on an Exif block that holds too much. */
  checkExif(block: Uint8Array): void;
  /** The print density, which the file must then state. */
  dpi: number | null;
  /** Blocks of zeros. */
  padded: boolean;
  /** The coded pixels are the source's, so their end has to be proved. */
  original: boolean;
}

export const densityFound = 'a print density that was not asked for';

export const paddingFound = 'padding that is not blank';
