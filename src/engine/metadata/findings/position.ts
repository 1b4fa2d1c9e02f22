import type { Tags } from './exifTags';
import { xmpValue } from './xmp';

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
  Math.abs(latitude) <= 90 &&
  Math.abs(longitude) <= 180 &&
  (latitude !== 0 || longitude !== 0);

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
