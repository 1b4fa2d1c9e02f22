import { buf as crc32 } from 'crc-32';
import { unzlibSync, zlibSync } from 'fflate';
import { bigEndian, join, textAt, u32, u8 } from '@/engine/metadata/bytes';
import type { Size } from '@/engine/picture';
import { ensure } from './ensure';

/** Red, green, blue and alpha. */
export type Colour = readonly number[];
export type Paint = (x: number, y: number) => Colour;

const chunk = (type: string, data: Uint8Array | number[]): Uint8Array => {
  const body = join([type, data]);
  return join([bigEndian(data.length, 4), body, bigEndian(crc32(body), 4)]);
};

export const drawPng = ({ width, height }: Size, paint: Paint): Uint8Array => {
  const stride = 1 + width * 4;
  const rows = new Uint8Array(stride * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++)
      rows.set(paint(x, y), y * stride + 1 + x * 4);
  }
  const size = [...bigEndian(width, 4), ...bigEndian(height, 4)];
  return join([
    '\x89PNG\r\n\x1a\n',
    chunk('IHDR', [...size, 8, 6, 0, 0, 0]),
    chunk('IDAT', zlibSync(rows, { level: 1 })),
    chunk('IEND', []),
  ]);
};

const predict = (filter: number, left: number, up: number, corner: number) => {
  if (filter < 4) return [0, left, up, (left + up) >> 1][filter] ?? 0;
  const guess = left + up - corner;
  return [up, corner].reduce(
    (best, next) =>
      Math.abs(guess - next) < Math.abs(guess - best) ? next : best,
    left,
  );
};

const inflatedRows = (png: Uint8Array): Uint8Array => {
  const pieces = [];
  for (let at = 8; at < png.length; at += 12 + u32(png, at)) {
    if (textAt(png, at + 4, 4) !== 'IDAT') continue;
    pieces.push(png.subarray(at + 8, at + 8 + u32(png, at)));
  }
  return unzlibSync(join(pieces));
};

/** Reads what devices write: RGB or RGBA, of 8 or 16 bits, not interlaced. */
export const readPng = (png: Uint8Array): Paint => {
  const [depth = 0, type, , , interlaced] = png.subarray(24, 29);
  ensure(
    (type === 2 || type === 6) && !interlaced,
    `The device wrote a PNG of colour type ${type}, which this check cannot read.`,
  );
  const sample = depth / 8;
  const pixel = sample * (type === 6 ? 4 : 3);
  const stride = 1 + u32(png, 16) * pixel;
  const rows = inflatedRows(png);
  for (let row = 0; row < rows.length; row += stride) {
    for (let at = row + 1; at < row + stride; at++) {
      const hasLeft = at - pixel > row;
      const left = hasLeft ? u8(rows, at - pixel) : 0;
      const corner = hasLeft ? u8(rows, at - pixel - stride) : 0;
      rows[at] =
        u8(rows, at) +
        predict(u8(rows, row), left, u8(rows, at - stride), corner);
    }
  }
  return (x, y) =>
    [0, 1, 2, 3].map((channel) =>
      channel * sample < pixel
        ? u8(rows, y * stride + 1 + x * pixel + channel * sample)
        : 255,
    );
};
