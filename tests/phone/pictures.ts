import { createHash } from 'node:crypto';
import sharp from 'sharp';

export const flatPicture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: '#c81e1e' } });

export const noisyPicture = (width: number, height: number) =>
  sharp(createHash('shake128', { outputLength: width * height * 3 }).digest(), {
    raw: { width, height, channels: 3 },
  });
