import sharp from 'sharp';
import { sharpOf, type Pixels } from './nativeImage';
import { isAndroid, phone } from './phone';

// A model of Apple's scale in libjpeg's terms: it starts higher and flattens early.
const appleCurve = [
  [0, 22],
  [0.3, 55],
  [0.5, 78],
  [0.75, 92],
  [0.95, 97],
  [1, 100],
];

const appleQuality = (compress: number) => {
  const next = Math.max(
    1,
    appleCurve.findIndex(([at]) => at >= compress),
  );
  const [[x0, y0], [x1, y1]] = appleCurve.slice(next - 1);
  return Math.round(y0 + ((compress - x0) / (x1 - x0)) * (y1 - y0));
};

const photoshopBlock = Buffer.from(
  '\xff\xed\x00\x1cPhotoshop 3.0\x008BIM\x04\x04\0\0\0\0\0\0',
  'latin1',
);

const gainMapXmp =
  '<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:hdrgm="http://ns.adobe.com/hdr-gain-map/1.0/" hdrgm:Version="1.0"/></rdf:RDF></x:xmpmeta>';

const encodeOnAndroid = async (
  pixels: Pixels,
  format: string,
  quality: number,
) => {
  const image = sharpOf(pixels).withIccProfile('srgb');
  if (format === 'png') return image.png().toBuffer();
  if (format === 'webp') {
    return image.webp({ quality, lossless: quality === 100 }).toBuffer();
  }
  image.flatten({ background: 'black' }).jpeg({ quality });
  if (!pixels.gainMap) return image.toBuffer();
  const gainMap = sharpOf(pixels).resize(32).greyscale().jpeg();
  return Buffer.concat([
    await image.withXmp(gainMapXmp).toBuffer(),
    await gainMap.toBuffer(),
  ]);
};

const encodeOnIos = async (
  pixels: Pixels,
  format: string,
  compress: number,
) => {
  const image = sharpOf(pixels);
  if (pixels.wideGamut || format === 'webp') {
    image.withIccProfile(pixels.wideGamut ? 'p3' : 'srgb');
  }
  if (format === 'webp') {
    const quality = Math.max(1, Math.round(compress * 100));
    return image.webp({ quality }).toBuffer();
  }
  image.withExif({ IFD2: { ColorSpace: '1' } });
  if (format === 'png') {
    const png = await image.png().toBuffer();
    return pixels.wideGamut
      ? sharp(png).keepMetadata().toColourspace('rgb16').png().toBuffer()
      : png;
  }
  const jpeg = await image
    .flatten({ background: 'white' })
    .jpeg({
      quality: appleQuality(compress),
      chromaSubsampling: compress === 1 ? '4:4:4' : '4:2:0',
      optimiseCoding: false,
    })
    .toBuffer();
  const afterExif = 4 + jpeg.readUInt16BE(4);
  return Buffer.concat([
    jpeg.subarray(0, afterExif),
    photoshopBlock,
    jpeg.subarray(afterExif),
  ]);
};

/** Encodes as the platform does, with the blocks that its encoder adds. */
export const encodePixels = (
  pixels: Pixels,
  format: string,
  compress: number,
) => {
  if (!(compress >= 0 && compress <= 1)) {
    throw new Error('quality must be 0..100');
  }
  const quality = (isAndroid ? Math.trunc : Math.round)(compress * 100);
  phone.encodes.push({ format, quality, pixels: pixels.width * pixels.height });
  return isAndroid
    ? encodeOnAndroid(pixels, format, Math.max(1, quality))
    : encodeOnIos(pixels, format, compress);
};
