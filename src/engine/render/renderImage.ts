import type { Encoded } from '../compress/encoded';
import type { Framing } from '../compress/frame';
import { framingOf } from '../compress/framingOf';
import type { SizeLimit } from '../compress/window';
import { wholePicture } from '../crop/rects';
import { carriedMetadata, padTo, withDensity, withExif } from '../metadata';
import type { OutputFile } from '../model/outputFile';
import { orientSize, sameSize } from '../picture';
import type { Device } from '../ports';
import type { Recipe } from '../recipe/recipe';
import { encodeAgain } from './encodeAgain';
import { keptOriginal } from './keptOriginal';
import type { RenderHooks } from './task';

export interface RenderedImage
  extends Encoded, Pick<OutputFile, 'carried' | 'region'> {
  /** Its coded pixels are the source's. */
  original: boolean;
  framing: Framing;
}

// The most that a container spends on wrapping an Exif block, and on a density.
const exifWrapping = 44;
const densityBytes = 21;
const smallestPicture = 900;

/** What is left for the picture once `sure` bytes, and maybe `more`, are added. */
const lessExtras = (
  limit: SizeLimit,
  sure: number,
  more: number,
): SizeLimit => {
  const max = Math.max(limit.max - sure - more, smallestPicture);
  const less = (bytes: number): number => Math.min(bytes - sure, max);
  return {
    max,
    min: Math.max(less(limit.min), smallestPicture * 0.9),
    atLeast: less(limit.atLeast),
  };
};

/** The finished bytes of one picture: pixels, then density, Exif and padding. */
export const renderImage = async (
  device: Device,
  recipe: Recipe,
  hooks: RenderHooks,
): Promise<RenderedImage> => {
  const { picture, limit, privacy, dpi } = recipe;
  const metadata =
    privacy === 'full'
      ? null
      : await carriedMetadata(await device.files.read(picture.uri), privacy);
  const wrapping = (metadata ? exifWrapping : 0) + (dpi ? densityBytes : 0);
  const room = limit && lessExtras(limit, metadata?.exif.length ?? 0, wrapping);
  const framing = await framingOf(device, picture, recipe.frame);

  const originalUnder = keptOriginal(device, recipe, hooks);
  const fitting = recipe.original === 'ifFits' ? (room?.max ?? 0) : 0;
  let kept = await originalUnder(
    recipe.original === 'always' ? Infinity : fitting,
  );
  const tried =
    kept ??
    (await encodeAgain(device, { ...recipe, limit: room }, framing, hooks));
  kept ??= await originalUnder(tried.bytes.length);
  const image = kept ?? tried;

  let { bytes, notes } = image;
  if (dpi) bytes = withDensity(bytes, dpi);
  if (metadata) {
    const orientation = kept ? picture.facts.orientation : 1;
    bytes = withExif(bytes, metadata.exif, {
      ...orientSize(image.size, orientation),
      orientation,
      ...(dpi && { dpi }),
    });
  }
  if (limit && bytes.length < limit.atLeast && !recipe.paged) {
    bytes = padTo(bytes, limit.atLeast);
    notes = [...notes, 'padded'];
  }
  return {
    ...image,
    bytes,
    notes,
    original: kept !== null,
    framing,
    carried: metadata?.kinds ?? [],
    region: sameSize(framing.region, wholePicture) ? null : framing.region,
  };
};
