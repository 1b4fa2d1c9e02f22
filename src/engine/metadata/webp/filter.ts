import { neededProfile } from '../icc/read';
import { writeProfile } from '../icc/write';
import type { Webp } from './read';
import { writeWebp } from './write';

export const filterWebp = (webp: Webp, exif: Uint8Array | null): Uint8Array => {
  const profile = neededProfile(webp.icc, 'rgb');
  return writeWebp({
    ...webp,
    icc: profile ? writeProfile(profile) : undefined,
    exif: exif ?? undefined,
  });
};
