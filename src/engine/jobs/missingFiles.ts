import { filesOf, isReadable } from '../model/lookups';
import type { StoredJob } from '../model/storedJob';
import type { Files } from '../ports';

export const findMissing = async (
  files: Files,
  paths: string[],
): Promise<string[]> => {
  const sizes = await Promise.all(paths.map((path) => files.size(path)));
  return paths.filter((_, index) => sizes[index] === null);
};

/** Records which of a job's files the system has removed from the cache. */
export const noteMissingFiles = async (
  files: Files,
  storedJob: StoredJob,
): Promise<void> => {
  const paths = filesOf(storedJob.record);
  const thumbnails = storedJob.record.items
    .filter(isReadable)
    .map(({ thumbnail }) => thumbnail);
  const missing = await findMissing(
    files,
    paths.filter((path) => !thumbnails.includes(path)),
  );
  if (missing.length === 0) return;
  const marked = <File extends { uri: string }>(file: File): File =>
    missing.includes(file.uri) ? { ...file, gone: true } : file;
  await storedJob.update(({ items, images, bundle, texts }) => ({
    items: items.map((item) => (isReadable(item) ? marked(item) : item)),
    images: images.map(marked),
    bundle: bundle && marked(bundle),
    texts: texts.filter(({ uri }) => !missing.includes(uri)),
  }));
};
