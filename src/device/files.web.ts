import { isFailure } from '@/engine/failure';
import type { Files } from '@/engine/ports';
import {
  fileAt,
  folderAt,
  handleAt,
  isNotFound,
  locate,
  openStream,
  rethrowAsFailure,
  writeFile,
} from './web/opfs';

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

const namesIn = async (path: string): Promise<string[]> => {
  const names = [];
  for await (const name of (await folderAt(path)).keys()) names.push(name);
  return names;
};

export const files: Files = {
  async read(path, range) {
    const file = await fileAt(path);
    const part = range
      ? file.slice(range.start, range.start + range.length)
      : file;
    return new Uint8Array(await part.arrayBuffer());
  },

  write: (path, bytes) => writeFile(path, new Blob([bytes as BlobPart])),

  async openWriter(path) {
    const stream = await openStream(path).catch(rethrowAsFailure);
    let broken = false;
    return {
      write: (chunk) =>
        stream.write(chunk as BufferSource).catch((error: unknown) => {
          broken = true;
          rethrowAsFailure(error);
        }),
      async close() {
        if (!broken) await stream.close().catch(rethrowAsFailure);
      },
    };
  },

  size: (path) => fileAt(path).then(({ size }) => size, whenMissing(null)),

  async move(from, to) {
    const handle = await handleAt(from).catch(rethrowAsFailure);
    const { folder, name } = await locate(to, true);
    await handle.move(folder, name).catch(rethrowAsFailure);
  },

  remove: (path) =>
    locate(path)
      .then(({ folder, name }) => folder.removeEntry(name, { recursive: true }))
      .catch(whenMissing(undefined)),

  list: (path) => namesIn(path).catch(whenMissing([])),

  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  async link(path) {
    const uri = URL.createObjectURL(await fileAt(path));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },

  // The browser adapters keep their temporaries in memory.
  sweepTemporaries: () => Promise.resolve(),
};
