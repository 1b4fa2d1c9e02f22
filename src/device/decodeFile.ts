import { randomUUID } from 'expo-crypto';
import { Image, type ImageSource } from 'expo-image';
import type { ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { outOfMemory } from '@/engine/failure';
import { limits } from '@/engine/limits';
import { longestSide, type Size } from '@/engine/picture';
import type { DecodeRequest } from '@/engine/ports';
import { renderRef } from './rasters';

const cacheWriteMs = 2000;
const probeSide = 64;

/**
 * Decoders reduce by powers of two almost for free, which leaves one resampling
 * for later. Past the app's longest side, memory matters more.
 */
const sideToDecode = (whole: Size, atLeast: Size): number => {
  const longest = longestSide(whole);
  const needed = Math.max(
    Math.ceil((atLeast.width * longest) / whole.width),
    Math.ceil((atLeast.height * longest) / whole.height),
  );
  const reduction = 2 ** Math.max(0, Math.floor(Math.log2(longest / needed)));
  return Math.max(
    needed,
    Math.min(Math.floor(longest / reduction), limits.side),
  );
};

/**
 * The loader caches by address, and a path can hold another picture by now.
 * Android ignores a file's cache key, and opens it by its path alone.
 */
const uncached = (uri: string): ImageSource =>
  Platform.OS === 'android'
    ? { uri: `${uri}?decode=${randomUUID()}` }
    : { uri, cacheKey: randomUUID() };

const decodeWithin = async (uri: string, side: number): Promise<ImageRef> => {
  try {
    const image = await Image.loadAsync(uncached(uri), {
      maxWidth: side,
      maxHeight: side,
    });
    return await renderRef(image).finally(() => image.release());
  } finally {
    // It copies the photo to its disk cache only after it has answered.
    setTimeout(() => void Image.clearDiskCache(), cacheWriteMs);
  }
};

export const decodeFile = async (
  uri: string,
  { facts, atLeast }: DecodeRequest,
): Promise<ImageRef> => {
  // Android's bounded loader gives an animation as something other than a bitmap.
  if (facts.animated) return renderRef(uri);
  const side = sideToDecode(facts, atLeast);
  if (side < longestSide(facts)) return decodeWithin(uri, side);
  try {
    return await renderRef(uri);
  } catch {
    // Android reports no cause. A file that decodes small was short of memory.
    (await decodeWithin(uri, probeSide)).release();
    throw outOfMemory();
  }
};
