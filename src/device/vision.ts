import type { Raster, Vision } from '@/engine/ports';
import { createVision } from '@/engine/vision';
import type { Edit } from '@/engine/vision/edit';
import { codec } from './codec';
import { colourTagsOf, withColourTags } from './opencv/colourTags';
import { pathOf, withFile } from './opencv/passingFile';
import { editParcel, findInParcel, type Parcel } from './opencv/routines';
import { runWithOpenCv } from './opencv/thread';
import { rasterOf, renderRef } from './rasters';
import { isTransparent } from './transparency';

const pngDepthAt = 24;

/**
 * JPEG carries the pixels each way, next to losslessly. What is sharpened
 * needs less, as it is then compressed hard.
 */
const qualities = { fine: 98, quick: 90 };

const withParcel = async <Result>(
  raster: Raster,
  quality: number | 'lossless',
  work: (parcel: Parcel, bytes: Uint8Array) => Promise<Result>,
): Promise<Result> => {
  const { width, height, mayBeTransparent } = raster;
  // PNG takes seconds at camera sizes, so it carries only what JPEG cannot.
  const asPng = mayBeTransparent || quality === 'lossless';
  const format = asPng ? 'png' : 'jpeg';
  const bytes = await codec.encode(raster, format, asPng ? 100 : quality);
  const sixteenBits = format === 'png' && bytes[pngDepthAt] === 16;
  return withFile(format, async (file) => {
    file.write(bytes);
    return work(
      {
        path: pathOf(file),
        format,
        sixteenBits,
        width,
        height,
        mayBeTransparent,
      },
      bytes,
    );
  });
};

const applyEdit = (raster: Raster, edit: Edit): Promise<Raster> => {
  const quality = edit.kind === 'sharpen' ? qualities.quick : qualities.fine;
  // A JPEG's blocks would carry a trace of what is covered to the pixels beside it.
  const lossless = edit.kind === 'cover' && edit.lossless;
  return withParcel(
    raster,
    lossless ? 'lossless' : quality,
    (parcel, source) => {
      // JPEG would blur black and white into greys.
      const isBilevel = edit.kind === 'blackAndWhite';
      const format = isBilevel ? 'png' : parcel.format;
      return withFile(format, async (file) => {
        const result = { path: pathOf(file), format, quality };
        const transparent = await runWithOpenCv(
          editParcel,
          parcel,
          edit,
          result,
        );
        // OpenCV drops the profile, without which a P3 picture turns dull.
        const tags = isBilevel ? [] : colourTagsOf(source, format);
        if (tags.length > 0) {
          file.write(withColourTags(await file.bytes(), format, tags));
        }
        const ref = await renderRef(file.uri);
        // A cover may have hidden the only clear pixels.
        return transparent && edit.kind === 'cover'
          ? rasterOf(ref, await isTransparent(ref).catch(() => true))
          : rasterOf(ref, transparent);
      });
    },
  );
};

export const vision: Vision = createVision(
  {
    applyEdit,
    find: (raster, kind) =>
      withParcel(raster, qualities.fine, (parcel) =>
        runWithOpenCv(findInParcel<typeof kind>, parcel, kind),
      ),
  },
  codec,
);
