import { scaleSize } from '../picture';
import { lossyDistortion, paletteDistortion } from './distortion';
import { fitLossy } from './fitLossy';
import { encodeAllColours, encodeIndexed } from './pngEncoders';
import type { CompressedGraphic, Graphic, LossyFormat } from './task';

/**
 * The smallest palette that looks as good as a JPEG of the chosen quality, or
 * `lossy` where that is smaller. At 100 a PNG loses nothing.
 */
export const meetQuality = async (
  graphic: Graphic,
  lossy: LossyFormat | undefined,
): Promise<CompressedGraphic> => {
  const { raster, task, inspection } = graphic;
  const bearable =
    lossyDistortion(task.quality) * (1 - (task.quality / 100) ** 4);
  const { forecasts } = await inspection.palettes();
  const enough = forecasts.find(
    ({ error }) => paletteDistortion(error) <= bearable,
  );
  const png =
    enough &&
    (await encodeIndexed(graphic, scaleSize(raster, 1), enough.colours));
  if (!lossy) return png ?? encodeAllColours(graphic);
  const rival = await fitLossy(graphic, lossy);
  return png && png.bytes.length <= rival.bytes.length
    ? png
    : { ...rival, notes: ['pngToJpeg'] };
};
