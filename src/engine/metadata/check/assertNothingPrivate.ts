import { Cursor, demand } from './cursor';
import { checkJpeg } from './jpeg';
import { checkPng } from './png';
import { checkWebp } from './webp';

/**
 * The post-save check. This folder has its own strict readers and its own list
 * of what may stay, so that a fault in the filter cannot blind it.
 */
export const assertNothingPrivate = (bytes: Uint8Array): void => {
  const file = new Cursor(bytes, 'bytes that it cannot read');
  if (bytes[0] === 0xff) checkJpeg(file);
  else if (bytes[0] === 0x89) checkPng(file);
  else checkWebp(file);
  demand(file.done, "hidden data after the picture's end");
};
