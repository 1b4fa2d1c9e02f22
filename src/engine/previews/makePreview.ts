import { qualities } from '../compress/qualities';
import type { Picture } from '../model/sourceItem';
import { extensionOf, previewsFolder } from '../model/paths';
import { boundSize, longestSide } from '../picture';
import type { Device, Raster } from '../ports';
import { consume } from '../raster/consume';
import { editedSize } from '../crop/editedSize';
import { loadPicture } from '../raster/loadPicture';

export interface PreviewRequest extends Picture {
  transparent: boolean;
  maxSide: number;
}

/** The edited picture, with its longest side at `side` or more if it is that large. */
export const loadAtSide = (
  device: Device,
  picture: Picture,
  side: number,
): Promise<Raster> =>
  loadPicture(device, picture, {
    scale: side / longestSide(editedSize(picture.facts, picture.edit)),
    wideGamut: false,
  });

/**
 * Stores the edited picture as a file that every image view shows the way the
 * engine reads it, and gives its path. The caller removes it.
 */
export const makePreview = async (
  device: Device,
  { maxSide, ...source }: PreviewRequest,
): Promise<string> => {
  const { codec, files } = device;
  const format = source.transparent || source.facts.lossless ? 'png' : 'jpeg';
  let raster = await loadAtSide(device, source, maxSide);
  if (longestSide(raster) > maxSide) {
    raster = await consume(raster, (large) =>
      codec.resize(large, boundSize(large, maxSide)),
    );
  }
  const bytes = await consume(raster, (shown) =>
    codec.encode(shown, format, qualities.visuallyLossless),
  );
  const path = `${previewsFolder}/${device.newId()}.${extensionOf(format)}`;
  await files.write(path, bytes);
  return path;
};
