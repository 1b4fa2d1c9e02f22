import type { YieldToUi } from '../../pacer';
import { cleanOriginal } from '../cleanOriginal';
import { keepOnlyPicture } from '../keepOnlyPicture';
import { formatOf } from '../sniff';

// Encoders round their last block off with a byte or two.
const fewestToTell = 4;

/** Whether bytes follow the last block or row of the coded picture. Slow. */
export const hasSpareBytes = async (
  bytes: Uint8Array,
  yieldToUi: YieldToUi,
): Promise<boolean> => {
  if (formatOf(bytes) === 'heic') return false;
  const cut = await cleanOriginal(bytes, { yieldToUi });
  return (
    cut !== null && keepOnlyPicture(bytes).length - cut.length >= fewestToTell
  );
};
