import type { ImageRef } from 'expo-image-manipulator';
import { inspectImage } from '@/engine/metadata';
import { boundSize } from '@/engine/picture';
import { encodeRef } from './encodeRef';
import { scaledRef } from './rasters';

// One clear pixel in a camera-sized picture still shows at this size.
const testedSide = 512;

/**
 * Screenshots have an alpha channel that is all opaque. No library here reads
 * pixels, but WebP's encoder leaves the channel out unless it is used.
 */
export const isTransparent = async (ref: ImageRef): Promise<boolean> => {
  const small = await scaledRef(ref, boundSize(ref, testedSide));
  try {
    return inspectImage(await encodeRef(small, 'webp', 1)).hasAlpha;
  } finally {
    small.release();
  }
};
