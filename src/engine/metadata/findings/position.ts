import { headerBlocks } from '../blocks/read';
import type { Tags } from './exifTags';
import { exifTags } from './exifTags';
import { xmpText, xmpValue } from './xmp';

export interface Position {
  latitude: number;
  longitude: number;
}

/** XMP writes "12,20.7N", "12,20,44N" or plain signed degrees. */
const degrees = (text = ''): number => {
  const [whole = NaN, minutes = 0, seconds = 0] = text
    .split(',')
    .map(parseFloat);
  const sign = /[SW]$/.test(text.trim()) ? -1 : 1;
  return sign * (whole + minutes / 60 + seconds / 3600);
};

// A picker that hides the location, or a camera with no fix, leaves zeros.
const isReal = ({ latitude, longitude }: Position): boolean =>
  Number.isFinite(latitude + longitude) && (latitude !== 0 || longitude !== 0);

export const positionIn = (exif: Tags[], xmp: string): Position | undefined =>
  [
    ...exif.map((tags) => ({
      latitude: Number(tags.latitude),
      longitude: Number(tags.longitude),
    })),
    {
      latitude: degrees(xmpValue(xmp, 'GPSLatitude')),
      // DJI's drones misspell it.
      longitude: degrees(xmpValue(xmp, 'GPSLongt?itude')),
    },
  ].find(isReal);

/** False also for a file that cannot be read, so it never proves "none". */
export const hasLocation = async (bytes: Uint8Array): Promise<boolean> => {
  try {
    const { exif, xmp } = headerBlocks(bytes);
    return positionIn(await exifTags(exif), xmpText(xmp)) !== undefined;
  } catch {
    return false;
  }
};
