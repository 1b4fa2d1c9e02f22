import { scaleSize } from '../picture';
import type { Size } from '../picture';
import type { Device, Raster } from '../ports';
import { consume } from '../raster/consume';
import type { TextMeasure } from './text/measureText';

const measuredShortSide = 1300;
const leastLineHeight = 7;

/** The raster's text, measured on a smaller copy where it is large. */
export const textIn = async (
  { codec, pixelWorker }: Device,
  raster: Raster,
): Promise<TextMeasure> => {
  const measure = (pixels: Raster): Promise<TextMeasure> =>
    pixelWorker.apply(pixels, 'measureText', undefined);
  const scale = measuredShortSide / Math.min(raster.width, raster.height);
  if (scale > 0.8) return measure(raster);
  const small = await codec.resize(raster, scaleSize(raster, scale));
  const { lineHeight, share } = await consume(small, measure);
  return { lineHeight: lineHeight / scale, share };
};

export const isTextTooSmall = async (
  device: Device,
  raster: Raster,
  size: Size,
): Promise<boolean> => {
  const { lineHeight } = await textIn(device, raster);
  const scale = size.height / raster.height;
  return lineHeight > 0 && scale < 1 && lineHeight * scale < leastLineHeight;
};
