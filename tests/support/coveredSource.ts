import sharp from 'sharp';
import { asStoredIn } from './rulerPicture';

const [width, height] = [322, 241];

const touches = (cover, x: number, y: number) =>
  x + 1 > cover.x * width &&
  x < (cover.x + cover.width) * width &&
  y + 1 > cover.y * height &&
  y < (cover.y + cover.height) * height;

/** A light picture, with plain white or else coloured noise in every pixel that a box touches. */
export const sourceFor = ({ format, clear, edit, orientation }, noisy) => {
  const data = Buffer.alloc(width * height * 4, 255);
  for (let at = 0; at < width * height; at++) {
    const [x, y] = [at % width, Math.floor(at / width)];
    const noise = (salt) =>
      Math.imul((at + salt) ** 2 % 65521, 2654435761) >>> 24;
    if (!edit.covers.some((cover) => touches(cover, x, y))) {
      const alpha = clear === 'all over' ? 120 + (x >> 2) : 255;
      data.set(
        [150 + (x >> 2), 160 + (y >> 2), (x + y) % 9 ? 230 : 170, alpha],
        4 * at,
      );
    } else if (noisy) {
      data.set(
        [noise(1), noise(2), noise(3), clear === 'nowhere' ? 255 : noise(4)],
        4 * at,
      );
    }
  }
  const upright = sharp(data, { raw: { width, height, channels: 4 } });
  return asStoredIn(upright, orientation)
    .toFormat(format, {
      lossless: true,
      effort: format === 'webp' ? 0 : undefined,
    })
    .toBuffer();
};
