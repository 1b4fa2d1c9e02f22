import { allEnded } from '../allEnded';
import { consume } from '../raster/consume';
import { loadPicture } from '../raster/loadPicture';
import { qualities } from '../compress/qualities';
import { isEdited } from '../model/edit';
import type { Picture, SourceImage } from '../model/sourceItem';
import { keepOnlyPicture } from '../metadata';
import { boundSize, longestSide, sameSize } from '../picture';
import type { Size } from '../picture';
import type { Device, Raster } from '../ports';

const thumbnailSides = { leastDecoded: 400, most: 640 };

/** Halving is the cheapest resize. */
const thumbnailSize = (decoded: Size): Size => {
  const side = longestSide(decoded);
  const halvings = Math.ceil(Math.log2(side / thumbnailSides.most));
  return boundSize(decoded, side / 2 ** halvings);
};

type Thumbnail = Pick<SourceImage, 'thumbnail' | 'transparent' | 'probe'>;

/** The thumbnail proves that the file decodes, and its weight is Auto's probe. */
export const makeThumbnail = async (
  device: Device,
  picture: Picture & Size,
  pathFor: (extension: string) => string,
  examine?: (decoded: Raster) => Promise<void>,
): Promise<Thumbnail> => {
  const { codec, files, pixelWorker } = device;
  const decoded = await loadPicture(
    device,
    { ...picture, transparent: true },
    {
      scale: thumbnailSides.leastDecoded / longestSide(picture),
      wideGamut: picture.facts.colour === 'profiled',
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
  const shrinkAndStore = async (): Promise<Thumbnail> => {
    const size = thumbnailSize(decoded);
    return sameSize(size, decoded)
      ? store(decoded)
      : consume(await codec.resize(decoded, size), store);
  };
  return consume(decoded, async () => {
    const [thumbnail] = await allEnded([shrinkAndStore(), examine?.(decoded)]);
    return thumbnail;
  });
};
