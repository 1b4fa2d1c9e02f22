import { Buffer } from 'buffer';
import { join } from '@/engine/metadata/bytes';
import type { Orientation, Size } from '@/engine/picture';
import { drawPng, type Colour } from './png';
import samples from './samples.json';

export const colours = {
  red: [200, 30, 30, 255],
  green: [30, 160, 60, 255],
  blue: [40, 60, 200, 255],
  yellow: [230, 210, 50, 255],
  white: [255, 255, 255, 255],
  clear: [0, 0, 0, 0],
} as const;

export const grey = (level: number): Colour => [level, level, level, 255];

/** The quadrants, in reading order, of every picture named after them. */
export const asStored = 'red green blue yellow';

/** The same quadrants once a picture with this orientation is upright. */
export const upright: [Orientation, string][] = [
  [1, asStored],
  [2, 'green red yellow blue'],
  [3, 'yellow blue green red'],
  [4, 'blue yellow red green'],
  [5, 'red blue green yellow'],
  [6, 'blue red yellow green'],
  [7, 'yellow green blue red'],
  [8, 'green yellow red blue'],
];

export const sample = (name: keyof typeof samples): Uint8Array =>
  Buffer.from(samples[name], 'base64');

export const quadrantsSize: Size = { width: 203, height: 151 };

export const quadrantsJpeg = (orientation: Orientation = 1): Uint8Array =>
  join([
    '\xff\xd8\xff\xe1\0\x22Exif\0\0MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01',
    [0, orientation, 0, 0, 0, 0, 0, 0],
    sample('quadrantsJpeg').subarray(2),
  ]);

export const halfClearPng = (): Uint8Array =>
  drawPng({ width: 64, height: 64 }, (x) =>
    x < 32 ? colours.red : colours.clear,
  );

export const grainyPng = (): Uint8Array =>
  drawPng({ width: 128, height: 128 }, (x, y) =>
    grey(128 + 100 * Math.sin(x * x * 0.37 + y * y * 0.73 + x * y)),
  );

/** Broad colours under a grain, which is fine detail once it is enlarged. */
export const texturedPng = (): Uint8Array =>
  drawPng({ width: 504, height: 378 }, (x, y) => {
    const grain = 14 * Math.sin(x * x * 0.37 + y * y * 0.73 + x * y);
    const wave = (period: number): number =>
      128 + grain + 90 * Math.sin(x / period + 3 * Math.cos(y / period));
    return [wave(31), wave(37), wave(43), 255];
  });

/** Too grainy for a PNG of 20 KB in all of its colours, and plain in a few. */
export const grainyQuadrantsPng = (): Uint8Array =>
  drawPng({ width: 240, height: 180 }, (x, y) => {
    const { red, green, blue, yellow } = colours;
    const [left, right] = y < 90 ? [red, green] : [blue, yellow];
    return (x < 120 ? left : right).map((level, channel) =>
      channel === 3
        ? level
        : level + 4 * Math.sin(x * x * 0.37 + y * y * channel + x * y),
    );
  });
