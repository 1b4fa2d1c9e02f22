import { fitByAuto, fitBySteps } from '../compress/fitTarget';
import { passEncoder } from '../compress/passEncoder';
import type { Encode } from '../compress/seek';
import { scaleSize } from '../picture';
import type { Device, Raster } from '../ports';
import { indexedPng } from './indexedPng';
import type { CompressedGraphic, GraphicTask } from './task';

export const compressGraphic = async (
  device: Device,
  raster: Raster,
  task: GraphicTask,
): Promise<CompressedGraphic> => {
  const { formats, window, sizing, enhance } = task;
  const size = scaleSize(raster, 1);
  if (formats.includes('png')) {
    const bytes = indexedPng(
      await device.pixelWorker.apply(raster, 'indexColours', 128),
      await device.pixelWorker.profileChunks(raster),
    );
    if (!window || bytes.length <= window.max) {
      return { bytes, size, format: 'png', notes: ['fewColours'] };
    }
  }
  const format = formats.find((each) => each !== 'png') ?? 'png';
  const plan = { format, enhance, crop: false } as const;
  const encoder = passEncoder(device, raster, plan);
  const encode: Encode = (...pass) => (task.onPass(), encoder.encode(...pass));
  const target = window && { window, encode, hasQuality: format !== 'png' };
  const pass = await (
    !target
      ? encode(size, task.quality)
      : sizing === 'auto'
        ? fitByAuto(target, { guess: size, largest: size, picture: size })
        : fitBySteps(target, size, sizing === 'steps' ? 5 : 0)
  ).finally(encoder.release);
  return { ...pass, format, notes: formats.length > 1 ? ['pngToJpeg'] : [] };
};
