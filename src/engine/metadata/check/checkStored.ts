import type { PrivacyLevel } from '../../model/privacy';
import type { YieldToUi } from '../../pacer';
import type { Steps } from '../steps';
import { runPaced } from '../steps';
import type { Allowed } from './allowed';
import { Cursor, demand } from './cursor';
import { checkExif } from './exif';
import { checkJpeg } from './jpeg';
import { checkPng } from './png';
import { checkWebp } from './webp';

type Expected = Omit<Allowed, 'checkExif'> & { privacy: PrivacyLevel };

export function* checkFile(bytes: Uint8Array, expected: Expected): Steps {
  const { privacy } = expected;
  const allowed: Allowed = {
    ...expected,
    checkExif(block) {
      if (privacy !== 'off') checkExif(block, { date: privacy === 'keepDate' });
    },
  };
  const file = new Cursor(bytes, 'bytes that it cannot read');
  if (bytes[0] === 0xff) yield* checkJpeg(file, allowed);
  else if (bytes[0] === 0x89) yield* checkPng(file, allowed);
  else checkWebp(file, allowed);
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
