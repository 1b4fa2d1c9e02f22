import { createCipheriv } from 'node:crypto';
import { packZip } from '@/engine/zip';
import { diskFiles } from '../../support/diskFiles';

const noise = (length, seed = 0) =>
  createCipheriv(
    'aes-128-ctr',
    Buffer.alloc(16, seed),
    Buffer.alloc(16),
  ).update(Buffer.alloc(length));

/** Stores a file for each name, ready to be packed into out/all.zip. */
export const prepare = async (names, sizes = []) => {
  const files = diskFiles();
  const entries = names.map((name, index) => ({
    name,
    path: `in/${index}`,
    content: noise(sizes[index] ?? 100 + index, index),
  }));
  for (const { path, content } of entries) await files.write(path, content);
  const pack = (options = {}, storage = {}) =>
    packZip({ ...files, ...storage }, entries, 'out/all.zip', {
      privacy: 'full',
      signal: new AbortController().signal,
      onProgress() {},
      ...options,
    });
  return { files, entries, pack, zip: files.at('out/all.zip') };
};

/** A storage that changes what was written once the file is closed. */
export const spoiling = (files, spoil) => ({
  async openWriter(path) {
    const writer = await files.openWriter(path);
    const close = async () => {
      await writer.close();
      await files.write(path, spoil(await files.read(path)));
    };
    return { ...writer, close };
  },
});
