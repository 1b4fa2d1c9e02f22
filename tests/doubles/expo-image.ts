import { readFileSync } from 'node:fs';
import { createElement } from 'react';
import { Image as NativeView } from 'react-native';
import sharp from 'sharp';
import { placeOf } from '../phone/disk';
import { decodePixels, NativeImage } from '../phone/nativeImage';
import { isAndroid, phone } from '../phone/phone';

const cacheWriteMs = 20;

export const Image = ({ source, ...props }) =>
  createElement(NativeView, {
    ...props,
    source: typeof source === 'string' ? { uri: source } : source,
  });

/** It trusts its cache, which it fills only after it has answered. */
Image.loadAsync = async ({ uri, cacheKey }, { maxWidth, maxHeight } = {}) => {
  const { imageCache } = phone;
  // Android reads a cache key only for a network address.
  const key = isAndroid ? uri : (cacheKey ?? uri);
  const bytes = imageCache.get(key) ?? readFileSync(placeOf(uri));
  const bounds = { width: maxWidth, height: maxHeight };
  const pixels = await decodePixels(bytes, bounds);
  const { pages = 1 } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => ({}));
  setTimeout(() => imageCache.set(key, bytes), cacheWriteMs);
  return Object.assign(new NativeImage(pixels), { isAnimated: pages > 1 });
};

Image.clearDiskCache = async () => {
  phone.imageCache.clear();
  return true;
};
