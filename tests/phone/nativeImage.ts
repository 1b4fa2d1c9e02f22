import { execFileSync } from 'node:child_process';
import sharp, { type Sharp } from 'sharp';
import { isAndroid, phone } from './phone';

/** Pixels are sRGB; the flags say what the platform would carry beside them. */
export interface Pixels {
  data: Buffer;
  width: number;
  height: number;
  channels: 3 | 4;
  wideGamut?: boolean;
  gainMap?: boolean;
}

export class NativeObject {
  constructor() {
    phone.unreleased.add(this);
  }

  released = false;

  release() {
    this.released = true;
    phone.unreleased.delete(this);
  }

  assertHeld() {
    if (this.released) {
      throw new Error('Cannot use shared object that was already released');
    }
  }
}

/** What one Expo module hands to another as a picture. */
export class NativeImage extends NativeObject {
  constructor(private readonly held: Pixels) {
    super();
  }

  get pixels() {
    this.assertHeld();
    return this.held;
  }

  get width() {
    return this.pixels.width;
  }

  get height() {
    return this.pixels.height;
  }
}

export const sharpOf = ({ data, width, height, channels }: Pixels) =>
  sharp(data, { raw: { width, height, channels }, limitInputPixels: false });

export const pixelsOf = async (image: Sharp): Promise<Pixels> => {
  const { data, info } = await image
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  if (width * height > phone.memoryPixels) {
    throw new Error(
      isAndroid
        ? `java.lang.OutOfMemoryError: Failed to allocate a ${data.length} byte allocation`
        : 'iOS would have killed the app here.',
    );
  }
  return { data, width, height, channels: channels as 3 | 4 };
};

export const isHeic = (bytes: Buffer) =>
  /^ftyp(heic|heix|mif1)/.test(bytes.toString('latin1', 4, 12));

// sharp ships without an HEVC decoder.
const readable = (bytes: Buffer) =>
  isHeic(bytes)
    ? execFileSync('convert', ['heic:-', '-quality', '98', 'jpeg:-'], {
        input: bytes,
        maxBuffer: 1e9,
        stdio: 'pipe',
      })
    : bytes;

/** Decodes as the phones do: upright, and a cut-off file half grey. */
export const decodePixels = async (
  bytes: Buffer,
  bounds?: { width?: number; height?: number },
): Promise<Pixels> => {
  const image = sharp(readable(bytes), {
    failOn: 'none',
    limitInputPixels: false,
  });
  const { format, icc, xmp, space, width, height } = await image.metadata();
  if (format === 'jpeg' || !isAndroid) image.autoOrient();
  if (bounds) {
    // Android's decoders skip pixels, but for a JPEG down to an eighth.
    const averages =
      format === 'jpeg' &&
      !isHeic(bytes) &&
      Math.max(width, height) < 16 * bounds.width;
    const skips = isAndroid && !averages;
    const kernel = skips ? 'nearest' : 'lanczos3';
    image.resize({
      ...bounds,
      kernel,
      fastShrinkOnLoad: !skips,
      fit: 'inside',
      withoutEnlargement: true,
    });
  }
  const pixels = await pixelsOf(image);
  phone.decodes.push({ width: pixels.width, height: pixels.height });
  const isSrgb =
    !icc || space === 'cmyk' || /s\0?R\0?G\0?B/.test(icc.toString('latin1'));
  return {
    ...pixels,
    wideGamut: !isAndroid && !isSrgb,
    gainMap: isAndroid && phone.androidApi >= 34 && xmp?.includes('hdrgm'),
  };
};
