import { Directory, type File } from 'expo-file-system';
import { isFailure } from '@/engine/failure';
import type { Folder } from '@/engine/ports';
import { hasCode } from './hasCode';
import { withStagedCopy } from './stagedCopy';

const addressedByName =
  /^(file:|content:\/\/com\.android\.externalstorage\.documents\/)/;

interface Listing {
  entries: (File | Directory)[];
  names: string[];
}

/**
 * Other Android providers address files by number. Only `info` knows their
 * names, but it also measures every file below, on the thread that draws.
 */
const listingOf = (directory: Directory): Listing => {
  const entries = directory.list();
  const names = addressedByName.test(directory.uri)
    ? entries.map(({ name }) => name.replace(/^[\w-]+:/, ''))
    : (directory.info().files ?? []);
  return { entries, names };
};

const folderOf = (directory: Directory): Folder => {
  let listed: Listing | undefined;
  const savedSizes = new Set<number | null>();

  // A failed copy does not give its address, so any doubt leaves the file there.
  const removePartial = (name: string, before: Listing): void => {
    const now = listingOf(directory);
    if (before.names.includes(name) || !now.names.includes(name)) return;
    const old = new Set(before.entries.map(({ uri }) => uri));
    const strays = now.entries.filter(
      (entry) => !old.has(entry.uri) && !savedSizes.has(entry.size),
    );
    if (strays.length === 1) strays[0]?.delete();
  };

  return {
    takenNames: async () => (listed = listingOf(directory)).names,
    add: (file) =>
      withStagedCopy(file, async (copy) => {
        await copy.copy(directory);
        savedSizes.add(copy.size);
      }).catch((error: unknown) => {
        if (listed && isFailure(error, 'diskFull')) {
          removePartial(file.name, listed);
        }
        throw error;
      }),
  };
};

export const chooseFolder = async (): Promise<Folder | null> => {
  try {
    return folderOf(await Directory.pickDirectoryAsync());
  } catch (error) {
    if (hasCode(error, 'ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED')) {
      return null;
    }
    throw error;
  }
};
