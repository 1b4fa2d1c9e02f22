import type { ImageFacts } from '../../picture';
import { orientSize } from '../../picture';
import { orientationIn } from '../exif/tiff';
import { neededProfile } from '../icc/read';
import type { Webp } from './read';

export const inspectWebp = (webp: Webp): ImageFacts => {
  const orientation = orientationIn(webp.exif);
  return {
    format: 'webp',
    ...orientSize(webp, orientation),
    orientation,
    // Some editors drop the header's flag, and some decoders do not need it.
    hasAlpha:
      webp.hasAlpha || webp.bitmaps.some(({ codesAlpha }) => codesAlpha),
    animated: webp.playback !== undefined,
    lossless: webp.bitmaps.every(({ coded }) => coded.type === 'VP8L'),
    colour: neededProfile(webp.icc, 'rgb') ? 'profiled' : 'srgb',
  };
};
