import type { Remedy } from '@/engine/jobs/remedies';
import { longestSide, sameSize } from '@/engine/picture';
import type { Size } from '@/engine/picture';

/**
 * A remedy's button, which names what it gives up. `sizes` are those of the results
 * that it would replace; before Process there is nothing to retry.
 */
export const remedyWords = (
  kind: Remedy['kind'],
  sizes: Size[],
  isRetry = false,
): string => {
  const [first] = sizes;
  const size = first && sizes.every((one) => sameSize(one, first)) && first;
  const labels = {
    jpeg: isRetry ? 'Retry as JPEG' : 'Use JPEG',
    bw: isRetry ? 'Retry in black and white' : 'Use black and white',
    shrink: size
      ? `Shrink below ${size.width}×${size.height}`
      : 'Shrink them further',
    enlarge: `Allow more than ${Math.min(...sizes.map(longestSide))} px`,
    png: 'Allow PNG',
    transparent: 'Keep the transparency',
  };
  return labels[kind];
};
