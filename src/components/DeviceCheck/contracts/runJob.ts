import pLimit from 'p-limit';
import { importPhoto, type Incoming } from '@/engine/intake/importPhoto';
import { JobManager } from '@/engine/jobs/jobManager';
import { newRecord } from '@/engine/jobs/newRecord';
import type { Draft } from '@/engine/model/draft';
import { jobFolder } from '@/engine/model/paths';
import { defaultPrefs } from '@/engine/model/prefs';
import type { JobRecord } from '@/engine/model/record';
import type { ChosenSettings } from '@/engine/model/settings';
import { defaultFields, settingsFormSchema } from '@/engine/model/settingsForm';
import type { KeyValueStore } from '@/engine/ports';
import type { Workbench } from './contract';
import { ensure } from './ensure';

type Selection = Pick<Draft, 'id' | 'items'>;

// A check's job stays out of the user's history.
const noHistory: KeyValueStore = {
  getItem: () => Promise.resolve(null),
  setItem: () => Promise.resolve(),
  removeItem: () => Promise.resolve(),
  getAllKeys: () => Promise.resolve([]),
};

/** Stores a picture, and gives it as the picker would. */
export const asPicked = async (
  { files, at, newId }: Workbench,
  bytes: Uint8Array,
): Promise<Incoming> => {
  const picked = at(newId());
  await files.write(picked, bytes);
  return {
    name: null,
    bytes: bytes.length,
    keepAt: (path) => files.move(picked, path),
    discard: () => files.remove(picked),
  };
};

export const importAll = async (
  bench: Workbench,
  picked: Incoming[],
): Promise<Selection> => {
  const id = bench.newId();
  bench.removeAfterwards(jobFolder(id));
  const inLane = pLimit(bench.codec.lanes);
  const imported = await Promise.all(
    picked.map((file) => inLane(() => importPhoto(bench, id, file))),
  );
  const items = imported.map((item) => {
    ensure(item?.facts, item?.error ?? 'A file is of an unknown type.');
    return item;
  });
  return { id, items };
};

/** Runs a real job, with these changes to a new user's settings. */
export const runJob = async (
  bench: Workbench,
  selection: Selection,
  changes: Partial<ChosenSettings>,
): Promise<JobRecord> => {
  const action = changes.output === 'pdf' ? 'pdf' : 'compress';
  const settings = settingsFormSchema.parse(
    defaultFields(action, defaultPrefs),
  );
  const jobs = new JobManager(
    { ...bench, store: noHistory },
    { onJobs() {}, onProgress() {} },
  );
  await jobs.start(
    newRecord(
      { ...selection, action },
      { ...settings, ...changes },
      defaultPrefs.namePattern,
    ),
  );
  await jobs.settled(selection.id);
  const { record } = jobs.storedJob(selection.id);
  for (const { error } of [record.job, ...record.items]) {
    ensure(!error, error ?? '');
  }
  return record;
};
