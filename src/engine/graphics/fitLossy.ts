import { passEncoder } from '../compress/passEncoder';
import { qualities } from '../compress/qualities';
import { search } from '../compress/search';
import type { Pass } from '../compress/seek';
import { scaleSize } from '../picture';
import { textIn } from './inspection';
import { leastTextShare } from './legibility';
import type { Graphic, LossyFormat } from './task';

// Letters bear coarse quantising better than they bear losing pixels, but any
// coarser and a JPEG turns a thin coloured word grey.
const textQualities = { jpeg: 40, webp: 15 };
const mostlyText = 0.5;

export const fitLossy = async (
  { device, raster, task }: Graphic,
  format: LossyFormat,
): Promise<Pass & { format: LossyFormat }> => {
  const { goal, onPass } = task;
  const size = scaleSize(raster, 1);
  const mayBeHeavy = 'window' in goal || goal.quality < qualities.enhanceBelow;
  const textShare = mayBeHeavy ? (await textIn(device, raster)).share : 0;
  // Sharpening only adds halos, and bytes, to edges that are sharp already.
  const enhance = task.enhance && textShare < leastTextShare;
  const encoder = passEncoder(device, raster, { format, enhance });
  const pass = await search(encoder, goal, {
    picture: size,
    largest: size,
    affordableSide: () => Infinity,
    splitsAmple: false,
    hasQuality: true,
    autoQuality:
      textShare >= mostlyText ? textQualities[format] : qualities.auto,
    onPass,
  });
  return { ...pass, format };
};
