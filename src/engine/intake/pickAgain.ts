import type { SourceImage } from '../model/sourceItem';
import type { Files } from '../ports';
import type { Incoming } from './importPhoto';

/** A job's source as a new pick. The job keeps its own copy. */
export const pickAgain = (
  files: Files,
  { name, bytes, uri, kind, edit }: SourceImage,
): Incoming => ({
  name,
  bytes,
  kind,
  edit,
  keepAt: async (path) => files.write(path, await files.read(uri)),
  discard: () => Promise.resolve(),
});
