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

export const folderAt = async (
  path: string,
  create = false,
): Promise<FileSystemDirectoryHandle> => {
  let folder = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    folder = await folder.getDirectoryHandle(name, { create });
  }
  return folder;
};

export const locate = async (
  path: string,
  create = false,
): Promise<{ folder: FileSystemDirectoryHandle; name: string }> => {
  const cut = path.lastIndexOf('/') + 1;
  return {
    folder: await folderAt(path.slice(0, cut), create),
    name: path.slice(cut),
  };
};

export const handleAt = async (
  path: string,
  create = false,
): Promise<FileSystemFileHandle> => {
  const { folder, name } = await locate(path, create);
  return folder.getFileHandle(name, { create });
};

export const fileAt = (path: string): Promise<File> =>
  handleAt(path)
    .then((handle) => handle.getFile())
    .catch(rethrowAsFailure);

export const openStream = async (
  path: string,
): Promise<FileSystemWritableFileStream> =>
  (await handleAt(path, true)).createWritable();

export const writeFile = async (path: string, data: Blob): Promise<void> => {
  try {
    const stream = await openStream(path);
    await stream.write(data);
    await stream.close();
  } catch (error) {
    rethrowAsFailure(error);
  }
};
