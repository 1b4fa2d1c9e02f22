import { qualities } from '../compress/qualities';
import { sameSize } from '../picture';
import type { Device, Raster } from '../ports';
import { consume } from '../raster/consume';

export type ReadJpeg = (jpeg: Uint8Array) => Promise<string>;

type ReadRaster = (raster: Raster) => Promise<string>;

// ML Kit on Android refuses a picture with a shorter side.
const leastSide = 32;
/** A cleaned picture under this share of its bytes has had something removed. */
const wipedShare = 0.8;

/** Reads a raster as it is, or with its paper cleaned. Neither releases it. */
export const rasterReader = (
  { codec, vision }: Device,
  readJpeg: ReadJpeg,
): { read: ReadRaster; readPaper: ReadRaster } => {
  const toJpeg = async (raster: Raster): Promise<Uint8Array> => {
    const width = Math.max(leastSide, raster.width);
    const height = Math.max(leastSide, raster.height);
    return raster.mayBeTransparent || !sameSize(raster, { width, height })
      ? consume(await vision.pad(raster, { width, height }), toJpeg)
      : codec.encode(raster, 'jpeg', qualities.visuallyLossless);
  };
  return {
    read: async (raster) => readJpeg(await toJpeg(raster)),
    async readPaper(raster) {
      const clean = await consume(
        await vision.cleanPaper(raster, 'white'),
        toJpeg,
      );
      const text = await readJpeg(clean);
      if (text) return text;
      // Cleaning can wipe light print off a dark ground.
      const plain = await toJpeg(raster);
      return clean.length < wipedShare * plain.length ? readJpeg(plain) : '';
    },
  };
};
