export interface TextReader {
  /** The text of an upright, opaque JPEG, a line per row; empty for none. */
  read(path: string): Promise<string>;
}
