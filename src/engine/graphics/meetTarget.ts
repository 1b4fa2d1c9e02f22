import type { Encoded } from '../compress/encoded';
import type { WindowGoal } from '../compress/search';
import { leastScales } from '../compress/sizing';
import { lossyDistortion, shrinkDistortion, together } from './distortion';
import { fitLossy } from './fitLossy';
import { fitPalette } from './fitPalette';
import { inspectionScale, palettesIn } from './inspection';
import { planPalette } from './planPalette';
import { encodeAllColours } from './pngEncoders';
import type { Graphic, LossyFormat } from './task';

// All colours take at least this many times the room of the largest palette.
const allColoursCost = 2;

/** The PNG that looks best in the window, unless `lossy` looks better there. */
export const meetTarget = async (
  graphic: Graphic,
  goal: WindowGoal,
  lossy: LossyFormat | undefined,
): Promise<Encoded> => {
  const { device, raster } = graphic;
  const { window, sizing } = goal;
  const survey = await palettesIn(device, raster);
  const surveyed = inspectionScale(raster);
  const fits = ({ bytes }: { bytes: Uint8Array }): boolean =>
    bytes.length <= window.max;

  const richest = survey.forecasts.at(-1);
  const room = window.max * surveyed ** 2;
  if (richest?.colours === 256 && richest.bytes * allColoursCost <= room) {
    const whole = await encodeAllColours(graphic);
    if (fits(whole)) return whole;
  }

  const plan = planPalette(survey, surveyed, {
    maxBytes: window.max,
    leastScale: leastScales[sizing],
  });
  if (!lossy) return fitPalette(graphic, plan, goal);

  const tryLossy = async (): Promise<Encoded & { quality: number }> => ({
    ...(await fitLossy(graphic, lossy)),
    notes: ['pngToJpeg'],
  });
  const outdoesAnyLossy = plan.distortion <= lossyDistortion(100);
  let rival = outdoesAnyLossy ? undefined : await tryLossy();
  if (rival && fits(rival)) {
    const scale = rival.size.height / raster.height / surveyed;
    const distortion = together(
      lossyDistortion(rival.quality, scale),
      shrinkDistortion(scale, survey.detail),
    );
    if (distortion < plan.distortion) return rival;
  }
  const png = await fitPalette(graphic, plan, goal);
  if (fits(png)) return png;
  rival ??= await tryLossy();
  return rival.bytes.length < png.bytes.length ? rival : png;
};
