import { bytesPerSideSlope } from '../compress/autoSize';
import type { Encoded } from '../compress/encoded';
import { bytesPerQuality, qualityAxis } from '../compress/fitQuality';
import { qualities } from '../compress/qualities';
import { inspectionScale } from '../graphics/inspection';
import { harmlessScale, readableScale } from '../graphics/legibility';
import { bytesPerSide } from '../graphics/planPalette';
import { pixelCount } from '../picture';
import type { Size } from '../picture';
import type { Device, Raster } from '../ports';
import { kinds } from '../recipe/kinds';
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

/** Under a limit, a photo in a PDF that turns out to be of a page is made as one. */
export const asSeen = async (
  device: Device,
  recipe: Recipe,
  source: Raster,
): Promise<Recipe> => {
  const mayBePage = recipe.judgesText === 'always' && !recipe.kind.holdsText;
  const isPage =
    mayBePage && (await readableScale(device, source, recipe.format));
  return isPage ? { ...recipe, kind: kinds.page } : recipe;
};

/** What the result would weigh at this part of its size, as Auto would make it. */
const bytesAt = (
  part: number,
  { kind }: Recipe,
  { bytes, format, quality }: Encoded,
): number => {
  const slope = format === 'png' ? bytesPerSide : bytesPerSideSlope;
  const usual = kind.autoQuality ?? qualities.auto;
  const coarser = qualityAxis(usual) - qualityAxis(quality ?? usual);
  return Math.ceil(
    bytes.length * part ** slope * Math.exp(bytesPerQuality * coarser),
  );
};

/** How a result's text fares. It looks only at pixels in hand, and never fails a result. */
export const adviceOn = async (
  device: Device,
  recipe: Recipe,
  source: Raster,
  result: Encoded,
): Promise<Pick<Encoded, 'notes' | 'readableBytes'>> => {
  const { size, format } = result;
  const scale = size.height / source.height;
  // A page with bytes to spare may have to give some to another.
  const matters = scale < harmlessScale || recipe.sharesLimit;
  if (!matters || !isJudged(recipe, pixelCount(size))) return { notes: [] };
  const coding = recipe.kind.coder === 'bilevel' ? 'bilevel' : format;
  const least = await readableScale(device, source, coding);
  if (least === null) return { notes: [] };
  return {
    notes: scale < least ? ['textTooSmall'] : [],
    readableBytes: bytesAt(least / scale, recipe, result),
  };
};
