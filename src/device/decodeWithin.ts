import { randomUUID } from 'expo-crypto';
import { Image, type ImageSource } from 'expo-image';
import type { ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { renderRef } from './rasters';

const cacheWriteMs = 2000;

let clearing: ReturnType<typeof setTimeout> | undefined;

/**
 * The loader caches by address, and a path can hold another picture by now.
 * Android ignores a file's cache key, and opens it by its path alone.
 */
const uncached = (uri: string): ImageSource =>
  Platform.OS === 'android'
    ? { uri: `${uri}?decode=${randomUUID()}` }
    : { uri, cacheKey: randomUUID() };

/** Decodes no larger than this, through expo-image: the manipulator knows no bounds. */
export const decodeWithin = async (
  uri: string,
  side: number,
): Promise<ImageRef> => {
  try {
    const image = await Image.loadAsync(uncached(uri), {
      maxWidth: side,
      maxHeight: side,
    });
    return await renderRef(image).finally(() => image.release());
  } finally {
    // It copies the photo to its disk cache after it has answered, and has no option not to.
    clearTimeout(clearing);
    clearing = setTimeout(() => void Image.clearDiskCache(), cacheWriteMs);
  }
};
