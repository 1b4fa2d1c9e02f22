import { createRequire } from 'node:module';
import sharp from 'sharp';
import { editPixels, findInPixels } from '@/device/web/opencvBinding';
import type { Size } from '@/engine/picture';
import { createVision } from '@/engine/vision';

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
  const loaded = async (raster) => ({
    ...(await loadOpenCv()),
    pixels: {
      ...(await pixelsOf(raster)),
      mayBeTransparent: raster.mayBeTransparent,
    },
  });
  return createVision(
    {
      async applyEdit(raster, edit) {
        const { cv, pixels } = await loaded(raster);
        const { data, width, height, mayBeTransparent } = editPixels(
          cv,
          pixels,
          edit,
        );
        return rasterOf({ data, width, height }, mayBeTransparent);
      },
      find: async (small, kind) =>
        findInPixels((await loadOpenCv()).cv, small, kind),
    },
    {
      resize: async (raster, size) =>
        rasterFromSharp(
          sharpOf(await pixelsOf(raster)).resize({ ...size, fit: 'fill' }),
          raster.mayBeTransparent,
        ),
    },
  );
};
