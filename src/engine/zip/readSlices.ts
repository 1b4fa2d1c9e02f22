import { Failure } from '../failure';
import type { Files } from '../ports';
import type { YieldToUi } from '../pacer';
import type { EntryDates } from './entryDates';

// Most photos in one call, since each call to a browser's storage is slow.
export const blockBytes = 1 << 22;
// A few milliseconds of checksum on an engine without a JIT.
const sliceBytes = 1 << 16;

/** What packing and checking both work with. */
export interface ZipWork {
  files: Files;
  yieldToUi: YieldToUi;
  dateOf: EntryDates;
  /** Told of each block that has been handled. */
  advance(bytes: number): void;
}

/** Hands over a range of a file in slices small enough to keep the app alive. */
export const readSlices = async (
  work: ZipWork,
  { path, start, bytes }: { path: string; start: number; bytes: number },
  take: (slice: Uint8Array) => void,
): Promise<void> => {
  for (let done = 0; done < bytes; done += blockBytes) {
    const length = Math.min(blockBytes, bytes - done);
    const block = await work.files.read(path, { start: start + done, length });
    if (block.length !== length)
      throw new Failure(
        'badOutput',
        'A file changed while the ZIP was being packed.',
      );
    for (let at = 0; at < length; at += sliceBytes) {
      await work.yieldToUi();
      take(block.subarray(at, at + sliceBytes));
    }
    work.advance(length);
  }
};
