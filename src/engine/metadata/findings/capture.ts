import { headerBlocks } from '../blocks/read';
import { isoTime, takenIn } from './dates';
import { evidenceIn } from './evidence';
import { positionIn } from './position';

export interface Capture {
  /** False also for a file that cannot be read, so it never proves "none". */
  hadGps: boolean;
  takenAt: string | null;
}

/** What a file says of where and when it was taken. */
export const readCapture = async (bytes: Uint8Array): Promise<Capture> => {
  try {
    const found = await evidenceIn(headerBlocks(bytes));
    const taken = takenIn(found);
    return {
      hadGps: positionIn(found.exif, found.xmp) !== undefined,
      takenAt: taken ? isoTime(taken) : null,
    };
  } catch {
    return { hadGps: false, takenAt: null };
  }
};
