import { headerBlocks } from '../blocks/read';
import { isoTime, takenIn } from './dates';
import { exifTags } from './exifTags';
import { positionIn } from './position';
import { xmpText } from './xmp';

export interface Capture {
  /** False also for a file that cannot be read, so it never proves "none". */
  hadGps: boolean;
  takenAt: string | null;
}

/** What a file's Exif or XMP says of where and when it was taken. */
export const readCapture = async (bytes: Uint8Array): Promise<Capture> => {
  try {
    const blocks = headerBlocks(bytes);
    const [exif, xmp] = [await exifTags(blocks.exif), xmpText(blocks.xmp)];
    const taken = takenIn(exif, xmp);
    return {
      hadGps: positionIn(exif, xmp) !== undefined,
      takenAt: taken ? isoTime(taken) : null,
    };
  } catch {
    return { hadGps: false, takenAt: null };
  }
};
