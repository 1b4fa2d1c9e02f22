import { Paths } from 'expo-file-system';
import { diskFull, Failure, reasonOf } from '@/engine/failure';

const nearlyNothing = 1_000_000;

// iOS words its errors in the user's language, so the free space is asked too.
const meansFull = (error: unknown): boolean =>
  /ENOSPC|No space left|enough space|out of space/i.test(reasonOf(error)) ||
  Paths.availableDiskSpace < nearlyNothing;

/** Runs something that writes, and names a full disk for what it is. */
export const onDisk = async <T>(write: () => T | Promise<T>): Promise<T> => {
  try {
    return await write();
  } catch (error) {
    throw !(error instanceof Failure) && meansFull(error) ? diskFull() : error;
  }
};
