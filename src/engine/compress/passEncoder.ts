import { keepOnlyPicture } from '../metadata';
import { sameSize } from '../picture';
import type { ImageFormat, Size } from '../picture';
import type { Content, Device, Raster } from '../ports';
import { qualities } from './qualities';
import type { Encode } from './seek';

export interface PassEncoder {
  encode: Encode;
  release(): void;
}

/**
 * Encodes one decoded picture again and again. The resized and the sharpened
 * pixels are kept for as long as the passes stay at one size.
 */
export const passEncoder = (
  { codec, vision }: Pick<Device, 'codec' | 'vision'>,
  decoded: Raster,
  {
    format,
    enhance,
    content,
  }: { format: ImageFormat; enhance: boolean; content?: Content },
): PassEncoder => {
  let sized: Raster | undefined;
  let sharpened: Raster | undefined;

  const release = (): void => {
    if (sized !== decoded) sized?.release();
    sharpened?.release();
    sized = sharpened = undefined;
  };

  const sizedTo = async (size: Size): Promise<Raster> => {
    if (sized && sameSize(sized, size)) return sized;
    release();
    sized = sameSize(decoded, size)
      ? decoded
      : await codec.resize(decoded, size, undefined, content);
    if (format === 'jpeg' && decoded.mayBeTransparent) {
      const flat = await vision.flatten(sized);
      release();
      sized = flat;
    }
    return sized;
  };

  const encode: Encode = async (size, quality, maySharpen = true) => {
    let raster = await sizedTo(size);
    const heavy = format !== 'png' && quality < qualities.enhanceBelow;
    if (heavy && enhance && maySharpen) {
      raster = sharpened ??= await vision.sharpen(raster);
    }
    const bytes = keepOnlyPicture(await codec.encode(raster, format, quality));
    return { bytes, size, quality };
  };

  return { encode, release };
};
