import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import type { Raster, Vision } from '@/engine/ports';
import { createVision } from '@/engine/vision';
import { deleteIfPresent } from './cacheFolders';
import { codec } from './codec';
import { onDisk } from './onDisk';
import { colourTagsOf, withColourTags } from './opencv/colourTags';
import { editParcel, findPageInParcel, type Parcel } from './opencv/routines';
import { runWithOpenCv } from './opencv/thread';
import { rasterOf, renderRef } from './rasters';

const pngDepthAt = 24;

const withParcel = async <Result>(
  raster: Raster,
  work: (parcel: Parcel, file: File, bytes: Uint8Array) => Promise<Result>,
): Promise<Result> => {
  const { width, height, mayBeTransparent } = raster;
  // PNG takes seconds at camera sizes, so it carries only what JPEG cannot.
  const format = mayBeTransparent ? 'png' : 'jpeg';
  const bytes = await codec.encode(raster, format, 98);
  const sixteenBits = format === 'png' && bytes[pngDepthAt] === 16;
  // Encoding has made this folder, and start-up sweeps it.
  const name = `${randomUUID()}.${format}`;
  const file = new File(Paths.cache, 'ImageManipulator', name);
  return onDisk(async () => {
    file.write(bytes);
    const base64 = await file.base64();
    return work(
      { base64, format, sixteenBits, width, height, mayBeTransparent },
      file,
      bytes,
    );
  }).finally(() => deleteIfPresent(file));
};

export const vision: Vision = createVision(
  {
    applyEdit: (raster, edit) =>
      withParcel(raster, async (parcel, file, source) => {
        const path = decodeURIComponent(file.uri);
        const transparent = await runWithOpenCv(editParcel, parcel, edit, path);
        // OpenCV drops the profile, without which a P3 picture turns dull.
        const tags = colourTagsOf(source, parcel.format);
        if (tags.length > 0) {
          file.write(withColourTags(await file.bytes(), parcel.format, tags));
        }
        return rasterOf(await renderRef(file.uri), transparent);
      }),
    findPage: (raster) =>
      withParcel(raster, (parcel) => runWithOpenCv(findPageInParcel, parcel)),
  },
  codec,
);
