import { totalBytes } from '../model/lookups';
import { jobFolder, jobsFolder } from '../model/paths';
import type { JobRecord } from '../model/record';
import { nextTurn } from '../nextTurn';
import type { Files } from '../ports';
import { sum } from '../units';
import { copiesToFree } from './retention';

const bytesIn = async (files: Files, folder: string): Promise<number> => {
  const names = await files.list(folder);
  const sizes = names.map((name) => files.size(`${folder}/${name}`));
  return sum((await Promise.all(sizes)).map((size) => size ?? 0));
};

/** Read from the storage, so that files which no record names count too. */
export const bytesInUse = async (files: Files): Promise<number> => {
  let bytes = 0;
  for (const id of await files.list(jobsFolder)) {
    bytes += await bytesIn(files, jobFolder(id));
    await nextTurn();
  }
  return bytes;
};

export const freeableBytes = (newestFirst: JobRecord[]): number =>
  totalBytes(copiesToFree(newestFirst, () => false, 0));
