import type { ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { outOfMemory } from '@/engine/failure';
import { limits } from '@/engine/limits';
import {
  boundSize,
  longestSide,
  pixelCount,
  type Size,
} from '@/engine/picture';
import type { DecodeRequest } from '@/engine/ports';
import { decodeWithin } from './decodeWithin';
import { renderRef, scaledRef } from './rasters';

const probeSide = 64;
// Halving twice evens out most of what skipping has broken.
const hugeOversampling = 4;

/**
 * Decoders reduce by powers of two almost for free, which leaves one resampling
 * for later. Past the app's longest side, memory matters more.
 */
const sideToKeep = ({ facts, atLeast }: DecodeRequest): number => {
  const longest = longestSide(facts);
  const needed = Math.max(
    Math.ceil((atLeast.width * longest) / facts.width),
    Math.ceil((atLeast.height * longest) / facts.height),
  );
  const reduction = 2 ** Math.max(0, Math.floor(Math.log2(longest / needed)));
  return Math.max(
    needed,
    Math.min(Math.floor(longest / reduction), limits.side),
  );
};

/** Android averages only a JPEG, down to an eighth. Otherwise it skips rows and columns. */
const sideToDecode = (request: DecodeRequest): number => {
  const { facts } = request;
  const side = sideToKeep(request);
  if (Platform.OS !== 'android') return side;
  if (facts.format === 'jpeg') {
    return Math.max(side, Math.floor(longestSide(facts) / 8));
  }
  if (pixelCount(facts) <= limits.hugePixels) return longestSide(facts);
  return Math.max(side, Math.min(hugeOversampling * side, limits.side));
};

/** The most pixels that a decode holds on its way. */
export const decodedSize = (request: DecodeRequest): Size =>
  boundSize(request.facts, sideToDecode(request));

const reducedTo = async (ref: ImageRef, side: number): Promise<ImageRef> =>
  longestSide(ref) <= side
    ? ref
    : scaledRef(ref, boundSize(ref, side)).finally(() => ref.release());

export const decodeFile = async (
  uri: string,
  request: DecodeRequest,
): Promise<ImageRef> => {
  const { facts } = request;
  // Android's bounded loader gives an animation as something other than a bitmap.
  if (facts.animated) return renderRef(uri);
  const [side, kept] = [sideToDecode(request), sideToKeep(request)];
  const longest = longestSide(facts);
  if (side < longest) return reducedTo(await decodeWithin(uri, side), kept);
  try {
    return await reducedTo(await renderRef(uri), kept);
  } catch {
    // Android reports no cause. A file that decodes small was short of memory.
    if (kept < longest) return decodeWithin(uri, kept);
    (await decodeWithin(uri, probeSide)).release();
    throw outOfMemory();
  }
};
