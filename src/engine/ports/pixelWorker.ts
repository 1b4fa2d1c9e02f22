import type { Raster } from './codec';
import type {
  RoutineName,
  RoutineRequest,
  RoutineResult,
} from './pixelRoutines';

/**
 * Runs the routines of `engine/graphics` on a raster's exact pixels, away from
 * the thread that draws. No call changes or releases the raster.
 */
export interface PixelWorker {
  apply<Name extends RoutineName>(
    raster: Raster,
    name: Name,
    request: RoutineRequest<Name>,
  ): Promise<RoutineResult<Name>>;
  /** The PNG chunks that say what those pixels' colours mean; none for sRGB. */
  profileChunks(raster: Raster): Promise<Uint8Array[]>;
}
