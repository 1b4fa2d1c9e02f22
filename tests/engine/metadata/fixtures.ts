import { buf as crc32 } from 'crc-32';
import sharp from 'sharp';
import { isFailure } from '@/engine/failure';
import { invented, paintedPicture } from '../../support/taggedImages';

export const secret = invented.author;

export const bytesOf = (...parts) =>
  Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1')));

export const spliced = (bytes, at, added, removed = 0) =>
  bytesOf(bytes.subarray(0, at), added, bytes.subarray(at + removed));

export const indexOf = (bytes, text, from = 0) => {
  const at = bytesOf(bytes).indexOf(text, from, 'latin1');
  if (at < 0) throw new Error(`The fixture has no ${JSON.stringify(text)}`);
  return at;
};

export const be32 = (n) => [n >>> 24, n >>> 16, n >>> 8, n].map((b) => b & 255);
const le32 = (n) => be32(n).reverse();

export const segment = (marker, ...parts) => {
  const body = bytesOf(...parts);
  return bytesOf([0xff, marker], be32(body.length + 2).slice(2), body);
};

/** The JPEG with text hidden at the end of the first segment of this kind. */
export const stuffed = (jpeg, marker, text) => {
  const at = indexOf(jpeg, `\xff${String.fromCharCode(marker)}`);
  const length = bytesOf(jpeg).readUInt16BE(at + 2);
  const body = jpeg.subarray(at + 4, at + 2 + length);
  return spliced(jpeg, at, segment(marker, body, text), length + 2);
};

export const pngChunk = (type, ...parts) => {
  const typed = bytesOf(type, ...parts);
  return bytesOf(be32(typed.length - 4), typed, be32(crc32(typed)));
};

export const afterPngHeader = (png, ...chunks) =>
  spliced(png, 33, bytesOf(...chunks));

export const riffChunk = (type, ...parts) => {
  const body = bytesOf(...parts);
  return bytesOf(type, le32(body.length), body, body.length % 2 ? [0] : []);
};

export const webpOf = (...chunks) => riffChunk('RIFF', 'WEBP', ...chunks);

export const plain = (format, options = {}, picture = {}) =>
  paintedPicture(picture).toFormat(format, options).toBuffer();

export const profiled = (format, profile = 'p3') =>
  paintedPicture().withIccProfile(profile).toFormat(format).toBuffer();

/** One row of blocks four times over, with restart markers between. */
export const restartJpeg = async () => {
  const row = await plain('jpeg', {}, { height: 16 });
  const layer = indexOf(row, '\xff\xda');
  const coded = row.subarray(layer + 14, -2);
  return bytesOf(
    spliced(row.subarray(0, layer), indexOf(row, '\xff\xc0') + 5, [0, 64], 2),
    segment(0xdd, [0, 6]),
    row.subarray(layer, -2),
    ...[0xd0, 0xd1, 0xd2].map((marker) => bytesOf([0xff, marker], coded)),
    [0xff, 0xd9],
  );
};

export const samsungTrailer = (text) =>
  bytesOf(
    text,
    'SEFH',
    [106, 1, 0, text.length, text.length].flatMap(le32),
    le32(24),
    'SEFT',
  );

export const animatedWebp = async (hidden = Buffer.alloc(0)) => {
  const frame = async (quality) =>
    riffChunk(
      'ANMF',
      [0, 0, 0, 0, 0, 0, 95, 0, 0, 63, 0, 0, 100, 0, 0, 0],
      (await plain('webp', { quality })).subarray(12),
      hidden,
    );
  return webpOf(
    riffChunk('VP8X', [2, 0, 0, 0, 95, 0, 0, 63, 0, 0]),
    riffChunk('ANIM', [0, 0, 0, 0, 0, 0]),
    await frame(10),
    await frame(90),
  );
};

export const animatedPng = async () => {
  const png = await plain('png', {}, { width: 8, height: 8 });
  const at = indexOf(png, 'IDAT');
  const pixels = png.subarray(at + 4, at + 4 + png.readUInt32BE(at - 4));
  const control = (order) =>
    pngChunk('fcTL', [order, 8, 8, 0, 0].flatMap(be32), [0, 1, 0, 10, 0, 0]);
  return bytesOf(
    png.subarray(0, 33),
    pngChunk('acTL', be32(2), be32(0)),
    control(0),
    pngChunk('IDAT', pixels),
    control(1),
    pngChunk('fdAT', be32(2), pixels),
    pngChunk('IEND'),
  );
};

/** The structure of a 40 × 30 HEIC with an Exif item, and no real pixels. */
export const heic = (exif, ...transforms) => {
  const box = (type, ...parts) => {
    const body = bytesOf(type, ...parts);
    return bytesOf(be32(body.length + 4), body);
  };
  const full = (type, ...parts) => box(type, be32(0), ...parts);
  const properties = [
    full('ispe', be32(40), be32(30)),
    ...transforms.map(([type, value]) => box(type, [value])),
  ];
  const item = bytesOf(be32(6), 'Exif\0\0', exif);
  const head = (dataAt) =>
    bytesOf(
      box('ftyp', 'heic', be32(0), 'mif1heic'),
      full(
        'meta',
        full('pitm', [0, 1]),
        full('iinf', [0, 1], box('infe', [2, 0, 0, 0, 0, 2, 0, 0], 'Exif\0')),
        full(
          'iloc',
          [0x44, 0, 0, 2],
          [0, 2, 0, 0, 0, 1, ...be32(dataAt), ...be32(item.length)],
          [0, 1, 0, 0, 0, 1, ...be32(dataAt + item.length), ...be32(100)],
        ),
        box(
          'iprp',
          box('ipco', ...properties),
          full(
            'ipma',
            be32(1),
            [0, 1, properties.length],
            properties.map((_, n) => n + 1),
          ),
        ),
      ),
    );
  return bytesOf(
    head(head(0).length + 8),
    box('mdat', item, Buffer.alloc(100, 1)),
  );
};

export const bareExifOf = async (jpeg) =>
  (await sharp(jpeg).metadata()).exif.subarray(6);

/** Every frame, through the colour profile. */
export const shownPixels = (bytes) =>
  sharp(bytes, { animated: true, failOn: 'error' }).raw().toBuffer();

/** The code of the Failure that a call throws; any other error is a fault. */
export const failureOf = (call) => {
  try {
    call();
    return null;
  } catch (error) {
    if (isFailure(error, error.code)) return error.code;
    throw error;
  }
};
