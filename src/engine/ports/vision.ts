import type { Corners, Rect, Rotation, Size } from '../picture';
import type { Raster } from './codec';

/**
 * Runs the routines of `engine/vision` away from the thread that draws, loading
 * OpenCV on first use. No call changes or releases the raster that it is given.
 */
export interface Vision {
  /**
   * Paints boxes, given in whole pixels, opaque black. If `lossless`, no pixel
   * outside them changes; otherwise a device may carry the picture as a JPEG.
   */
  cover(raster: Raster, boxes: Rect[], lossless: boolean): Promise<Raster>;
  /** Lays the picture over white. */
  flatten(raster: Raster): Promise<Raster>;
  /** A light unsharp mask; transparency is kept. */
  sharpen(raster: Raster): Promise<Raster>;
  /**
   * Takes shadows and tint off a page and darkens its ink, and gives an opaque
   * picture. `white` keeps colours, and leaves a picture with no print as it
   * is. `bw` gives only black and white pixels, so it comes after any resizing.
   */
  cleanPaper(raster: Raster, look: 'white' | 'bw'): Promise<Raster>;
  /** Dark strokes in their own hue on white, at this size however small. */
  cleanSignature(raster: Raster, size: Size): Promise<Raster>;
  /** The tight box around a signature, in fractions; null on blank paper. */
  findInk(raster: Raster): Promise<Rect | null>;
  /** Centres the picture on opaque white of this size, which must hold it. */
  pad(raster: Raster, size: Size): Promise<Raster>;
  detectPage(raster: Raster): Promise<Corners | null>;
  straighten(
    raster: Raster,
    corners: Corners,
    rotation: Rotation,
  ): Promise<Raster>;
}
