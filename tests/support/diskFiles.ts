import { mkdtempSync, rmSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { missingFile } from '@/engine/failure';
import type { Files } from '@/engine/ports';

const runFolder = mkdtempSync(path.join(tmpdir(), 'compressor-'));
process.on('exit', () => rmSync(runFolder, { recursive: true, force: true }));

export const scratchFolder = () => mkdtempSync(path.join(runFolder, 'case-'));

const asMissing = (error) => {
  throw error.code === 'ENOENT' ? missingFile() : error;
};

/** The Files port over a real folder; `at` gives a file's place on disk. */
export const diskFiles = (root = scratchFolder()) => {
  const at = (name: string) => path.join(root, name);
  const prepared = async (name: string) => {
    await fs.mkdir(path.dirname(at(name)), { recursive: true });
    return at(name);
  };
  const files: Files = {
    async read(name, range) {
      const handle = await fs.open(at(name)).catch(asMissing);
      try {
        const length = range?.length ?? (await handle.stat()).size;
        const bytes = new Uint8Array(length);
        const read = await handle.read(bytes, 0, length, range?.start ?? 0);
        return bytes.subarray(0, read.bytesRead);
      } finally {
        await handle.close();
      }
    },
    write: async (name, bytes) => fs.writeFile(await prepared(name), bytes),
    async openWriter(name) {
      const handle = await fs.open(await prepared(name), 'w');
      return {
        write: (chunk) => handle.appendFile(chunk),
        close: () => handle.close(),
      };
    },
    size: (name) =>
      fs.stat(at(name)).then(
        ({ size }) => size,
        () => null,
      ),
    move: async (from, to) =>
      fs.rename(at(from), await prepared(to)).catch(asMissing),
    remove: (name) => fs.rm(at(name), { recursive: true, force: true }),
    list: (folder) => fs.readdir(at(folder)).catch(() => []),
    freeBytes: async () => 10_000_000_000,
    link: async (name) => ({ uri: pathToFileURL(at(name)).href, release() {} }),
    async sweepTemporaries() {},
  };
  return { ...files, at };
};
