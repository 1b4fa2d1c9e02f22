import { ownSettingsAsFields } from '../model/ownFields';
import type { SourceImage } from '../model/sourceItem';
import type { Files } from '../ports';
import type { Incoming } from './importPhoto';

/** A job's source as a new pick, without what a retry changed. The job keeps its own copy. */
export const pickAgain = (
  files: Files,
  { name, bytes, uri, kind, edit, asKept, own }: SourceImage,
): Incoming => ({
  name,
  bytes,
  kind,
  edit,
  asKept,
  ownFields: ownSettingsAsFields(own),
  read: () => files.read(uri),
  discard: () => Promise.resolve(),
});
