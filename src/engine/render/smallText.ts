import type { CompressRequest } from '../compress/plan';
import { isTextTooSmall } from '../graphics';
import { sameSize } from '../picture';
import type { Size } from '../picture';
import type { Device, Raster } from '../ports';
import { consume } from '../raster/consume';
import { loadPicture } from '../raster/loadPicture';

// Screen text survives a milder reduction than this.
const riskyScale = 0.6;

/** A page whose dimensions a limit may take away. */
export const isPageAtRisk = ({ plan, limit }: CompressRequest): boolean =>
  limit !== null &&
  plan.sizing !== 'fixed' &&
  plan.kind !== 'graphic' &&
  (plan.kind !== 'photo' || plan.forPdf);

/** Whether a result of this size, made from `raster`, has text that was shrunk past reading. */
export const shrankText = async (
  device: Device,
  request: CompressRequest,
  raster: Raster,
  size: Size,
): Promise<boolean> => {
  const { item, plan } = request;
  if (isPageAtRisk(request)) {
    return !sameSize(size, item) && isTextTooSmall(device, raster, size);
  }
  // A graphic's search judges its own shrinking, but never saw what Resize took.
  const resized =
    plan.kind === 'graphic' &&
    plan.sizing !== 'fixed' &&
    raster.width < riskyScale * item.width;
  if (!resized) return false;
  return consume(
    await loadPicture(device, item, { scale: 1, wideGamut: false }),
    (whole) => isTextTooSmall(device, whole, size),
  );
};
