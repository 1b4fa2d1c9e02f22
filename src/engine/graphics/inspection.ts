import { pixelCount, scaleSize } from '../picture';
import type { Device, Raster } from '../ports';
import type { PaletteSurvey } from './palette/surveyPalettes';
import type { TextMeasure } from './text/measureText';

/** What the pixels tell, each found at most once, and only when asked for. */
export interface Inspection {
  /** The size of the copy that is inspected, against the raster's. */
  scale: number;
  /** In the raster's own pixels. */
  text(): Promise<TextMeasure>;
  palettes(): Promise<PaletteSurvey>;
}

// A phone's screenshot is inspected as it is, and anything larger as a copy.
const inspected = { shortSide: 1200, pixels: 8e6, wholeFrom: 0.8 };

export const withInspection = async <Result>(
  { codec, pixelWorker }: Device,
  raster: Raster,
  work: (inspection: Inspection) => Promise<Result>,
): Promise<Result> => {
  const fitting = Math.min(
    inspected.shortSide / Math.min(raster.width, raster.height),
    Math.sqrt(inspected.pixels / pixelCount(raster)),
  );
  const scale = fitting < inspected.wholeFrom ? fitting : 1;
  let copy: Raster | undefined;
  let text: TextMeasure | undefined;
  let palettes: PaletteSurvey | undefined;
  const pixels = async (): Promise<Raster> =>
    scale === 1
      ? raster
      : (copy ??= await codec.resize(raster, scaleSize(raster, scale)));

  return work({
    scale,
    async text() {
      text ??= await pixelWorker.apply(
        await pixels(),
        'measureText',
        undefined,
      );
      return { ...text, lineHeight: text.lineHeight / scale };
    },
    palettes: async () =>
      (palettes ??= await pixelWorker.apply(
        await pixels(),
        'surveyPalettes',
        undefined,
      )),
  }).finally(() => copy?.release());
};
