import { inspectImage } from '../inspectImage';
import { jpegProfile } from '../jpeg/inspect';
import { readJpeg } from '../jpeg/read';

export type Kept = 'profile' | 'orientation' | 'animation';

/** What a clean file still holds beside its pixels. */
export const describeKept = (bytes: Uint8Array): Kept[] => {
  const { colour, orientation, animated } = inspectImage(bytes);
  const profiled =
    colour === 'cmyk' ? jpegProfile(readJpeg(bytes)) : colour === 'profiled';
  const kept: Kept[] = [];
  if (profiled) kept.push('profile');
  if (orientation !== 1) kept.push('orientation');
  if (animated) kept.push('animation');
  return kept;
};
