import type { YieldToUi } from '../../pacer';
import { cleanOriginal } from '../cleanOriginal';
import { parseImage } from '../parseImage';

// Encoders round their last block off with a byte or two.
const fewestToTell = 4;

/** Whether bytes follow the last block or row of the coded picture. Slow. */
export const hasSpareBytes = async (
  bytes: Uint8Array,
  yieldToUi: YieldToUi,
): Promise<boolean> => {
  const image = parseImage(bytes);
  const { format, orientation } = image.facts;
  if (format === 'heic') return false;
  const cut = await cleanOriginal(bytes, { orientation, yieldToUi });
  return cut !== null && image.pictureBytes() - cut.length >= fewestToTell;
};
