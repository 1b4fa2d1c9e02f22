import { isFailure } from '../failure';
import { holdsAllBlocks } from './jpeg/huffmanWalk';
import { readJpeg } from './jpeg/read';
import { sniffFormat } from './sniff';

/**
 * False for a JPEG that was cut short and then closed with an end marker, which
 * decodes half grey. It reads every code, so it is slow without a JIT.
 */
export const jpegScanIsComplete = (bytes: Uint8Array): boolean => {
  if (sniffFormat(bytes) !== 'jpeg') return true;
  try {
    return holdsAllBlocks(readJpeg(bytes));
  } catch (error) {
    if (isFailure(error, 'truncated', 'corrupt')) return false;
    throw error;
  }
};
