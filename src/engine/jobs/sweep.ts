import { filesOf, filesOfItem } from '../model/lookups';
import { jobFolder, jobsFolder, previewsFolder } from '../model/paths';
import type { Files } from '../ports';
import type { StoredRecords } from './loadRecords';

const sweepFolder = async (
  files: Files,
  folder: string,
  needed: string[],
): Promise<void> => {
  for (const name of await files.list(folder)) {
    const path = `${folder}/${name}`;
    if (!needed.includes(path)) await files.remove(path);
  }
};

/** Deletes what an interruption left behind. What resists waits for the next launch. */
export const sweepStorage = async (
  files: Files,
  { jobs, drafts, unreadIds }: StoredRecords,
): Promise<void> => {
  const needed = new Map([
    ...jobs.map((record) => [record.job.id, filesOf(record)] as const),
    ...drafts.map(({ id, items }) => [id, items.flatMap(filesOfItem)] as const),
  ]);
  const sweepJob = async (id: string): Promise<void> => {
    const paths = needed.get(id);
    if (paths) await sweepFolder(files, jobFolder(id), paths);
    else if (!unreadIds.includes(id)) await files.remove(jobFolder(id));
  };
  const ids = await files.list(jobsFolder).catch(() => []);
  await Promise.allSettled([
    ...ids.map(sweepJob),
    files.remove(previewsFolder),
  ]);
};
