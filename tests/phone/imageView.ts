import { isAndroid, phone } from './phone';

const mostBitmapBytes = 100 * 1024 * 1024;

/**
 * The pixels that expo-image's view holds of a picture, given its props and its own
 * size in pixels. Throws where Android's canvas would.
 */
export const pixelsHeld = (
  { contentFit = 'cover', allowDownscaling = true },
  picture: { width: number; height: number },
  view: { width: number; height: number },
) => {
  const whole = picture.width * picture.height;
  const fitted = Math.min(whole, view.width * view.height);
  if (!isAndroid) return allowDownscaling ? fitted : whole;

  let held = whole;
  if (allowDownscaling && !['fill', 'none'].includes(contentFit)) held = fitted;
  // SafeDownsampleStrategy knows the bound only from Android 10 on.
  else if (allowDownscaling && phone.androidApi >= 29)
    held = Math.min(whole, mostBitmapBytes / 4);
  if (held * 4 > mostBitmapBytes)
    throw new Error('Canvas: trying to draw too large bitmap.');
  return held;
};
