import type { CompressRequest } from '../compress/plan';
import { isTextTooSmall } from '../graphics';
import { pixelCount, sameSize } from '../picture';
import type { Device, Raster } from '../ports';
import { consume } from '../raster/consume';
import { loadPicture } from '../raster/loadPicture';
import type { Encoded } from './task';

// Text survives a milder reduction than this.
const riskyScale = 0.6;
// A page needs about this many, and a photo has more from 100 KB up.
const fewPixels = 330_000;
const measuredShortSide = 1200;

/** A known page whose dimensions a limit may take away. */
export const isPageAtRisk = ({ plan, limit }: CompressRequest): boolean =>
  limit !== null &&
  plan.sizing !== 'fixed' &&
  plan.kind !== 'graphic' &&
  (plan.kind !== 'photo' || plan.forPdf);

/**
 * Worth a second decode: a graphic that Resize shrank before its search saw it,
 * or a photo, perhaps of a page, that a limit left tiny.
 */
const needsCloserLook = (
  { item, plan, limit }: CompressRequest,
  raster: Raster,
  { size }: Encoded,
): boolean => {
  if (plan.sizing === 'fixed') return false;
  if (plan.kind === 'graphic') return raster.width < riskyScale * item.width;
  return (
    limit !== null &&
    pixelCount(size) < fewPixels &&
    size.width < riskyScale * item.width
  );
};

/** Whether a result made from `raster` has text that was shrunk past reading. */
export const shrankText = async (
  device: Device,
  request: CompressRequest,
  raster: Raster,
  result: Encoded,
): Promise<boolean> => {
  const { item, plan } = request;
  const coding = plan.kind === 'bilevel' ? plan.kind : result.format;
  const judge = (pixels: Raster): Promise<boolean> =>
    isTextTooSmall(device, pixels, result.size, coding);
  if (isPageAtRisk(request))
    return !sameSize(result.size, item) && judge(raster);
  if (!needsCloserLook(request, raster, result)) return false;
  const scale = measuredShortSide / Math.min(item.width, item.height);
  return consume(
    await loadPicture(device, item, { scale, wideGamut: false }),
    judge,
  );
};
