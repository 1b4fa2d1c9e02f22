import { qualities } from '../compress/qualities';
import type { Picture, SourceImage } from '../model/sourceItem';
import { extensionOf, previewsFolder } from '../model/paths';
import { boundSize, longestSide } from '../picture';
import type { Device, Raster } from '../ports';
import { consume } from '../raster/consume';
import { editedSize } from '../raster/editedSize';
import { loadPicture } from '../raster/loadPicture';

export type PreviewSource = Picture & Pick<SourceImage, 'transparent'>;

/** The edited picture, with its longest side at `side` or more if it is that large. */
export const loadAtSide = (
  device: Device,
  picture: Picture,
  side: number,
): Promise<Raster> =>
  loadPicture(device, picture, {
    scale: side / longestSide(editedSize(picture.facts, picture)),
    wideGamut: false,
  });

/**
 * Stores the edited picture as a file that every image view shows the way the
 * engine reads it, and gives its path. The caller removes it.
 */
export const makePreview = async (
  device: Device,
  source: PreviewSource,
  maxSide: number,
): Promise<string> => {
  const { codec, files } = device;
  const format = source.transparent || source.facts.lossless ? 'png' : 'jpeg';
  const decoded = await loadAtSide(device, source, maxSide);
  const bounded =
    longestSide(decoded) > maxSide
      ? await consume(decoded, (raster) =>
          codec.resize(raster, boundSize(raster, maxSide)),
        )
      : decoded;
  const bytes = await consume(bounded, (raster) =>
    codec.encode(raster, format, qualities.visuallyLossless),
  );
  const path = `${previewsFolder}/${device.newId()}.${extensionOf(format)}`;
  await files.write(path, bytes);
  return path;
};
