import { headerBlocks } from '../blocks/read';
import { inspectImage } from '../inspectImage';
import { jpegProfile } from '../jpeg/inspect';
import { readJpeg } from '../jpeg/read';
import type { Finding } from './describeMetadata';
import { findingsIn } from './describeMetadata';

export type KeptPart =
  'profile' | 'orientation' | 'animation' | 'density' | 'padding';

export interface Kept {
  parts: KeptPart[];
  /** What its Exif tells. */
  carried: Finding[];
}

/** What a saved file holds beside its pixels. */
export const describeKept = async (bytes: Uint8Array): Promise<Kept> => {
  const { colour, orientation, animated } = inspectImage(bytes);
  const blocks = headerBlocks(bytes);
  const holds: Record<KeptPart, unknown> = {
    profile:
      colour === 'cmyk' ? jpegProfile(readJpeg(bytes)) : colour === 'profiled',
    orientation: orientation !== 1,
    animation: animated,
    density: blocks.extras.includes('density'),
    padding: blocks.extras.includes('padding'),
  };
  return {
    parts: (Object.keys(holds) as KeptPart[]).filter((part) => holds[part]),
    carried: await findingsIn(blocks),
  };
};
