import { File } from 'expo-file-system';
import { SaveFormat } from 'expo-image-manipulator';
import type { Raster, Vision } from '@/engine/ports';
import { createVision } from '@/engine/vision';
import { deleteIfPresent } from './cacheFolders';
import { codec } from './codec';
import { colourTagsOf, withColourTags } from './opencv/colourTags';
import { editParcel, findPageInParcel, type Parcel } from './opencv/routines';
import { runWithOpenCv } from './opencv/thread';
import { rasterOf, refOf, renderRef } from './rasters';

const pngDepthAt = 24;

// PNG takes seconds at camera sizes, so it carries only what JPEG cannot.
const withParcel = async <Result>(
  raster: Raster,
  work: (
    parcel: Parcel,
    file: File,
    colourTags: Uint8Array[],
  ) => Promise<Result>,
): Promise<Result> => {
  const { width, height, mayBeTransparent } = raster;
  const format = mayBeTransparent ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri, base64 = '' } = await refOf(raster).saveAsync({
    format,
    compress: 0.98,
    base64: true,
  });
  const file = new File(uri);
  try {
    const bytes = await file.bytes();
    const sixteenBits = mayBeTransparent && bytes[pngDepthAt] === 16;
    return await work(
      { base64, format, sixteenBits, width, height, mayBeTransparent },
      file,
      colourTagsOf(bytes, format),
    );
  } finally {
    deleteIfPresent(file);
  }
};

export const vision: Vision = createVision(
  {
    applyEdit: (raster, edit) =>
      withParcel(raster, async (parcel, file, colourTags) => {
        const path = decodeURIComponent(file.uri);
        const transparent = await runWithOpenCv(editParcel, parcel, edit, path);
        // OpenCV drops the profile, without which a P3 picture turns dull.
        if (colourTags.length > 0) {
          file.write(
            withColourTags(await file.bytes(), parcel.format, colourTags),
          );
        }
        return rasterOf(await renderRef(file.uri), transparent);
      }),
    findPage: (raster) =>
      withParcel(raster, (parcel) => runWithOpenCv(findPageInParcel, parcel)),
  },
  codec,
);
