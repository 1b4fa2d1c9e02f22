import sharp from 'sharp';
import { photoLike } from '../../support/photos';

/** Rows of letter-like strokes, `lineHeight` tall, under a blue bar. It needs no font. */
export const textScreen = ({ height = 1200, lineHeight = 24 } = {}) => {
  const width = 540;
  let state = 7;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  let path = '';
  for (let y = 90; y < height - lineHeight; y += lineHeight * 1.6) {
    for (let x = 20; x < width - 30; x += lineHeight * (0.4 + random() / 5)) {
      const [bend, lean] = [random() * 10, random() * 8 - 4];
      path += `M${x} ${y}q${bend} ${lineHeight / 2} ${lean} ${lineHeight}`;
    }
  }
  return sharp(
    Buffer.from(`<svg width="${width}" height="${height}">
      <rect width="100%" height="100%" fill="#fafafa"/>
      <rect width="100%" height="70" fill="#2266cc"/>
      <path d="${path}" fill="none" stroke="#111" stroke-width="2.5"/>
    </svg>`),
  ).removeAlpha();
};

export const photoPng = async (options = {}) =>
  (await photoLike({ width: 600, height: 450, ...options })).png().toBuffer();

export const pixelsOf = async (image) => {
  const { data, info } = await image
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data: new Uint8Array(data), width: info.width, height: info.height };
};

/** Joined loops that wander off their lines and cross the next. */
export const handwriting = () => {
  const pitch = 11;
  let path = '';
  for (let y = 40; y < 860; y += pitch * 3.2) {
    path += `M20 ${y}`;
    for (let x = 20; x < 660; x += 2 * pitch) {
      const rise = pitch * (1.6 + Math.sin(x * y) ** 2 * 2);
      path += `q${pitch} ${-2 * rise} ${2 * pitch} ${pitch * 0.4 * Math.sin(x / 40 + y)}`;
    }
  }
  return sharp(
    Buffer.from(`<svg width="700" height="900">
      <rect width="100%" height="100%" fill="#f4f1ea"/>
      <path d="${path}" fill="none" stroke="#335" stroke-width="1.6"/>
    </svg>`),
  ).removeAlpha();
};
