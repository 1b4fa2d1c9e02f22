import type { ImageFacts } from '../../picture';
import { orientSize } from '../../picture';
import { join, u8 } from '../bytes';
import { orientationIn } from '../exif/tiff';
import type { Profile } from '../icc/read';
import { neededProfile } from '../icc/read';
import type { Jpeg } from './read';
import { leadingSegments } from './read';
import { exifBlocks, markers, payloads, profilePrefix } from './segments';

export const jpegProfile = (jpeg: Jpeg): Profile | null => {
  const parts = payloads(leadingSegments(jpeg), markers.profile, profilePrefix);
  parts.sort((a, b) => u8(a, 0) - u8(b, 0));
  const whole = parts.every(
    (part, index) => part[0] === index + 1 && part[1] === parts.length,
  );
  if (!whole) return null;
  const count = jpeg.frame.components.length;
  return neededProfile(
    join(parts.map((part) => part.subarray(2))),
    count === 1 ? 'grey' : count === 3 ? 'rgb' : 'cmyk',
  );
};

export const inspectJpeg = (jpeg: Jpeg): ImageFacts => {
  const orientation = orientationIn(exifBlocks(leadingSegments(jpeg))[0]);
  const cmyk = jpeg.frame.components.length === 4;
  return {
    format: 'jpeg',
    ...orientSize(jpeg.frame, orientation),
    orientation,
    hasAlpha: false,
    animated: false,
    lossless: false,
    colour: cmyk ? 'cmyk' : jpegProfile(jpeg) ? 'profiled' : 'srgb',
  };
};
