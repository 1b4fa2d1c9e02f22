import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { scratchFolder } from './diskFiles';
import { runExiftool } from './runExiftool';
import type { ImageFormat } from '@/engine/picture';

export const invented = {
  author: 'Odalys Wrenhollow',
  make: 'Madeupcam',
  model: 'MU-7',
  date: '2019:08:07 06:05:04',
  latitude: -23.4567,
  longitude: 45.6789,
};

export interface PictureOptions {
  width?: number;
  height?: number;
  alpha?: boolean;
}

/** Coloured ramps with grain, different in every corner. */
export const paintedPicture = ({
  width = 96,
  height = 64,
  alpha = false,
}: PictureOptions = {}) => {
  const channels = alpha ? 4 : 3;
  const pixels = Uint8Array.from(
    { length: width * height * channels },
    (_, at) => {
      const x = (Math.floor(at / channels) % width) / width;
      const y = at / channels / width / height;
      const grain = Math.imul(at * at + at, 0x9e3779b1) >>> 27;
      return [x, y, 1 - x * y, 1 - x][at % channels] * 220 + grain;
    },
  );
  return sharp(pixels, { raw: { width, height, channels } });
};

/** The image after exiftool has written these `-Tag=value` arguments to it. */
export const withTags = (image: Uint8Array, ...tags: string[]) => {
  const file = path.join(scratchFolder(), 'picture');
  writeFileSync(file, image);
  runExiftool(['-q', '-q', '-n', ...tags, '-overwrite_original', file]);
  return new Uint8Array(readFileSync(file));
};

/** A picture whose Exif holds the invented place, camera, date and author. */
export const taggedImage = async (
  format: ImageFormat,
  {
    orientation = 1,
    ...picture
  }: PictureOptions & { orientation?: number } = {},
) =>
  withTags(
    await paintedPicture(picture).toFormat(format).toBuffer(),
    `-EXIF:Make=${invented.make}`,
    `-EXIF:Model=${invented.model}`,
    `-EXIF:Artist=${invented.author}`,
    `-EXIF:DateTimeOriginal=${invented.date}`,
    `-EXIF:Orientation=${orientation}`,
    `-EXIF:GPSLatitude=${-invented.latitude}`,
    '-EXIF:GPSLatitudeRef=S',
    `-EXIF:GPSLongitude=${invented.longitude}`,
    '-EXIF:GPSLongitudeRef=E',
  );
