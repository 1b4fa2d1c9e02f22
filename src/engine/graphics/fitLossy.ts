import { fitByAuto } from '../compress/fitByAuto';
import { fitBySteps } from '../compress/fitBySteps';
import { passEncoder } from '../compress/passEncoder';
import { qualities } from '../compress/qualities';
import type { Encode, Pass } from '../compress/seek';
import { scaleSize } from '../picture';
import { hasText } from './legibility';
import { shrinkSteps, type Graphic, type LossyFormat } from './task';

// Letters bear coarse quantising better than they bear losing pixels.
const textQualities = { jpeg: 30, webp: 15 };
const mostlyText = 0.5;

export const fitLossy = async (
  { device, raster, task, inspection }: Graphic,
  format: LossyFormat,
): Promise<Pass & { format: LossyFormat }> => {
  const { window, sizing } = task;
  const size = scaleSize(raster, 1);
  const mayBeHeavy = window !== null || task.quality < qualities.enhanceBelow;
  const isText = mayBeHeavy && (await hasText(inspection));
  // Sharpening only adds halos, and bytes, to edges that are sharp already.
  const enhance = task.enhance && !isText;
  const encoder = passEncoder(device, raster, { format, enhance });
  const encode: Encode = (...pass) => {
    task.onPass();
    return encoder.encode(...pass);
  };

  const search = async (): Promise<Pass> => {
    if (!window) return encode(size, task.quality);
    const { share } = await inspection.text();
    const autoQuality =
      share >= mostlyText ? textQualities[format] : qualities.auto;
    const target = { window, encode, hasQuality: true, autoQuality };
    return sizing === 'auto'
      ? fitByAuto(target, { guess: size, largest: size, picture: size })
      : fitBySteps(target, size, sizing === 'steps' ? shrinkSteps : 0);
  };
  return { ...(await search().finally(encoder.release)), format };
};
