import pLimit from 'p-limit';
import { Failure, reasonOf } from '../failure';
import type { KeyValueStore } from '../ports';
import { isFinished, outputsOf, totalBytes } from './lookups';
import type { OutputFile } from './outputFile';
import type { JobRecord } from './record';

export const keyPrefix = 'job:';

/** The one live copy of a job's record. */
export interface StoredJob {
  readonly record: JobRecord;
  /** Takes effect at once, and resolves when it is stored. */
  update(change: (record: JobRecord) => Partial<JobRecord>): Promise<void>;
}

const withTotals = (record: JobRecord): JobRecord => {
  const outputs = outputsOf(record);
  const sources = record.items.filter((item) => isFinished(record, item));
  return {
    ...record,
    job: {
      ...record.job,
      itemIds: record.items.map(({ id }) => id),
      outputIds: outputs.map(({ id }) => id),
      totalInBytes: totalBytes(sources),
      totalOutBytes: totalBytes(outputs),
    },
  };
};

export const openStoredJob = (
  store: KeyValueStore,
  initial: JobRecord,
  onChange: (record: JobRecord) => void,
): StoredJob => {
  const inTurn = pLimit(1);
  let record = initial;
  let stored: JobRecord | null = null;

  const write = async (): Promise<void> => {
    const latest = record;
    if (latest === stored) return;
    await store
      .setItem(keyPrefix + latest.job.id, JSON.stringify(latest))
      .catch((error: unknown) => {
        throw new Failure(
          'diskFull',
          `The job could not be recorded. Free some space and retry. (${reasonOf(error)})`,
        );
      });
    stored = latest;
  };

  return {
    get record() {
      return record;
    },
    update(change) {
      record = withTotals({ ...record, ...change(record) });
      onChange(record);
      return inTurn(write);
    },
  };
};

export const setStatus = (
  storedJob: StoredJob,
  status: JobRecord['job']['status'],
  error: string | null = null,
): Promise<void> =>
  storedJob.update(({ job }) => ({ job: { ...job, status, error } }));

export const changeOutput = (
  storedJob: StoredJob,
  id: string,
  change: Partial<OutputFile>,
): Promise<void> => {
  const changed = (output: OutputFile): OutputFile =>
    output.id === id ? { ...output, ...change } : output;
  return storedJob.update(({ images, bundle }) => ({
    images: images.map(changed),
    bundle: bundle && changed(bundle),
  }));
};
