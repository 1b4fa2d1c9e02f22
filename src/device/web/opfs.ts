import { diskFull, missingFile } from '@/engine/failure';

export const isNotFound = (error: unknown): boolean =>
  error instanceof DOMException && error.name === 'NotFoundError';

export const rethrowAsFailure = (error: unknown): never => {
  if (isNotFound(error)) throw missingFile();
  if (error instanceof DOMException && error.name === 'QuotaExceededError') {
    throw diskFull();
  }
  throw error;
};

// Each step down a path is a call to the browser's own process.
const folders = new Map<string, FileSystemDirectoryHandle>();

const walkTo = async (
  path: string,
  create: boolean,
): Promise<FileSystemDirectoryHandle> => {
  let folder = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    folder = await folder.getDirectoryHandle(name, { create });
  }
  folders.set(path, folder);
  return folder;
};

export const inFolder = async <Result>(
  path: string,
  create: boolean,
  work: (folder: FileSystemDirectoryHandle) => Promise<Result>,
): Promise<Result> => {
  const known = folders.get(path);
  try {
    if (known) return await work(known);
  } catch (error) {
    // The folder may have been removed since.
    if (!isNotFound(error)) throw error;
  }
  return work(await walkTo(path, create));
};

/** Lends the folder that holds this path, and the last name in it. */
export const besideEntry = <Result>(
  path: string,
  create: boolean,
  work: (folder: FileSystemDirectoryHandle, name: string) => Promise<Result>,
): Promise<Result> => {
  const cut = path.lastIndexOf('/') + 1;
  return inFolder(path.slice(0, cut), create, (folder) =>
    work(folder, path.slice(cut)),
  );
};

export const handleAt = (
  path: string,
  create = false,
): Promise<FileSystemFileHandle> =>
  besideEntry(path, create, (folder, name) =>
    folder.getFileHandle(name, { create }),
  );

export const fileAt = (path: string): Promise<File> =>
  handleAt(path)
    .then((handle) => handle.getFile())
    .catch(rethrowAsFailure);
