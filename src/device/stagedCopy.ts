import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import type { NamedFile } from '@/engine/ports';
import {
  deleteIfPresent,
  existing,
  fileAt,
  outboxFolder,
  withFolderMade,
} from './cacheFolders';
import { onDisk } from './onDisk';

/**
 * File's own escaping leaves `[`, `]` and `|`, which Android cannot parse, and
 * Android finds no media type in an address that holds `!`, `'`, `*` or `~`.
 */
const escaped = (name: string): string =>
  encodeURIComponent(name).replace(
    /[!'*~]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
  );

/** The system names what leaves the app after the file that it is handed. */
export const stagedCopy = ({ path, name }: NamedFile): Promise<File> =>
  onDisk(async () => {
    const source = existing(fileAt(path));
    const folder = outboxFolder(randomUUID());
    const copy = withFolderMade(new File(folder.uri + escaped(name)));
    try {
      await source.copy(copy);
      return copy;
    } catch (error) {
      deleteIfPresent(folder);
      throw error;
    }
  });

export const withStagedCopy = async (
  file: NamedFile,
  send: (copy: File) => Promise<unknown>,
): Promise<void> => {
  const copy = await stagedCopy(file);
  await onDisk(() => send(copy)).finally(() =>
    deleteIfPresent(copy.parentDirectory),
  );
};
