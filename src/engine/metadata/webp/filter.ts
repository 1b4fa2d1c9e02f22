import { neededProfile } from '../icc/read';
import { writeProfile } from '../icc/write';
import { readWebp } from './read';
import { writeWebp } from './write';

export const filterWebp = (
  bytes: Uint8Array,
  exif: Uint8Array | null,
): Uint8Array => {
  const webp = readWebp(bytes);
  const profile = neededProfile(webp.icc, 'rgb');
  return writeWebp({
    ...webp,
    icc: profile ? writeProfile(profile) : undefined,
    exif: exif ?? undefined,
  });
};
