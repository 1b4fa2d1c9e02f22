import type { Encoded } from '../compress/encoded';
import type { Device, Raster } from '../ports';
import { fitLossy } from './fitLossy';
import { meetQuality } from './meetQuality';
import { meetTarget } from './meetTarget';
import type { GraphicTask } from './task';

/** Compresses what may be a screenshot or a drawing, and copes with a photo. */
export const compressGraphic = async (
  device: Device,
  raster: Raster,
  task: GraphicTask,
): Promise<Encoded> => {
  const { formats, goal } = task;
  const graphic = { device, raster, task };
  const lossy = formats.find((format) => format !== 'png');
  if (lossy && !formats.includes('png')) {
    return { ...(await fitLossy(graphic, lossy)), notes: [] };
  }
  return 'window' in goal
    ? meetTarget(graphic, goal, lossy)
    : meetQuality(graphic, goal.quality, lossy);
};
