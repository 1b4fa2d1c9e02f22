import type { ByteWindow } from '../compress/window';
import { lossyDistortion, shrinkDistortion, together } from './distortion';
import { fitLossy } from './fitLossy';
import { fitPalette } from './fitPalette';
import { planPalette } from './planPalette';
import { encodeAllColours } from './pngEncoders';
import {
  leastScales,
  type CompressedGraphic,
  type Graphic,
  type LossyFormat,
} from './task';

// All colours take at least this many times the room of the largest palette.
const allColoursCost = 2;

/** The PNG that looks best in the window, unless `lossy` looks better there. */
export const meetTarget = async (
  graphic: Graphic,
  window: ByteWindow,
  lossy: LossyFormat | undefined,
): Promise<CompressedGraphic> => {
  const { raster, task, inspection } = graphic;
  const survey = await inspection.palettes();
  const fits = ({ bytes }: { bytes: Uint8Array }): boolean =>
    bytes.length <= window.max;

  const richest = survey.forecasts.at(-1);
  const room = window.max * inspection.scale ** 2;
  if (richest?.colours === 256 && richest.bytes * allColoursCost <= room) {
    const whole = await encodeAllColours(graphic);
    if (fits(whole)) return whole;
  }

  const plan = planPalette(survey, inspection.scale, {
    maxBytes: window.max,
    leastScale: leastScales[task.sizing],
  });
  if (!lossy) return fitPalette(graphic, plan, window);

  const tryLossy = async (): Promise<
    CompressedGraphic & { quality: number }
  > => ({
    ...(await fitLossy(graphic, lossy)),
    notes: ['pngToJpeg'],
  });
  const outdoesAnyLossy = plan.distortion <= lossyDistortion(100);
  let rival = outdoesAnyLossy ? undefined : await tryLossy();
  if (rival && fits(rival)) {
    const scale = rival.size.height / raster.height / inspection.scale;
    const distortion = together(
      lossyDistortion(rival.quality, scale),
      shrinkDistortion(scale, survey.detail),
    );
    if (distortion < plan.distortion) return rival;
  }
  const png = await fitPalette(graphic, plan, window);
  if (fits(png)) return png;
  rival ??= await tryLossy();
  return rival.bytes.length < png.bytes.length ? rival : png;
};
