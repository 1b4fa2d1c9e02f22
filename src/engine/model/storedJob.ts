import { cancelled } from '../failure';
import { hasResult, outputsOf, totalBytes } from './lookups';
import type { OutputFile } from './outputFile';
import type { JobRecord } from './record';
import type { RecordStore } from './recordStore';

/** The one live copy of a job's record. */
export interface StoredJob {
  readonly record: JobRecord;
  /** Takes effect at once, and resolves when it is stored. */
  update(change: (record: JobRecord) => Partial<JobRecord>): Promise<void>;
  /** Deletes the record for good: later updates are refused. */
  delete(): Promise<void>;
}

const withTotals = (record: JobRecord): JobRecord => {
  const outputs = outputsOf(record);
  const sources = record.items.filter((item) => hasResult(record, item));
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
  records: RecordStore,
  initial: JobRecord,
  onChange: () => void,
): StoredJob => {
  const { id } = initial.job;
  let record = initial;
  let deleted = false;

  return {
    get record() {
      return record;
    },
    async update(change) {
      if (deleted) throw cancelled();
      record = withTotals({ ...record, ...change(record) });
      const written = records.write(id, record);
      onChange();
      await written;
    },
    delete() {
      deleted = true;
      return records.write(id, null);
    },
  };
};

export const changeJob = (
  storedJob: StoredJob,
  change: Partial<JobRecord['job']>,
): Promise<void> =>
  storedJob.update(({ job }) => ({ job: { ...job, ...change } }));

export const changeOutputs = (
  storedJob: StoredJob,
  ids: string[],
  change: Partial<OutputFile>,
): Promise<void> => {
  const changed = (output: OutputFile): OutputFile =>
    ids.includes(output.id) ? { ...output, ...change } : output;
  return storedJob.update(({ images, bundle }) => ({
    images: images.map(changed),
    bundle: bundle && changed(bundle),
  }));
};
