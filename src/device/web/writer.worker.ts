import { expose } from 'comlink';
import { diskFull } from '@/engine/failure';
import './failureTransfer';
import { handleAt, rethrowAsFailure } from './opfs';

// Only a worker may write straight to a file. A page's stream goes through the
// browser's own process and a second copy, and Safari before 26 has none.
interface DirectAccess {
  write(bytes: Uint8Array): number;
  truncate(size: number): void;
  close(): void;
}

declare global {
  interface FileSystemFileHandle {
    createSyncAccessHandle(): Promise<DirectAccess>;
  }
}

const opened = new Map<string, DirectAccess>();

// Chromium never answers if the handle is garbage-collected while it opens.
const opening = new Set<FileSystemFileHandle>();

const openDirectly = (handle: FileSystemFileHandle): Promise<DirectAccess> => {
  opening.add(handle);
  return handle.createSyncAccessHandle().finally(() => opening.delete(handle));
};

const api = {
  async open(path: string): Promise<void> {
    const file = await handleAt(path, true)
      .then(openDirectly)
      .catch(rethrowAsFailure);
    opened.set(path, file);
    file.truncate(0);
  },

  append(path: string, bytes: Uint8Array): void {
    try {
      if (opened.get(path)?.write(bytes) !== bytes.length) throw diskFull();
    } catch (error) {
      rethrowAsFailure(error);
    }
  },

  close(path: string): void {
    opened.get(path)?.close();
    opened.delete(path);
  },

  async write(path: string, bytes: Uint8Array): Promise<void> {
    try {
      await api.open(path);
      api.append(path, bytes);
    } finally {
      api.close(path);
    }
  },
};

export type WriterWorker = typeof api;

expose(api);
