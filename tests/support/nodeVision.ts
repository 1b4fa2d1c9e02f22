import { createRequire } from 'node:module';
import sharp from 'sharp';
import { withOpenCvJs } from '@/device/web/opencvBinding';
import type { Size } from '@/engine/picture';
import { createVision } from '@/engine/vision';
import { findPage } from '@/engine/vision/detect/findPage';
import { applyEdit } from '@/engine/vision/edit';

/** Straight RGBA, a byte each. */
export type Pixels = Size & { data: Uint8Array };

let loading;

const loadOpenCv = () =>
  (loading ??= new Promise((resolve) => {
    const cv = createRequire(import.meta.url)('@techstark/opencv-js');
    cv.then(() => resolve({ cv }));
  }));

export const sharpOf = ({ data, width, height }: Pixels) =>
  sharp(data, { raw: { width, height, channels: 4 } });

export const plainRaster = (pixels: Pixels, mayBeTransparent = false) => ({
  ...pixels,
  mayBeTransparent,
  release() {},
});

export const rasterFromSharp = async (image, mayBeTransparent = false) => {
  const { data, info } = await image
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  return plainRaster({ data, width, height }, mayBeTransparent);
};

/**
 * The Vision port over opencv.js. By default a raster is its own `Pixels`; pass
 * the two converters to work with another codec's rasters.
 */
export const nodeVision = ({
  pixelsOf = (raster): Pixels | Promise<Pixels> => raster,
  rasterOf = plainRaster,
} = {}) => {
  const run = async (pixels, mayBeTransparent, routine) => {
    const { cv } = await loadOpenCv();
    const { width, height } = pixels;
    return withOpenCvJs(cv, pixels, (binding, image) =>
      routine(binding, { image, width, height, mayBeTransparent }),
    );
  };
  return createVision(
    {
      applyEdit: async (raster, edit) =>
        run(await pixelsOf(raster), raster.mayBeTransparent, (cv, picture) => {
          const { image, width, height, mayBeTransparent } = applyEdit(
            cv,
            picture,
            edit,
          );
          const data = cv.samples(image).slice();
          return rasterOf({ data, width, height }, mayBeTransparent);
        }),
      findPage: (small) => run(small, false, findPage),
    },
    {
      resize: async (raster, size) =>
        rasterFromSharp(
          sharpOf(await pixelsOf(raster)).resize({ ...size, fit: 'fill' }),
        ),
    },
  );
};
