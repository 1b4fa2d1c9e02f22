import { readFileSync, rmSync } from 'node:fs';
import type { Sharp } from 'sharp';
import { placeOf, temporaryPlace, uriOf, writeToDisk } from '../phone/disk';
import { encodePixels } from '../phone/encoders';
import {
  decodePixels,
  NativeImage,
  NativeObject,
  pixelsOf,
  sharpOf,
  type Pixels,
} from '../phone/nativeImage';
import { isAndroid } from '../phone/phone';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };
export const FlipType = { Vertical: 'vertical', Horizontal: 'horizontal' };

class ImageRef extends NativeImage {
  async saveAsync({ format = 'jpeg', compress = 1, base64 = false } = {}) {
    const { pixels, width, height } = this;
    const extension = format === 'jpeg' ? '.jpg' : `.${format}`;
    const place = temporaryPlace('ImageManipulator', extension);
    const bytes = await encodePixels(pixels, format, compress).catch(() => {
      // Android ignores the flag that says that encoding or writing failed.
      if (isAndroid) return Buffer.alloc(0);
      throw new Error('Cannot create image data for given image format');
    });
    try {
      writeToDisk(place, bytes);
    } catch (error) {
      if (!isAndroid) {
        rmSync(place);
        throw error;
      }
    }
    const text = base64 ? bytes.toString('base64') : undefined;
    return { uri: uriOf(place), width, height, base64: text };
  }
}

const load = async (uri: string) => {
  try {
    return await decodePixels(readFileSync(placeOf(uri)));
  } catch (error) {
    // On Android a lack of memory looks like damage.
    throw isAndroid ? new Error('Loading bitmap failed') : error;
  }
};

class Context extends NativeObject {
  constructor(private pixels: Promise<Pixels>) {
    super();
  }

  private edit(change: (image: Sharp, pixels: Pixels) => Sharp) {
    this.assertHeld();
    this.pixels = this.pixels.then(async (pixels) => ({
      ...pixels,
      ...(await pixelsOf(change(sharpOf(pixels), pixels))),
    }));
    return this;
  }

  resize(size: { width?: number; height?: number }) {
    return this.edit((image, pixels) => {
      const ratio = pixels.width / pixels.height;
      const whole = isAndroid ? Math.trunc : Math.ceil;
      const width = whole(size.width ?? size.height * ratio);
      const height = whole(size.height ?? size.width / ratio);
      if (!isAndroid) {
        return image.resize(width, height, { fit: 'fill' }).ensureAlpha();
      }
      // One bilinear step reads two pixels a side, however many it passes over.
      const skips = pixels.width > 2 * width || pixels.height > 2 * height;
      const kernel = skips ? 'nearest' : 'linear';
      return image.resize(width, height, { fit: 'fill', kernel });
    });
  }

  rotate(degrees: number) {
    return this.edit((image) => image.rotate(degrees));
  }

  flip(type: string) {
    return this.edit((image) =>
      type === FlipType.Vertical ? image.flip() : image.flop(),
    );
  }

  crop({ originX, originY, width, height }) {
    return this.edit((image) =>
      image.extract({ left: originX, top: originY, width, height }),
    );
  }

  async renderAsync() {
    const pixels = await this.pixels;
    // Releasing a context cancels its work on Android.
    this.assertHeld();
    return new ImageRef(pixels);
  }
}

export const ImageManipulator = {
  manipulate(source: string | (NativeImage & { isAnimated?: boolean })) {
    if (typeof source === 'string') return new Context(load(source));
    if (isAndroid && source.isAnimated) {
      throw new Error('The drawable cannot be converted to a bitmap');
    }
    return new Context(Promise.resolve(source.pixels));
  },
};
