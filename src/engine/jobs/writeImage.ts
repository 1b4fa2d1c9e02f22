import { Failure } from '../failure';
import { assertNothingPrivate } from '../metadata';
import type { Files } from '../ports';

/** Writes a result, then judges what the storage really holds. */
export const writeImage = async (
  files: Files,
  path: string,
  bytes: Uint8Array,
  { privacy }: { privacy: boolean },
): Promise<void> => {
  await files.write(path, bytes);
  const stored = await files.read(path);
  if (privacy) assertNothingPrivate(stored);
  if (stored.length !== bytes.length) {
    throw new Failure('badOutput', 'The saved file came back changed.');
  }
};
