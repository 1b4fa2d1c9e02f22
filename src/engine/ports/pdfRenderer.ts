import type { Rect, Size } from '../picture';

/** Lengths are in points, from the top left of the page. */
export interface PdfPage {
  page: Size;
  images: Rect[];
}

export interface PdfRenderer {
  /** How many pages one call may be given. */
  readonly pagesPerBatch: number;
  /**
   * Draws a batch of pages of one size, with any small image in the place of
   * each picture. Blank pages may follow them, and a sheet may be larger than
   * its page: the engine measures from the top left.
   */
  render(batch: PdfPage[]): Promise<Uint8Array>;
}
