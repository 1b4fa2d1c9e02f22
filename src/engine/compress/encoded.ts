import type { OutputNote } from '../model/outputFile';
import type { ImageFormat, Size } from '../picture';

/** A file that holds only its picture. */
export interface Encoded {
  bytes: Uint8Array;
  format: ImageFormat;
  size: Size;
  /** Absent for PNG. */
  quality?: number;
  notes: OutputNote[];
  /** About the least bytes at which its print can be read; absent without print. */
  readableBytes?: number;
}
