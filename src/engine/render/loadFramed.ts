import { shownSize } from '../compress/frame';
import type { Framing } from '../compress/frame';
import { longestSide, sameSize } from '../picture';
import type { Size } from '../picture';
import type { Device, Raster } from '../ports';
import { consume } from '../raster/consume';
import { croppedFurther } from '../raster/croppedFurther';
import { loadPicture } from '../raster/loadPicture';
import type { Recipe } from '../recipe/recipe';
import { scaleToJudge } from './advice';

export interface Wanted {
  framing: Framing;
  /** The output size that the pixels have to fill. */
  size: Size;
  /** The most of the source's resolution that memory allows. */
  maxScale: number;
}

// Paper is cleaned where strokes are a few pixels wide.
const pageSide = 2200;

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
  // One-bit pages are cleaned in each pass, at their final size.
  const look = recipe.kind.coder === 'bilevel' ? 'original' : recipe.paper;
  const forLaterSteps = Math.max(
    scaleToJudge(recipe, size),
    recipe.paper === 'original' ? 0 : pageSide / longestSide(picture),
  );
  const raster = await loadPicture(device, picture, {
    scale: Math.min(
      Math.max(scaleToFill(picture, inner), forLaterSteps),
      maxScale,
    ),
    wideGamut: recipe.wideGamut,
    size: needsExactSize(recipe) && forLaterSteps === 0 ? inner : undefined,
  });
  return look === 'original'
    ? raster
    : consume(raster, (page) => device.vision.cleanPaper(page, look));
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
