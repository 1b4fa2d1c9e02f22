import { shownSize } from '../compress/frame';
import type { Framing } from '../compress/frame';
import { longestSide, sameSize, scaleSize } from '../picture';
import type { Size } from '../picture';
import type { Device, Raster } from '../ports';
import { consume } from '../raster/consume';
import { croppedFurther } from '../raster/croppedFurther';
import { loadPicture } from '../raster/loadPicture';
import type { Recipe } from '../recipe/recipe';
import { scaleToJudge } from './advice';
import { cleaned } from './cleaned';

export interface Wanted {
  framing: Framing;
  /** The output size that the pixels have to fill. */
  size: Size;
  /** The most of the source's resolution that memory allows. */
  maxScale: number;
}

// Paper is told from ink where strokes are still a pixel or two wide.
const leastPageSide = 800;
// A cleaned page weighs less than its photo, so a limit affords it more pixels.
const cleanedHeadroom = 1.4;

/** The slack keeps a rounded short side from enlarging a panorama's long one. */
const scaleToFill = (picture: Size, size: Size): number => {
  const along = (side: keyof Size): number =>
    (size[side] - (picture[side] < longestSide(picture) ? 0.49 : 0)) /
    picture[side];
  return Math.max(along('width'), along('height'));
};

/** Where a search resizes the pixels anyway, more of them will do. */
const needsExactSize = ({ limit, sizing, kind }: Recipe): boolean =>
  !limit || sizing === 'fixed' || kind.coder === 'graphic';

/** The part of the picture that is shown, edited and with its paper cleaned, from one decode. */
export const loadShown = async (
  device: Device,
  recipe: Recipe,
  { framing, size, maxScale }: Wanted,
): Promise<Raster> => {
  const picture = croppedFurther(recipe.picture, framing.shown);
  const inner = shownSize(framing, size);
  const exact = needsExactSize(recipe);
  const isCleaned = recipe.paper !== 'original';
  const fill =
    scaleToFill(picture, inner) * (isCleaned && !exact ? cleanedHeadroom : 1);
  const forLaterSteps = Math.max(
    scaleToJudge(recipe, size),
    isCleaned ? leastPageSide / longestSide(picture) : 0,
  );
  const scale = Math.min(Math.max(fill, forLaterSteps), maxScale);
  const raster = await loadPicture(device, picture, {
    scale,
    wideGamut: recipe.wideGamut,
    size: exact && forLaterSteps === 0 ? inner : undefined,
  });
  return cleaned(device, recipe, raster, {
    needed: scaleSize(picture, scale),
    inner,
  });
};

/** The shown part at the output's size, on white where it does not fill it. May be `shown` itself. */
export const fillFrame = async (
  { codec, vision }: Device,
  recipe: Recipe,
  shown: Raster,
  { framing, size }: Wanted,
): Promise<Raster> => {
  if (!needsExactSize(recipe)) return shown;
  const inner = shownSize(framing, size);
  const padded = (part: Raster): Promise<Raster> => vision.pad(part, size);
  if (sameSize(shown, inner)) {
    return sameSize(inner, size) ? shown : padded(shown);
  }
  const resized = await codec.resize(shown, inner);
  return sameSize(inner, size) ? resized : consume(resized, padded);
};
