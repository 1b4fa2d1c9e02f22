import { isFailure } from '@/engine/failure';
import type { Files } from '@/engine/ports';
import {
  besideEntry,
  fileAt,
  handleAt,
  inFolder,
  isNotFound,
  rethrowAsFailure,
} from './web/opfs';
import { copyToSend, writer } from './web/writer';

declare global {
  interface FileSystemFileHandle {
    move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
  interface FileSystemDirectoryHandle {
    keys(): AsyncIterable<string>;
  }
}

const whenMissing =
  <T>(value: T) =>
  (error: unknown): T => {
    if (isNotFound(error) || isFailure(error, 'missing')) return value;
    throw error;
  };

const namesIn = async (
  folder: FileSystemDirectoryHandle,
): Promise<string[]> => {
  const names = [];
  for await (const name of folder.keys()) names.push(name);
  return names;
};

let persisting: Promise<boolean> | undefined;

export const files: Files = {
  async read(path, range) {
    const file = await fileAt(path);
    const part = range
      ? file.slice(range.start, range.start + range.length)
      : file;
    return new Uint8Array(await part.arrayBuffer());
  },

  write(path, bytes) {
    // Asked once there is something to lose, as Firefox puts it to the user.
    persisting ??= navigator.storage.persist().catch(() => false);
    return writer.write(path, copyToSend(bytes));
  },

  async openWriter(path) {
    await writer.open(path);
    return {
      write: (chunk) => writer.append(path, copyToSend(chunk)),
      close: () => writer.close(path),
    };
  },

  size: (path) => fileAt(path).then(({ size }) => size, whenMissing(null)),

  async move(from, to) {
    const handle = await handleAt(from).catch(rethrowAsFailure);
    await besideEntry(to, true, (folder, name) =>
      handle.move(folder, name),
    ).catch(rethrowAsFailure);
  },

  remove: (path) =>
    besideEntry(path, false, (folder, name) =>
      folder.removeEntry(name, { recursive: true }),
    ).catch(whenMissing(undefined)),

  list: (path) => inFolder(path, false, namesIn).catch(whenMissing([])),

  async freeBytes() {
    // iOS 16 gives no estimate. A write that does not fit still fails as it should.
    const storage: Partial<StorageManager> = navigator.storage;
    const { quota = Infinity, usage = 0 } = (await storage.estimate?.()) ?? {};
    return quota - usage;
  },

  async link(path) {
    const uri = URL.createObjectURL(await fileAt(path));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },

  // The browser adapters keep their temporaries in memory.
  sweepTemporaries: () => Promise.resolve(),
};
