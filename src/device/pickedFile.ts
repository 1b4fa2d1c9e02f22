import { File } from 'expo-file-system';
import type { PickedFile } from '@/engine/ports';
import {
  deleteIfPresent,
  existing,
  fileAt,
  withFolderMade,
} from './cacheFolders';
import { onDisk } from './onDisk';

/** A file that the picker, the camera or a share left in the cache. */
export const pickedFile = (
  uri: string,
  name: string | null,
  keptBy: 'move' | 'copy' = 'move',
): PickedFile => {
  // For a type that it cannot tell, Android's picker gives the original itself.
  const isOurCopy = uri.startsWith('file:');
  // Moving changes a File's address, so each use makes its own.
  const source = (): File => new File(uri);

  return {
    name,
    bytes: source().exists ? source().size : 0,
    read: async () => existing(source()).bytes(),
    keepAt: (path) =>
      onDisk(() => {
        const file = existing(source());
        const target = withFolderMade(fileAt(path));
        return file[isOurCopy ? keptBy : 'copy'](target, { overwrite: true });
      }),
    async discard() {
      if (isOurCopy) deleteIfPresent(source());
    },
  };
};
