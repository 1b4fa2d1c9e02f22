import { z } from 'zod';
import { migrateRecord } from '../model/migrate';
import type { Device } from '../ports';
import { keyPrefix } from '../model/storedJob';
import { filesOfItem } from '../model/lookups';
import { jobFolder, jobsFolder } from '../model/paths';
import { recordSchema } from '../model/record';
import type { JobRecord } from '../model/record';
import { parseStored } from '../model/stored';

type Storage = Pick<Device, 'files' | 'store'>;

export const newestFirst = (records: JobRecord[]): JobRecord[] =>
  [...records].sort((a, b) => b.job.createdAt.localeCompare(a.job.createdAt));

/** The record goes first: files without one are swept at the next launch. */
export const deleteJob = async (
  { files, store }: Storage,
  id: string,
): Promise<void> => {
  await store.removeItem(keyPrefix + id);
  await files.remove(jobFolder(id));
};

export const storedJobIds = async ({ store }: Storage): Promise<string[]> =>
  (await store.getAllKeys())
    .filter((key) => key.startsWith(keyPrefix))
    .map((key) => key.slice(keyPrefix.length));

const asLeft = (record: JobRecord): JobRecord =>
  record.job.status === 'running'
    ? {
        ...record,
        job: {
          ...record.job,
          status: 'failed',
          error: 'The app was closed before this job finished.',
        },
      }
    : record;

/** Every job that can be read; one that was running has failed. */
export const loadHistory = async (device: Storage): Promise<JobRecord[]> => {
  const read = async (id: string): Promise<JobRecord[]> => {
    const text = await device.store.getItem(keyPrefix + id).catch(() => null);
    const record = parseStored(z.preprocess(migrateRecord, recordSchema), text);
    return record?.job.id === id ? [asLeft(record)] : [];
  };
  const ids = await storedJobIds(device);
  return newestFirst((await Promise.all(ids.map(read))).flat());
};

const pathsOf = ({ items, images, bundle, texts }: JobRecord): string[] => [
  ...items.flatMap(filesOfItem),
  ...[...images, ...texts, ...(bundle ? [bundle] : [])].map(({ uri }) => uri),
];

/** Deletes the files in a job's folder that its record does not name. */
const sweepJob = async (
  { files }: Storage,
  record: JobRecord,
): Promise<void> => {
  const folder = jobFolder(record.job.id);
  const needed = new Set(pathsOf(record));
  for (const name of await files.list(folder)) {
    const path = `${folder}/${name}`;
    if (!needed.has(path)) await files.remove(path);
  }
};

/** Deletes abandoned selections, and whatever an interruption left behind. */
export const sweepStorage = async (
  device: Storage,
  records: JobRecord[],
): Promise<void> => {
  for (const id of await device.files.list(jobsFolder)) {
    const record = records.find(({ job }) => job.id === id);
    await (record
      ? sweepJob(device, record)
      : device.files.remove(jobFolder(id)));
  }
};
