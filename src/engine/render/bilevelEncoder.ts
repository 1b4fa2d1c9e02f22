import type { PassEncoder } from '../compress/passEncoder';
import { encodeBilevelPng } from '../graphics';
import { sameSize } from '../picture';
import type { Device, Raster } from '../ports';
import { consume } from '../raster/consume';

/** Thresholds after resizing, since resized black and white is grey again. */
export const bilevelEncoder = (device: Device, page: Raster): PassEncoder => {
  const toPng = async (sized: Raster): Promise<Uint8Array> =>
    consume(await device.vision.cleanPaper(sized, 'bw'), (bilevel) =>
      encodeBilevelPng(device, bilevel),
    );
  return {
    encode: async (size, quality) => ({
      size,
      quality,
      bytes: sameSize(page, size)
        ? await toPng(page)
        : await consume(await device.codec.resize(page, size), toPng),
    }),
    release() {},
  };
};
