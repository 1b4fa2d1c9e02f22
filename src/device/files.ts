import { FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { Files } from '@/engine/ports';
import {
  deleteIfPresent,
  existing,
  fileAt,
  folderAt,
  temporaryFolders,
  withFolderMade,
} from './cacheFolders';
import { fileWriter } from './fileWriter';
import { onDisk } from './onDisk';

export { fileAt };

export const files: Files = {
  async read(path, range) {
    const file = existing(fileAt(path));
    if (!range) return file.bytes();
    const length = Math.min(range.length, file.size - range.start);
    if (length <= 0) return new Uint8Array();
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = range.start;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  async write(path, bytes) {
    const writer = await files.openWriter(path);
    try {
      await writer.write(bytes).finally(writer.close);
    } catch (error) {
      deleteIfPresent(fileAt(path));
      throw error;
    }
  },

  openWriter: (path) => onDisk(() => fileWriter(fileAt(path))),

  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },

  move: (from, to) =>
    onDisk(async () => {
      const file = existing(fileAt(from));
      // Overwriting deletes the target first.
      if (from === to) return;
      await file.move(withFolderMade(fileAt(to)), { overwrite: true });
    }),

  async remove(path) {
    const folder = folderAt(path);
    deleteIfPresent(folder.exists ? folder : fileAt(path));
  },

  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },

  freeBytes: async () => Paths.availableDiskSpace,

  link: async (path) => ({ uri: existing(fileAt(path)).uri, release() {} }),

  async sweepTemporaries() {
    temporaryFolders().forEach(deleteIfPresent);
    await Image.clearDiskCache();
  },
};
