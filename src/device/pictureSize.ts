import type { CameraView } from 'expo-camera';
import { Platform } from 'react-native';

// An A4 page that fills three quarters of the picture still gets 200 dpi.
const leastWidth = 3120;

/**
 * The live outline takes a still for each frame, at the sensor's largest size
 * unless told. Android falls far below a size that it lacks, so this is one
 * that it lists. iOS's smaller sizes are all for video.
 */
export const moderatePictureSize = async (
  view: CameraView,
): Promise<string | undefined> => {
  if (Platform.OS !== 'android') return undefined;
  return (await view.getAvailablePictureSizesAsync())
    .map((size) => size.split('x').map(Number))
    .filter(([width = 0, height = 0]) => {
      return width >= leastWidth && Math.abs(width / height - 4 / 3) < 0.01;
    })
    .sort(([a = 0], [b = 0]) => a - b)[0]
    ?.join('x');
};
