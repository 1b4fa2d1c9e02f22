import type { ImageProps } from 'expo-image';
import { Platform } from 'react-native';
import { pixelCount, type Size } from '@/engine/picture';

// Android crashes on drawing a bitmap of more than 100 MiB, at four bytes a pixel.
const mostPixelsOnAndroid = (100 * 1024 * 1024) / 4;

/** Under `fill`, expo-image keeps a bitmap within that bound only from Android 10 on. */
export const isTooLargeToDraw = (picture: Size): boolean =>
  Platform.OS === 'android' &&
  Platform.Version < 29 &&
  pixelCount(picture) > mostPixelsOnAndroid;

export type Detail = Pick<ImageProps, 'contentFit' | 'allowDownscaling'>;

/**
 * Keeps as many pixels for the zoom as the phone can draw. Downscaling goes to the
 * view's size on iOS, and on Android with any fit but `fill`.
 */
export const fullDetail = (picture: Size): Detail => ({
  contentFit: isTooLargeToDraw(picture) ? 'cover' : 'fill',
  allowDownscaling: Platform.OS === 'android',
});
