import type { Readable } from '../jobs/record';
import type { Files } from '../ports';
import type { Incoming } from './importPhoto';

/** A job's source as a new pick. The job keeps its own copy. */
export const pickAgain = (
  files: Files,
  { name, bytes, uri, corners, rotation }: Readable,
): Incoming => ({
  name,
  bytes,
  crop: { corners, rotation },
  keepAt: async (path) => files.write(path, await files.read(uri)),
  discard: () => Promise.resolve(),
});
