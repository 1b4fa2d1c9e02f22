import { pixelCount, scaleSize } from '../picture';
import type { Size } from '../picture';
import type { Device, Raster } from '../ports';
import type { PaletteSurvey, TextMeasure } from '../ports/pixelRoutines';
import { consume } from '../raster/consume';

// A phone's screenshot is inspected as it is, and anything larger as a copy.
const inspected = { shortSide: 1200, pixels: 8e6, wholeFrom: 0.8 };

/** The size at which a picture is inspected, against its own. */
export const inspectionScale = (size: Size): number => {
  const fitting = Math.min(
    inspected.shortSide / Math.min(size.width, size.height),
    Math.sqrt(inspected.pixels / pixelCount(size)),
  );
  return fitting < inspected.wholeFrom ? fitting : 1;
};

type Inspection<Finding> = (device: Device, raster: Raster) => Promise<Finding>;

/** Looks at each raster at most once. */
const inspection = <Finding>(
  look: (device: Device, pixels: Raster, scale: number) => Promise<Finding>,
): Inspection<Finding> => {
  const findings = new WeakMap<Raster, Promise<Finding>>();
  const find: Inspection<Finding> = async (device, raster) => {
    const scale = inspectionScale(raster);
    if (scale === 1) return look(device, raster, scale);
    const copy = await device.codec.resize(raster, scaleSize(raster, scale));
    return consume(copy, () => look(device, copy, scale));
  };
  return (device, raster) => {
    const finding = findings.get(raster) ?? find(device, raster);
    findings.set(raster, finding);
    return finding;
  };
};

/** In the raster's own pixels. */
export const textIn = inspection<TextMeasure>(
  async ({ pixelWorker }, pixels, scale) => {
    const text = await pixelWorker.apply(pixels, 'measureText', undefined);
    return { ...text, pitch: text.pitch / scale };
  },
);

/** Of the picture at its inspection scale. */
export const palettesIn = inspection<PaletteSurvey>(({ pixelWorker }, pixels) =>
  pixelWorker.apply(pixels, 'surveyPalettes', undefined),
);
