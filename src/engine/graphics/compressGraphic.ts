import type { Device, Raster } from '../ports';
import { fitLossy } from './fitLossy';
import { withInspection } from './inspection';
import { isTooSmallAt } from './legibility';
import { meetQuality } from './meetQuality';
import { meetTarget } from './meetTarget';
import type { CompressedGraphic, Graphic, GraphicTask } from './task';

const bestOf = async (graphic: Graphic): Promise<CompressedGraphic> => {
  const { formats, window } = graphic.task;
  const lossy = formats.find((format) => format !== 'png');
  if (lossy && !formats.includes('png')) {
    return { ...(await fitLossy(graphic, lossy)), notes: [] };
  }
  return window
    ? meetTarget(graphic, window, lossy)
    : meetQuality(graphic, lossy);
};

/** Compresses what may be a screenshot or a drawing, and copes with a photo. */
export const compressGraphic = (
  device: Device,
  raster: Raster,
  task: GraphicTask,
): Promise<CompressedGraphic> =>
  withInspection(device, raster, async (inspection) => {
    const best = await bestOf({ device, raster, task, inspection });
    const scale = best.size.height / raster.height;
    return (await isTooSmallAt(inspection, scale, best.format))
      ? { ...best, notes: [...best.notes, 'textTooSmall'] }
      : best;
  });
