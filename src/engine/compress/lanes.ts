import { limits } from '../limits';
import { pixelCount } from '../picture';
import { clamp } from '../units';
import { likelyNeeded } from './likelyNeeded';
import type { CompressRequest } from './plan';

const pixelsHeld = (request: CompressRequest): number => {
  const { item, plan } = request;
  // Only a JPEG can be decoded smaller than it is.
  if (item.facts.format !== 'jpeg' || plan.kind !== 'photo') {
    return pixelCount(item.facts);
  }
  const needed = likelyNeeded(request, plan.size);
  // What a crop leaves out is decoded too.
  return (pixelCount(needed) * pixelCount(item.facts)) / pixelCount(item);
};

/** As many photos at once as the device likes, within one huge picture's memory. */
export const lanesFor = (
  tasks: CompressRequest[],
  deviceLanes: number,
): number => {
  const largest = Math.max(1, ...tasks.map(pixelsHeld));
  return clamp(Math.floor(limits.hugePixels / largest), 1, deviceLanes);
};
