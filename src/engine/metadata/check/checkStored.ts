import type { PrivacyLevel } from '../../model/privacy';
import type { YieldToUi } from '../../pacer';
import { sameSize, type Size } from '../../picture';
import type { Steps } from '../steps';
import { runPaced } from '../steps';
import type { Allowed } from './allowed';
import { Cursor, demand } from './cursor';
import { checkExif, exifFound } from './exif';
import { checkJpeg } from './jpeg';
import { checkPng } from './png';
import { checkWebp } from './webp';

type Expected = Omit<Allowed, 'checkExif'> & { privacy: PrivacyLevel };

export function* checkFile(bytes: Uint8Array, expected: Expected): Steps {
  const { privacy, dpi } = expected;
  const stated: (Size | null)[] = [];
  const allowed: Allowed = {
    ...expected,
    checkExif(block) {
      if (privacy === 'off') return;
      stated.push(checkExif(block, { date: privacy === 'keepDate', dpi }));
    },
  };
  const file = new Cursor(bytes, 'bytes that it cannot read');
  let size: Size;
  if (bytes[0] === 0xff) size = yield* checkJpeg(file, allowed);
  else if (bytes[0] === 0x89) size = yield* checkPng(file, allowed);
  else size = checkWebp(file, allowed);
  demand(
    stated.every((each) => !each || sameSize(each, size)),
    exifFound,
  );
  demand(file.done, "hidden data after the picture's end");
}

/**
 * The post-save check. This folder has its own strict readers and its own list
 * of what may stay, so that a fault in the filter cannot blind it. The two
 * share only the decoders in `coding/`, which only measure.
 */
export const checkStored = (
  bytes: Uint8Array,
  { yieldToUi, ...expected }: Expected & { yieldToUi: YieldToUi },
): Promise<void> => runPaced(checkFile(bytes, expected), yieldToUi);
