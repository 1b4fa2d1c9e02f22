import { diskFull, Failure, missingFile } from '../failure';
import { limits } from '../limits';
import { safeText } from '../names/safeText';
import { diskKey } from '../names/uniqueNames';
import type { Files } from '../ports';
import {
  layOutZip,
  type SizedEntry,
  type ZipEntry,
  type ZipLayout,
} from './layout';

// The format counts entries in 16 bits, and keeps the highest value for ZIP64.
const maxEntries = 65_534;

/** Refuses an archive that cannot be made, before a byte is read or written. */
export const planZip = async (
  files: Files,
  entries: ZipEntry[],
): Promise<ZipLayout> => {
  if (entries.length === 0)
    throw new Failure('empty', 'There are no files to pack.');
  if (entries.length > maxEntries)
    throw new Failure('overLimit', `A ZIP holds at most ${maxEntries} files.`);
  if (new Set(entries.map(({ name }) => diskKey(name))).size < entries.length)
    throw new Failure('badOutput', 'Two files in the ZIP have the same name.');

  const sized: SizedEntry[] = [];
  for (const { path, name, takenAt } of entries) {
    if (safeText(name) !== name)
      throw new Failure('badOutput', `“${name}” is not a safe file name.`);
    const bytes = await files.size(path);
    if (bytes === null) throw missingFile();
    sized.push({ path, name, takenAt, bytes });
  }

  const layout = layOutZip(sized);
  if (layout.bytes >= limits.zipBytes)
    throw new Failure(
      'overLimit',
      `A ZIP must be under ${limits.zipBytes / 1e9} GB. Pack fewer photos at a time.`,
    );
  if (layout.bytes > (await files.freeBytes())) throw diskFull();
  return layout;
};
