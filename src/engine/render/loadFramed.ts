import { shownSize } from '../compress/frame';
import type { CompressRequest } from '../compress/plan';
import { longestSide, sameSize } from '../picture';
import type { Size } from '../picture';
import type { Device, Raster } from '../ports';
import { consume } from '../raster/consume';
import { croppedFurther } from '../raster/croppedFurther';
import { loadPicture } from '../raster/loadPicture';
import { isPageAtRisk } from './smallText';

export interface Pixels {
  /** The output size that they have to fill. */
  size: Size;
  /** False where a search resizes them anyway, so more will do. */
  exact: boolean;
  /** The most of the source's resolution that memory allows. */
  maxScale: number;
}

// Paper is cleaned, and its text measured, where strokes are a few pixels wide.
const pageSide = 2200;

/** The slack keeps a rounded short side from enlarging a panorama's long one. */
const scaleToFill = (picture: Size, size: Size): number => {
  const along = (side: keyof Size): number =>
    (size[side] - (picture[side] < longestSide(picture) ? 0.49 : 0)) /
    picture[side];
  return Math.max(along('width'), along('height'));
};

/** The picture edited, framed and with its paper cleaned, from one decode. */
export const loadFramed = async (
  device: Device,
  request: CompressRequest,
  { size, exact, maxScale }: Pixels,
): Promise<Raster> => {
  const { codec, vision } = device;
  const { item, plan } = request;
  const picture = croppedFurther(item, plan.shown);
  const inner = shownSize(plan, size);
  const padded = !sameSize(inner, size);
  const resized = exact || padded;
  // One-bit pages are cleaned in each pass, at their final size.
  const look = plan.kind === 'bilevel' ? 'original' : plan.paper;
  const isPage = look !== 'original' || isPageAtRisk(request);

  const needed = Math.max(
    scaleToFill(picture, inner),
    isPage ? pageSide / longestSide(picture) : 0,
  );
  let raster = await loadPicture(device, picture, {
    scale: Math.min(needed, maxScale),
    wideGamut: plan.wideGamut,
    size: resized && look === 'original' ? inner : undefined,
  });
  if (look !== 'original') {
    raster = await consume(raster, (page) => vision.cleanPaper(page, look));
  }
  if (resized && !sameSize(raster, inner)) {
    raster = await consume(raster, (page) => codec.resize(page, inner));
  }
  return padded ? consume(raster, (part) => vision.pad(part, size)) : raster;
};
