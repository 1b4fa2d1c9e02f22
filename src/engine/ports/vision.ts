import type { Corners, Rotation } from '../picture';
import type { Raster } from './codec';

/**
 * Runs the routines of `engine/vision` away from the thread that draws, loading
 * OpenCV on first use. No call changes or releases the raster that it is given.
 */
export interface Vision {
  /** Lays the picture over white. */
  flatten(raster: Raster): Promise<Raster>;
  /** A light unsharp mask; transparency is kept. */
  sharpen(raster: Raster): Promise<Raster>;
  detectPage(raster: Raster): Promise<Corners | null>;
  straighten(
    raster: Raster,
    corners: Corners,
    rotation: Rotation,
  ): Promise<Raster>;
}
