import { consume } from '../raster/consume';
import { loadPicture } from '../raster/loadPicture';
import { qualities } from '../compress/qualities';
import type { Picture, SourceImage } from '../model/sourceItem';
import { keepOnlyPicture } from '../metadata';
import { boundSize, longestSide } from '../picture';
import type { Size } from '../picture';
import type { Device, Raster } from '../ports';

const thumbnailSide = 400;

/** The thumbnail proves that the file decodes, and its weight is Auto's probe. */
export const makeThumbnail = async (
  device: Device,
  picture: Picture & Size,
  pathFor: (extension: string) => string,
  examine?: (decoded: Raster) => Promise<void>,
): Promise<Pick<SourceImage, 'thumbnail' | 'transparent' | 'probe'>> => {
  const { codec, files } = device;
  const size = boundSize(picture, thumbnailSide);
  const side = longestSide(size);
  const decoded = await loadPicture(device, picture, {
    scale: side / longestSide(picture),
    wideGamut: false,
  });
  const transparent = picture.facts.hasAlpha && decoded.mayBeTransparent;
  const small = await consume(decoded, async (raster) => {
    await examine?.(raster);
    return codec.resize(raster, size);
  });

  return consume(small, async (raster) => {
    const jpeg = await codec.encode(raster, 'jpeg', qualities.auto);
    const thumbnail = pathFor(transparent ? 'thumb.png' : 'thumb.jpg');
    await files.write(
      thumbnail,
      transparent ? await codec.encode(raster, 'png', 100) : jpeg,
    );
    const probe = { side, bytes: keepOnlyPicture(jpeg).length };
    return { thumbnail, transparent, probe };
  });
};
