export interface FileWriter {
  write(chunk: Uint8Array): Promise<void>;
  /** Call it after a failed write too. */
  close(): Promise<void>;
}

/**
 * The app's own corner of the cache. Paths are relative, use `/`, and hold
 * only names that the engine made. Writing makes folders and replaces files.
 * Rejects with the failures `missing` and `diskFull`.
 */
export interface Files {
  /** A range that runs past the end gives what is there. */
  read(
    path: string,
    range?: { start: number; length: number },
  ): Promise<Uint8Array>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  openWriter(path: string): Promise<FileWriter>;
  /** Null where there is no such file. */
  size(path: string): Promise<number | null>;
  move(from: string, to: string): Promise<void>;
  /** A file or a whole folder; a missing one is no error. */
  remove(path: string): Promise<void>;
  /** The names in a folder; none for a missing one. */
  list(folder: string): Promise<string[]>;
  /** Infinity where the device does not say. */
  freeBytes(): Promise<number>;
  /** An address that an image view can show until it is released. */
  link(path: string): Promise<{ uri: string; release(): void }>;
  /** Deletes what the device's libraries left behind. Call it only with no work in hand. */
  sweepTemporaries(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}
