import type { Encoded } from '../compress/encoded';
import { isTextTooSmall } from '../graphics';
import { inspectionScale } from '../graphics/inspection';
import type { OutputNote } from '../model/outputFile';
import { pixelCount } from '../picture';
import type { Size } from '../picture';
import type { Device, Raster } from '../ports';
import type { Recipe } from '../recipe/recipe';

// A page needs about this many pixels, and a photo has more from 100 KB up.
const fewPixels = 330_000;
// How far the size that a limit is expected to leave can be off.
const forecastSlack = 1.5;

const isJudged = ({ judgesText }: Recipe, pixels: number): boolean =>
  judgesText === 'always' || (judgesText === 'ifTiny' && pixels < fewPixels);

/** The least scale of the one decode that lets its text be judged; 0 where it will not be. */
export const scaleToJudge = (recipe: Recipe, likely: Size): number =>
  isJudged(recipe, pixelCount(likely) / forecastSlack)
    ? inspectionScale(recipe.picture)
    : 0;

/** What the user should know of a result. It looks only at pixels in hand, and never fails one. */
export const adviceOn = async (
  device: Device,
  recipe: Recipe,
  source: Raster,
  { size, format }: Encoded,
): Promise<OutputNote[]> => {
  if (!isJudged(recipe, pixelCount(size))) return [];
  const coding = recipe.kind.coder === 'bilevel' ? 'bilevel' : format;
  const tooSmall = await isTextTooSmall(device, source, size, coding).catch(
    () => false,
  );
  return tooSmall ? ['textTooSmall'] : [];
};
