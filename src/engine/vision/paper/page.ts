import type { Size } from '../../picture';

/** What is known of a page from a small copy of it, for each cell of a grid. */
export interface Page {
  grid: Size;
  /** The colour that is to become white, in each cell. */
  light: Uint8Array;
  /** 255 in each cell with print or writing in it. */
  marked: Uint8Array;
  /** How far below white the ink in each cell reaches; 255 where there is none. */
  depths: Uint8Array;
  /** The standard deviation of the paper's levels. */
  grain: number;
  /** The grey level of what the print stands on, with the paper at 255. */
  ground: Uint8Array;
  /** The grey level of one pixel in each cell. */
  picked: Uint8Array;
  /** 255 on all that is wider than a stroke and is not paper. */
  patches: Uint8Array;
  /** The cells of each photo. */
  photos: number[][];
}
