import type {
  RoutineName,
  RoutineRequest,
  RoutineResult,
  // eslint-disable-next-line import/no-restricted-paths -- the routines define this port's types
} from '../graphics/routines';
import type { Raster } from './codec';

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
