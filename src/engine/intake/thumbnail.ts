import { consume } from '../raster/consume';
import { loadPicture } from '../raster/loadPicture';
import { probeSide } from '../compress/autoSize';
import { qualities } from '../compress/qualities';
import { isEdited } from '../model/edit';
import type { Picture, SourceImage } from '../model/sourceItem';
import { keepOnlyPicture } from '../metadata';
import { boundSize, longestSide } from '../picture';
import type { Size } from '../picture';
import type { Device, Raster } from '../ports';

// An eighth of most cameras' photos, which is not worth a resize.
const longestAsDecoded = 640;

type Thumbnail = Pick<SourceImage, 'thumbnail' | 'transparent' | 'probe'>;

/** The thumbnail proves that the file decodes, and its weight is Auto's probe. */
export const makeThumbnail = async (
  device: Device,
  picture: Picture & Size,
  pathFor: (extension: string) => string,
  examine?: (decoded: Raster) => Promise<void>,
): Promise<Thumbnail> => {
  const { codec, files, pixelWorker } = device;
  const size = boundSize(picture, probeSide);
  const decoded = await loadPicture(
    device,
    { ...picture, transparent: true },
    {
      scale: longestSide(size) / longestSide(picture),
      wideGamut: false,
    },
  );
  const mayBeTransparent = picture.facts.hasAlpha && decoded.mayBeTransparent;

  const store = async (raster: Raster): Promise<Thumbnail> => {
    // An edit can leave out all that was clear.
    const transparent =
      mayBeTransparent &&
      (!isEdited(picture) ||
        (await pixelWorker.apply(raster, 'usesAlpha', undefined)));
    const jpeg = await codec.encode(raster, 'jpeg', qualities.auto);
    const thumbnail = pathFor(transparent ? 'thumb.png' : 'thumb.jpg');
    await files.write(
      thumbnail,
      transparent ? await codec.encode(raster, 'png', 100) : jpeg,
    );
    const probe = {
      side: longestSide(raster),
      bytes: keepOnlyPicture(jpeg).length,
    };
    return { thumbnail, transparent, probe };
  };
  return consume(decoded, async () => {
    await examine?.(decoded);
    return longestSide(decoded) <= longestAsDecoded
      ? store(decoded)
      : consume(await codec.resize(decoded, size), store);
  });
};
