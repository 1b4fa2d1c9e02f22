import type { Encoded } from '../compress/encoded';
import { keepOnlyPicture } from '../metadata';
import { sameSize } from '../picture';
import type { Size } from '../picture';
import type { Raster } from '../ports';
import { consume } from '../raster/consume';
import { indexedPng } from './indexedPng';
import type { Graphic } from './task';

export const encodeIndexed = async (
  { device: { codec, pixelWorker }, raster, task }: Graphic,
  size: Size,
  colours: number,
): Promise<Encoded> => {
  task.onPass();
  const encode = async (sized: Raster): Promise<Encoded> => {
    const picture = await pixelWorker.apply(sized, 'indexColours', colours);
    return {
      bytes: indexedPng(picture, await pixelWorker.profileChunks(sized)),
      format: 'png',
      size,
      notes: picture.lossless ? [] : ['fewColours'],
    };
  };
  return sameSize(size, raster)
    ? encode(raster)
    : consume(await codec.resize(raster, size), encode);
};

export const encodeAllColours = async ({
  device,
  raster,
  task,
}: Graphic): Promise<Encoded> => {
  task.onPass();
  const bytes = keepOnlyPicture(await device.codec.encode(raster, 'png', 100));
  const { width, height } = raster;
  return { bytes, format: 'png', size: { width, height }, notes: [] };
};
