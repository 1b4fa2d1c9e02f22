import { wrap } from 'comlink';
import type { Remote } from 'comlink';
import type { Raster } from '@/engine/ports';
import type { CodecWorker, SurfaceHandle } from './codec.worker';
import './failureTransfer';
import { handOver, type Pixels } from './pixels';

/** Pixels stay in the worker that decoded them; a raster is a handle on them. */
interface Lane {
  worker: Remote<CodecWorker>;
  load: number;
}

// One more than the cores, as each lane also waits for the storage.
export const laneCount = Math.min(navigator.hardwareConcurrency + 1, 6);

const lanes: Lane[] = [];
const homes = new WeakMap<Raster, { lane: Lane; id: number }>();

const addLane = (): Lane => {
  const worker = new Worker(new URL('./codec.worker', window.location.href));
  const lane = { worker: wrap<CodecWorker>(worker), load: 0 };
  lanes.push(lane);
  return lane;
};

/** A worker takes a while to start, which it can do while photos are being chosen. */
export const startLanes = (): void => {
  while (lanes.length < laneCount) addLane();
};

const idlestLane = (): Lane => {
  const [idlest] = [...lanes].sort((a, b) => a.load - b.load);
  const isFull = lanes.length === laneCount;
  return idlest && (idlest.load === 0 || isFull) ? idlest : addLane();
};

export const homeOf = (raster: Raster): { lane: Lane; id: number } => {
  const home = homes.get(raster);
  if (!home) throw new Error('The raster was released.');
  return home;
};

export const makeRaster = async (
  draw: (worker: Remote<CodecWorker>) => Promise<SurfaceHandle>,
  lane = idlestLane(),
): Promise<Raster> => {
  lane.load++;
  const { id, width, height, alpha } = await draw(lane.worker).catch(
    (error: unknown) => {
      lane.load--;
      throw error;
    },
  );
  const raster: Raster = {
    width,
    height,
    mayBeTransparent: alpha,
    release() {
      if (!homes.delete(raster)) return;
      lane.load--;
      void lane.worker.release(id);
    },
  };
  homes.set(raster, { lane, id });
  return raster;
};

export const pixelsOf = (raster: Raster): Promise<Pixels> => {
  const { lane, id } = homeOf(raster);
  return lane.worker.readPixels(id);
};

export const rasterFromPixels = (pixels: Pixels | ImageData): Promise<Raster> =>
  makeRaster((worker) => worker.adoptPixels(handOver(pixels)));
