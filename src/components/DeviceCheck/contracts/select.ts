import type { Incoming } from '@/engine/intake/importPhoto';
import { JobManager } from '@/engine/jobs/jobManager';
import { jobFolder } from '@/engine/model/paths';
import { defaultPrefs } from '@/engine/model/prefs';
import type { JobRecord } from '@/engine/model/record';
import type { ChangedFields } from '@/engine/model/settingsFields';
import { settingsFor } from '@/engine/model/settingsForm';
import type { KeyValueStore } from '@/engine/ports';
import type { Workbench } from './contract';
import { ensure } from './ensure';

/** Runs the job, with these changes to a new user's settings. */
type Process = (changedFields: ChangedFields) => Promise<JobRecord>;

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
    read: () => files.read(picked),
    keepAt: (path) => files.move(picked, path),
    discard: () => files.remove(picked),
  };
};

/** Imports the files into a real selection. */
export const select = async (
  bench: Workbench,
  picked: Incoming[],
): Promise<Process> => {
  let record: JobRecord | undefined;
  // It is never opened, as that would sweep away the user's jobs.
  const jobs = new JobManager(
    { ...bench, store: noHistory },
    {
      onJobs: ([newest]) => (record = newest),
      onDraft() {},
      onTasks() {},
      onProgress() {},
    },
  );
  await jobs.draft.open('compress');
  await jobs.draft.add(picked);
  const draft = jobs.draft.current;
  ensure(draft, 'No selection was made.');
  bench.removeAfterwards(jobFolder(draft.id));

  return async (changedFields) => {
    const settings = settingsFor({ ...draft, changedFields }, defaultPrefs);
    await jobs.process(settings, defaultPrefs.namePattern);
    await jobs.settled();
    ensure(record, 'The job did not start.');
    for (const { error } of [record.job, ...record.items]) {
      ensure(!error, error ?? '');
    }
    return record;
  };
};
