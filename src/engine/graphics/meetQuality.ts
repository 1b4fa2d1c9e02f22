import type { Encoded } from '../compress/encoded';
import { scaleSize } from '../picture';
import { lossyDistortion, paletteDistortion } from './distortion';
import { fitLossy } from './fitLossy';
import { palettesIn } from './inspection';
import { encodeAllColours, encodeIndexed } from './pngEncoders';
import type { Graphic, LossyFormat } from './task';

/**
 * The smallest palette that looks as good as a JPEG of the chosen quality, or
 * `lossy` where that is smaller. At 100 a PNG loses nothing.
 */
export const meetQuality = async (
  graphic: Graphic,
  quality: number,
  lossy: LossyFormat | undefined,
): Promise<Encoded> => {
  const { device, raster } = graphic;
  const bearable = lossyDistortion(quality) * (1 - (quality / 100) ** 4);
  const { forecasts } = await palettesIn(device, raster);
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
