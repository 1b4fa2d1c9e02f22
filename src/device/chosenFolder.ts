import { Directory } from 'expo-file-system';
import type { Folder } from '@/engine/ports';
import { hasCode } from './hasCode';
import { withStagedCopy } from './stagedCopy';

const addressedByName =
  /^(file:|content:\/\/com\.android\.externalstorage\.documents\/)/;

/**
 * Other Android providers address files by number. Only `info` knows their
 * names, but it also measures every file below, on the thread that draws.
 */
const namesIn = (directory: Directory): string[] =>
  addressedByName.test(directory.uri)
    ? directory.list().map(({ name }) => name.replace(/^[\w-]+:/, ''))
    : (directory.info().files ?? []);

export const chooseFolder = async (): Promise<Folder | null> => {
  try {
    const directory = await Directory.pickDirectoryAsync();
    return {
      takenNames: async () => namesIn(directory),
      add: (file) => withStagedCopy(file, (copy) => copy.copy(directory)),
    };
  } catch (error) {
    if (hasCode(error, 'ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED')) {
      return null;
    }
    throw error;
  }
};
